// Support cases.

import { caseRoutes } from '@domain/contract/cases';
import type { Feature } from '@server/platform/feature';
import { implement } from '@server/platform/http/handlers';
import { changeCase, openCase, replyToCase } from './commands';
import { listCaseQueue, listMyCases, loadCase, loadMessage, openCaseCount } from './queries';
import { dropReader, promptUnanswered } from './readers';

export const casesFeature: Feature = {
  routes: implement(caseRoutes, {
    'GET /cases': call => listMyCases(call, call.query),
    'POST /cases': async call => loadCase(call, await call.write(tx => openCase(tx, call.body))),
    'GET /cases/:id': call => loadCase(call, call.params.id),
    'PATCH /cases/:id': async call =>
      loadCase(call, await call.write(tx => changeCase(tx, call.params.id, call.body))),
    'POST /cases/:id/messages': async call =>
      loadMessage(call, await call.write(tx => replyToCase(tx, call.params.id, call.body))),
    'GET /queues/cases': call => listCaseQueue(call, call.query),
  }),
  jobs: [promptUnanswered],
  manageCounts: { cases: openCaseCount },
  onStandingChange: dropReader,
};
