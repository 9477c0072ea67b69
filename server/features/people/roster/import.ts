// Previews a roster, or applies all of it.

import { randomUUID } from 'node:crypto';
import { isNull, sql } from 'drizzle-orm';
import type { RosterMember, RosterReport } from '@domain/contract/people';
import { isStaff, roleNames } from '@domain/rules/roles';
import { counted } from '@domain/rules/text';
import { onBreach } from '@server/platform/database/faults';
import type { Feature } from '@server/platform/feature';
import type { MemberCall } from '@server/platform/http/handlers';
import { conflict, keyReused, Refusal } from '@server/platform/http/refusal';
import type { Scope, Tx } from '@server/platform/scope';
import { users } from '../../accounts/tables';
import { audit } from '../../audit/record';
import { followStanding, lockRoster } from '../standing';
import { compareRoster } from './compare';
import type { RosterRow } from './rows';

function selectEnrolled({ db }: Scope) {
  const { id, name, email, role, room, department, active } = users;
  return db
    .select({ id, name, email, role, room, department, active })
    .from(users)
    .where(isNull(users.retiredAt))
    .orderBy(users.sortName, id);
}

type Listed = RosterMember & { id: string };

const asTable = (members: Listed[]) =>
  sql`json_to_recordset(${JSON.stringify(members)}) as listed(id uuid, name text, email text, role member_role, room text, department text)`;

async function save({ db }: Tx, added: Listed[], changed: Listed[]) {
  const overtaken = () =>
    conflict('roster_changed', 'Someone in this file was enrolled just now. Try again.');
  await db
    .execute(
      sql`insert into ${users} (id, name, email, role, room, department)
        select id, name, email, role, room, department from ${asTable(added)}`
    )
    .catch(onBreach('users_email', overtaken));
  await db.execute(
    sql`update ${users}
      set (name, role, room, department) = (listed.name, listed.role, listed.room, listed.department)
      from ${asTable(changed)} where ${users.id} = listed.id`
  );
  // The statements' plans were made for the college as it was, which may have been nearly empty.
  await db.execute(sql`analyze ${users}`);
}

export const previewRoster = async (scope: Scope, rows: RosterRow[]) =>
  compareRoster(rows, await selectEnrolled(scope), scope.college);

async function applyRoster(tx: Tx, features: Feature[], rows: RosterRow[]) {
  await lockRoster(tx);
  const report = compareRoster(rows, await selectEnrolled(tx).for('no key update'), tx.college);
  const { added, changed, inactive, problems } = report;
  if (problems.length) {
    const message = `Nothing was imported. Fix ${counted(problems.length, 'row')} and try again.`;
    throw new Refusal(422, 'roster_problems', message, report);
  }
  if (!added.length && !changed.length) return report;

  const enrolled = added.map(member => ({ ...member, id: randomUUID() }));
  await save(tx, enrolled, changed);
  for (const { id, name, role, before } of changed.filter(one => one.role !== one.before.role)) {
    const after = { id, name, role, active: !inactive.some(member => member.id === id) };
    await followStanding(tx, features, { ...after, role: before.role }, after);
  }
  for (const { id, name, role } of enrolled.filter(member => isStaff(member.role))) {
    await audit(tx, 'user.enrolled', id, `Enrolled ${name} (${roleNames[role]}) from a roster`);
  }
  const outcome = `${added.length} added, ${changed.length} changed`;
  await audit(tx, 'roster.imported', null, `Imported a roster: ${outcome}`);
  tx.emit('staff', 'people:updated');
  return report;
}

export async function importRoster(call: MemberCall, features: Feature[], rows: RosterRow[]) {
  // An import leaves no record to load, so each attempt stands in with an id of its own.
  const reports = new Map<string, RosterReport>();
  const committed = await call.write(async tx => {
    const attempt = randomUUID();
    reports.set(attempt, await applyRoster(tx, features, rows));
    return attempt;
  });
  const report = reports.get(committed);
  if (report) return report;

  // A repeated Idempotency-Key saved nothing, which is right only if nothing is left to save.
  const left = await previewRoster(call, rows);
  if (left.added.length || left.changed.length || left.problems.length) throw keyReused();
  return left;
}
