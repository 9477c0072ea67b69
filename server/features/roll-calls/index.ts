// Roll calls: finding out who is safe.

import { isNull } from 'drizzle-orm';
import { rollCallRoutes } from '@domain/contract/roll-calls';
import { countOf } from '@server/platform/database/presented';
import type { Feature } from '@server/platform/feature';
import { implement } from '@server/platform/http/handlers';
import { recordAnswer } from './answer';
import { endRollCall, remindUnanswered, startRollCall } from './commands';
import { exportEntries, listEntries } from './entry-queries';
import { findMyRollCall, listRollCalls, loadBoard } from './queries';
import { rollCalls } from './tables';

export const rollCallsFeature: Feature = {
  routes: implement(rollCallRoutes, {
    'GET /me/roll-call': async call => ({ rollCall: await findMyRollCall(call) }),
    'PUT /roll-calls/:id/answer': async call => {
      await call.write(tx => recordAnswer(tx, call.params.id, call.member.id, call.body));
      return call.body;
    },

    'GET /roll-calls': call => listRollCalls(call, call.query),
    'POST /roll-calls': async call =>
      loadBoard(call, await call.write(tx => startRollCall(tx, call.body.message))),
    'GET /roll-calls/:id': call => loadBoard(call, call.params.id),
    'GET /roll-calls/:id/entries': call => listEntries(call, call.params.id, call.query),
    'PUT /roll-calls/:id/entries/:userId': call =>
      call.write(tx => recordAnswer(tx, call.params.id, call.params.userId, call.body)),
    'GET /roll-calls/:id/export': call => exportEntries(call, call.params.id),
    'POST /roll-calls/:id/remind': call => call.write(tx => remindUnanswered(tx, call.params.id)),
    'POST /roll-calls/:id/end': async call =>
      loadBoard(call, await call.write(tx => endRollCall(tx, call.params.id))),
  }),
  manageCounts: { rollCalls: countOf(rollCalls, isNull(rollCalls.endedAt)) },
};
