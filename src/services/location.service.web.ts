// Where the browser is. It is never sent to the server.

import { Problem } from '@/lib/failure';
import type { Point } from '@/lib/geography';

const reasonFor = ({ code, PERMISSION_DENIED }: GeolocationPositionError) =>
  code === PERMISSION_DENIED
    ? "To see yourself on the map, allow location in your browser's settings for this site"
    : "This device can't tell where it is";

export const requestLocation = () =>
  new Promise((resolve, reject) =>
    navigator.geolocation.getCurrentPosition(
      resolve,
      error => reject(new Problem(reasonFor(error))),
      { timeout: 15_000 }
    )
  );

/** Never asks, and does nothing without permission. */
export async function watchLocation(onMove: (point: Point) => void) {
  if ((await navigator.permissions.query({ name: 'geolocation' })).state !== 'granted')
    return undefined;
  const watch = navigator.geolocation.watchPosition(
    ({ coords }) => onMove({ lat: coords.latitude, lng: coords.longitude }),
    null,
    { enableHighAccuracy: true }
  );
  return { remove: () => navigator.geolocation.clearWatch(watch) };
}
