import type { Feature } from '@server/platform/feature';

export const casesFeature: Feature = { routes: [] };
