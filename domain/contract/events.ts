import type { RouteTable } from './route';

export const eventRoutes = {} satisfies RouteTable;
