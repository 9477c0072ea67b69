import type { Feature } from '@server/platform/feature';

export const counsellingFeature: Feature = { routes: [] };
