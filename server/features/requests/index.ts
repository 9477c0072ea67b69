// Maintenance, IT and house service requests.

import { requestRoutes } from '@domain/contract/requests';
import type { Feature } from '@server/platform/feature';
import { implement } from '@server/platform/http/handlers';
import { changeRequest, createRequest } from './commands';
import { mayReadRequest } from './policy';
import { listMyRequests, listRequestQueue, loadRequest, openRequestCount } from './queries';
import { closeResolvedRequests, returnAssignedWork } from './upkeep';
import { loadWeeks } from './weeks';

export const requestsFeature: Feature = {
  routes: implement(requestRoutes, {
    'GET /requests': call => listMyRequests(call, call.query),
    'POST /requests': async call =>
      loadRequest(call, await call.write(tx => createRequest(tx, call.body))),
    'GET /requests/:id': call => loadRequest(call, call.params.id),
    'PATCH /requests/:id': async call =>
      loadRequest(call, await call.write(tx => changeRequest(tx, call.params.id, call.body))),
    'POST /requests/:id/comments': async call =>
      loadRequest(call, await call.write(tx => changeRequest(tx, call.params.id, call.body))),
    'GET /queues/requests': call => listRequestQueue(call, call.query),
    'GET /queues/requests/weeks': loadWeeks,
  }),
  jobs: [closeResolvedRequests],
  fileReaders: { request: mayReadRequest },
  manageCounts: { requests: openRequestCount },
  onStandingChange: returnAssignedWork,
};
