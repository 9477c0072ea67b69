import type { Feature } from '@server/platform/feature';

export const requestsFeature: Feature = { routes: [] };
