// The college's members, as admins manage them.

import { sql } from 'drizzle-orm';
import { peopleRoutes, type RosterReport } from '@domain/contract/people';
import { only } from '@server/platform/database/prepared';
import type { Feature } from '@server/platform/feature';
import { implement } from '@server/platform/http/handlers';
import { users } from '../accounts/tables';
import { changeUser, enrol, retireUser, setAllActive } from './commands';
import { listUsers, loadUser } from './queries';
import { applyRoster, previewRoster } from './roster/import';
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
      if (call.query.apply === 'false') return previewRoster(call, rows);
      const reports: RosterReport[] = [];
      await call.write(
        async tx => void reports.unshift(await applyRoster(tx, call.runtime.features, rows))
      );
      return only(reports);
    },
  }),
  manageCounts: { members: sql`select count(*) from ${users} where ${users.active}` },
};
