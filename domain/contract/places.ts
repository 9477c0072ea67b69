import type { RouteTable } from './route';

export const placeRoutes = {} satisfies RouteTable;
