import type { Feature } from '@server/platform/feature';

export const expensesFeature: Feature = { routes: [] };
