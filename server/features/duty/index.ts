import type { Feature } from '@server/platform/feature';

export const dutyFeature: Feature = { routes: [] };
