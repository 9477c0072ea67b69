import type { RouteTable } from './route';

export const expenseRoutes = {} satisfies RouteTable;
