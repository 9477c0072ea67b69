// The college's members, as admins manage them.

import { sql } from 'drizzle-orm';
import { peopleRoutes } from '@domain/contract/people';
import type { Feature } from '@server/platform/feature';
import { implement } from '@server/platform/http/handlers';
import { users } from '../accounts/tables';
import { changeUser, enrol, retireUser } from './commands';
import { loadUser } from './queries';

export const peopleFeature: Feature = {
  routes: implement(peopleRoutes, {
    'POST /users': async call => loadUser(call, await call.write(tx => enrol(tx, call.body))),
    'GET /users/:id': call => loadUser(call, call.params.id),
    'PATCH /users/:id': async call =>
      loadUser(
        call,
        await call.write(tx => changeUser(tx, call.runtime.features, call.params.id, call.body))
      ),
    'POST /users/:id/retire': async call =>
      loadUser(call, await call.write(tx => retireUser(tx, call.runtime.features, call.params.id))),
  }),
  manageCounts: { members: sql`select count(*) from ${users} where ${users.active}` },
};
