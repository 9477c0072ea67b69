import type { RouteTable } from './route';

export const requestRoutes = {} satisfies RouteTable;
