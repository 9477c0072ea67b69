import type { Feature } from '@server/platform/feature';

export const eventsFeature: Feature = { routes: [] };
