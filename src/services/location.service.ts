// Where the phone is. It is never sent to the server.

import { openSettings } from 'expo-linking';
import * as Location from 'expo-location';
import type { Point } from '@/lib/geography';
import { ask } from '@/store/feedback.store';

export async function requestLocation() {
  if ((await Location.requestForegroundPermissionsAsync()).granted) return;
  const accepted = await ask({
    title: "Verandah can't see where you are",
    message: 'To see yourself on the map, allow location in Settings.',
    accept: 'Open Settings',
    decline: 'Not now',
  });
  if (accepted) await openSettings();
}

/** Never asks, and does nothing without permission. */
export async function watchLocation(onMove: (point: Point) => void) {
  if (!(await Location.getForegroundPermissionsAsync()).granted) return undefined;
  return Location.watchPositionAsync(
    { accuracy: Location.Accuracy.High, distanceInterval: 3, mayShowUserSettingsDialog: false },
    ({ coords }) => onMove({ lat: coords.latitude, lng: coords.longitude })
  );
}
