import type { Feature } from '@server/platform/feature';

export const placesFeature: Feature = { routes: [] };
