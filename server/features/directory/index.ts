import type { Feature } from '@server/platform/feature';

export const directoryFeature: Feature = { routes: [] };
