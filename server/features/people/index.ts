// The college's members, as admins manage them.

import { peopleRoutes } from '@domain/contract/people';
import type { Feature } from '@server/platform/feature';
import { implement } from '@server/platform/http/handlers';
import { enrol } from './commands';
import { loadUser } from './queries';

export const peopleFeature: Feature = {
  routes: implement(peopleRoutes, {
    'POST /users': async call => loadUser(call, await call.write(tx => enrol(tx, call.body))),
  }),
};
