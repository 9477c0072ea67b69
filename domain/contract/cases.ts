import type { RouteTable } from './route';

export const caseRoutes = {} satisfies RouteTable;
