import type { RouteTable } from './route';

export const dutyRoutes = {} satisfies RouteTable;
