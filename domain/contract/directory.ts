import type { RouteTable } from './route';

export const directoryRoutes = {} satisfies RouteTable;
