import type { RouteTable } from './route';

export const counsellingRoutes = {} satisfies RouteTable;
