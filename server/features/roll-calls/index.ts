import type { Feature } from '@server/platform/feature';

export const rollCallsFeature: Feature = { routes: [] };
