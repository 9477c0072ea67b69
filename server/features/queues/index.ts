// What service requests, support cases and expenses share.

import { queueRoutes } from '@domain/contract/queues';
import type { Feature } from '@server/platform/feature';
import { implement } from '@server/platform/http/handlers';
import { changeAlerts, loadAlerts } from './alerts';
import { listStaff } from './staff';
import { loadServicesSummary } from './summary';

export const queuesFeature: Feature = {
  routes: implement(queueRoutes, {
    'GET /staff': call => listStaff(call, call.query),
    'GET /me/services': loadServicesSummary,
    'GET /me/queue-alerts': loadAlerts,
    'PATCH /me/queue-alerts': async call => {
      await call.write(tx => changeAlerts(tx, call.body));
      return loadAlerts(call);
    },
  }),
};
