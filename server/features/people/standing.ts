// What follows when a member is deactivated or restored, or their role changes.

import { roleNames } from '@domain/rules/roles';
import type { Feature } from '@server/platform/feature';
import type { Tx } from '@server/platform/scope';
import { endSessionsOf } from '../accounts/sessions';
import { audit, auditVerb } from '../audit/record';
import type { Account } from './queries';

type Standing = Pick<Account, 'id' | 'name' | 'role' | 'active'>;

/** Changes of standing and imports take turns, so two admins can't each remove the other. */
export const lockRoster = ({ db }: Tx) =>
  db.execute(`select pg_advisory_xact_lock(hashtext('verandah roster'))`);

export async function followStanding(
  tx: Tx,
  features: Feature[],
  before: Standing,
  after: Standing
) {
  if (before.role === after.role && before.active === after.active) return;
  const { id, name } = after;
  if (after.role !== before.role) {
    const move = `from ${roleNames[before.role]} to ${roleNames[after.role]}`;
    await audit(tx, 'user.role_changed', id, `Changed the role of ${name} ${move}`);
  }
  if (after.active !== before.active) {
    const verb = after.active ? 'Restored' : 'Deactivated';
    await auditVerb(tx, 'user', id, verb, name);
  }
  await endSessionsOf(tx, id);
  // What follows is nobody's act, so the admin is told of it like anyone else whom it concerns.
  const asSystem = { ...tx, member: null };
  for (const feature of features) {
    await feature.onStandingChange?.(asSystem, {
      memberId: id,
      before: { role: before.role, active: before.active },
      after: { role: after.role, active: after.active },
    });
  }
}
