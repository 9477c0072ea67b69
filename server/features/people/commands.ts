import { and, eq, ne } from 'drizzle-orm';
import type { Enrolment, UserChange } from '@domain/contract/people';
import { accountAbilities } from '@domain/rules/people';
import { isStaff, roleNames } from '@domain/rules/roles';
import { onBreach } from '@server/platform/database/faults';
import { arg, args, prepared } from '@server/platform/database/prepared';
import type { Feature } from '@server/platform/feature';
import { conflict, found, invalid, taken } from '@server/platform/http/refusal';
import type { SystemTx, Tx } from '@server/platform/scope';
import { addressProblem } from '../accounts/policy';
import { users } from '../accounts/tables';
import { audit, auditVerb } from '../audit/record';
import { lockUser, type Account } from './queries';
import { followStanding, lockRoster } from './standing';

const addressTaken = () => taken('email', 'Someone is already enrolled with that address');
const isActiveAdmin = ({ role, active }: Account) => active && role === 'admin';

const updateUser = prepared(db =>
  db
    .update(users)
    .set({
      ...args('name', 'email', 'room', 'department', 'directoryVisible'),
      ...args('role', 'active', 'wasStaff'),
    })
    .where(eq(users.id, arg('id')))
);

function checkAddress({ college }: SystemTx, email: string) {
  const problem = addressProblem(college, email);
  if (problem) throw invalid('email', problem);
}

export async function enrol(tx: SystemTx, { room, department, ...member }: Enrolment) {
  checkAddress(tx, member.email);
  const [user] = await tx.db
    .insert(users)
    .values({ ...member, room: room || null, department: department || null })
    .onConflictDoNothing()
    .returning({ id: users.id });
  if (!user) throw addressTaken();
  await audit(tx, 'user.enrolled', user.id, `Enrolled ${member.name} (${roleNames[member.role]})`);
  tx.emit('staff', 'people:updated', { memberId: user.id });
  return user.id;
}

async function checkChange(tx: Tx, before: Account, after: Account) {
  const can = accountAbilities(before);
  if (!can.edit) throw conflict('retired', 'This account is retired. Enrol a new one instead.');
  if (after.email !== before.email) {
    const message =
      "Only a resident's address can be corrected, and only before they sign in. Retire this account and enrol a new one.";
    if (!can.changeEmail) throw conflict('address_fixed', message, { fields: { email: message } });
    checkAddress(tx, after.email);
  }
  if (isActiveAdmin(before) && !isActiveAdmin(after)) {
    const others = and(eq(users.role, 'admin'), users.active, ne(users.id, before.id));
    if (!(await tx.db.$count(users, others))) {
      throw conflict('last_admin', 'This is the last administrator. Appoint another first.');
    }
  }
}

async function auditChange(tx: Tx, before: Account, after: Account) {
  const { id, name } = after;
  const edited = (['name', 'email', 'room', 'department'] as const).filter(
    field => after[field] !== before[field]
  );
  if (edited.length) await audit(tx, 'user.edited', id, `Edited ${name} (${edited.join(', ')})`);
  if (after.directoryVisible !== before.directoryVisible) {
    const verb = after.directoryVisible ? 'Listed' : 'Unlisted';
    await auditVerb(tx, 'user', id, verb, `${name} in the directory`);
  }
}

export async function changeUser(tx: Tx, features: Feature[], id: string, change: UserChange) {
  if (change.role || change.active !== undefined) await lockRoster(tx);
  const before = found(await lockUser(tx, { id }), 'member');
  const { room, department, ...rest } = { ...before, ...change };
  const wasStaff = before.wasStaff || isStaff(before.role);
  const after = { ...rest, wasStaff, room: room || null, department: department || null };
  await checkChange(tx, before, after);
  await updateUser(tx, after).catch(onBreach('users_email', addressTaken));
  await auditChange(tx, before, after);
  await followStanding(tx, features, before, after);
  tx.emit('staff', 'people:updated', { memberId: id });
  return id;
}

export async function retireUser(tx: Tx, features: Feature[], id: string) {
  await changeUser(tx, features, id, { active: false });
  // The login is freed too, so that the same person can be given a new, empty account.
  const retired = await tx.db
    .update(users)
    .set({ retiredAt: tx.now, authId: null })
    .where(eq(users.id, id))
    .returning({ name: users.name });
  await audit(tx, 'user.retired', id, `Retired the account of ${found(retired, 'member').name}`);
  return id;
}

export async function setAllActive(tx: Tx, features: Feature[], ids: string[], active: boolean) {
  for (const id of ids) await changeUser(tx, features, id, { active });
}
