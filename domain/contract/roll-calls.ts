import type { RouteTable } from './route';

export const rollCallRoutes = {} satisfies RouteTable;
