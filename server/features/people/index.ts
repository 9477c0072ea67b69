// The college's members, as admins manage them.

import { sql } from 'drizzle-orm';
import { peopleRoutes } from '@domain/contract/people';
import { countOf } from '@server/platform/database/presented';
import type { Feature } from '@server/platform/feature';
import { implement } from '@server/platform/http/handlers';
import { users } from '../accounts/tables';
import { changeUser, enrol, retireUser, setAllActive } from './commands';
import { listUsers, loadUser } from './queries';
import { importRoster, previewRoster } from './roster/import';
import { readRoster } from './roster/read';

export const peopleFeature: Feature = {
  routes: implement(peopleRoutes, {
    'GET /users': call => listUsers(call, call.query),
    'POST /users': async call => loadUser(call, await call.write(tx => enrol(tx, call.body))),
    'GET /users/:id': call => loadUser(call, call.params.id),
    'PATCH /users/:id': async call =>
      loadUser(
        call,
        await call.write(tx => changeUser(tx, call.runtime.features, call.params.id, call.body))
      ),
    'POST /users/:id/retire': async call =>
      loadUser(call, await call.write(tx => retireUser(tx, call.runtime.features, call.params.id))),
    'POST /users/standing': call =>
      call.write(tx => setAllActive(tx, call.runtime.features, call.body.ids, call.body.active)),
    'POST /users/import': async call => {
      const rows = await readRoster(call.file.path);
      return call.query.apply === 'true'
        ? importRoster(call, call.runtime.features, rows)
        : previewRoster(call, rows);
    },
  }),
  manageCounts: { members: countOf(users, sql`${users.active}`) },
};
