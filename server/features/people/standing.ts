// What follows when a member is deactivated or restored, or their role changes.

import type { Feature } from '@server/platform/feature';
import type { Tx } from '@server/platform/scope';
import { endSessionsOf } from '../accounts/sessions';
import type { Account } from '../accounts/tables';

type Standing = Pick<Account, 'id' | 'role' | 'active'>;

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
  await endSessionsOf(tx, after.id);
  for (const feature of features) {
    await feature.onStandingChange?.(tx, {
      memberId: after.id,
      before: { role: before.role, active: before.active },
      after: { role: after.role, active: after.active },
    });
  }
}
