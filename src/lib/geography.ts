// Coordinates on a flat plan, which is exact enough across a campus.

export interface Point {
  lat: number;
  lng: number;
}

export interface Bounds {
  north: number;
  south: number;
  east: number;
  west: number;
}

const METRES_PER_DEGREE = 111_320;
// About 20 m, so that a lone pin has surroundings.
const MARGIN_DEGREES = 0.0002;

export function boundsOf(points: Point[]): Bounds {
  const [lats, lngs] = [points.map(point => point.lat), points.map(point => point.lng)];
  return {
    north: Math.min(90, Math.max(...lats) + MARGIN_DEGREES),
    south: Math.max(-90, Math.min(...lats) - MARGIN_DEGREES),
    east: Math.max(...lngs) + MARGIN_DEGREES,
    west: Math.min(...lngs) - MARGIN_DEGREES,
  };
}

/** Fits the bounds into a box with north up, at one scale both ways. */
export function planOf(
  { north, south, east, west }: Bounds,
  { width, height }: { width: number; height: number },
  padding: number
) {
  const centre = { lat: (north + south) / 2, lng: (east + west) / 2 };
  // Meridians draw together away from the equator.
  const narrowing = Math.cos((centre.lat * Math.PI) / 180);
  const room = (side: number) => Math.max(1, side - 2 * padding);
  const scale = Math.min(room(height) / (north - south), room(width) / ((east - west) * narrowing));
  return {
    metresPerPixel: METRES_PER_DEGREE / scale,
    spotOf: ({ lat, lng }: Point) => ({
      left: width / 2 + (lng - centre.lng) * narrowing * scale,
      top: height / 2 - (lat - centre.lat) * scale,
    }),
    pointAt: (left: number, top: number): Point => ({
      lat: centre.lat - (top - height / 2) / scale,
      lng: centre.lng + (left - width / 2) / (narrowing * scale),
    }),
  };
}

export const distanceInWords = (metres: number) =>
  metres < 1000 ? `${Math.round(metres)} m` : `${(metres / 1000).toFixed(1)} km`;
