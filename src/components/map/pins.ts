// What the plan and both Mapbox views draw.

import type { Place } from '@domain/contract/places';
import type { IconName } from '@/components/ui';
import type { Bounds, Point } from '@/lib/geography';

export type Pin = Omit<Place, 'description'>;

export interface MapProps {
  pins: Pin[];
  /** What is in view at first. */
  bounds: Bounds;
  selected?: Pin;
  here?: Point;
  onSelect?: (id: string) => unknown;
  /** Makes a tap anywhere choose that spot. */
  onPick?: (point: Point) => void;
}

export const categoryIcons = new Map<string, IconName>([
  ['building', 'business-outline'],
  ['residence', 'bed-outline'],
  ['room', 'easel-outline'],
  ['dining', 'restaurant-outline'],
  ['study', 'book-outline'],
  ['sport', 'basketball-outline'],
  ['outdoors', 'leaf-outline'],
  ['services', 'information-outline'],
  ['safety', 'medkit-outline'],
]);

/** The API takes any category. */
export const iconOf = ({ category }: Pin) =>
  categoryIcons.get(category.toLowerCase()) ?? 'location-outline';
