// Every route of the API, and the types that callers derive from them.

import type { z } from 'zod';
import { accountRoutes, signInRoutes } from './accounts';
import { auditRoutes } from './audit';
import { feedRoutes } from './feed';
import { fileRoutes } from './files';
import { forumRoutes } from './forums';
import { newsRoutes } from './news';
import { notificationRoutes } from './notifications';
import { peopleRoutes } from './people';
import { eventRoutes } from './events';
import { counsellingRoutes } from './counselling';
import { placeRoutes } from './places';
import { queueRoutes } from './queues';
import { requestRoutes } from './requests';
import { caseRoutes } from './cases';
import { expenseRoutes } from './expenses';
import { directoryRoutes } from './directory';
import { documentRoutes } from './documents';
import { dutyRoutes } from './duty';
import { rollCallRoutes } from './roll-calls';
import type { ParamNames } from './route';
import { systemRoutes } from './system';

export const contract = {
  ...systemRoutes,
  ...signInRoutes,
  ...accountRoutes,
  ...peopleRoutes,
  ...auditRoutes,
  ...fileRoutes,
  ...notificationRoutes,
  ...feedRoutes,
  ...newsRoutes,
  ...forumRoutes,
  ...eventRoutes,
  ...counsellingRoutes,
  ...placeRoutes,
  ...requestRoutes,
  ...caseRoutes,
  ...expenseRoutes,
  ...queueRoutes,
  ...directoryRoutes,
  ...documentRoutes,
  ...dutyRoutes,
  ...rollCallRoutes,
};

export type Contract = typeof contract;
export type RouteKey = keyof Contract;

export type RouteInput<Key extends RouteKey> = ([ParamNames<Key>] extends [never]
  ? { params?: never }
  : { params: Record<ParamNames<Key>, string> }) &
  (Contract[Key] extends { query: infer Query } ? { query?: z.input<Query> } : unknown) &
  (Contract[Key] extends { body: infer Body } ? { body: z.input<Body> } : unknown);

export type RouteOutput<Key extends RouteKey> = Contract[Key] extends { response: infer Response }
  ? z.output<Response>
  : void;
