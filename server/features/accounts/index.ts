// One's own account and session.

import { accountRoutes } from '@domain/contract/accounts';
import type { Feature } from '@server/platform/feature';
import { implement } from '@server/platform/http/handlers';
import { changeMe } from './commands';
import { loadMe } from './queries';
import { clearExpiredSessions, closeStaleSockets, endSession } from './sessions';

export const accountsFeature: Feature = {
  routes: implement(accountRoutes, {
    'DELETE /auth/session': call => call.write(tx => endSession(tx, call.member.sessionId)),
    'GET /me': call => loadMe(call, call.member.id),
    'PATCH /me': async call => loadMe(call, await call.write(tx => changeMe(tx, call.body))),
  }),
  jobs: [clearExpiredSessions, closeStaleSockets],
  // A member's photo stands beside whatever they post, so every member may see it.
  fileReaders: { profile: async () => true },
};
