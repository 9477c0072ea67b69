import type { Feature } from '@server/platform/feature';

export const documentsFeature: Feature = { routes: [] };
