import type { RouteTable } from './route';

export const documentRoutes = {} satisfies RouteTable;
