// Who is on staff, for the features that give them work.

import { and, eq, sql } from 'drizzle-orm';
import { isStaff } from '@domain/rules/roles';
import { anyOf, prepared } from '@server/platform/database/prepared';
import type { StandingChange } from '@server/platform/feature';
import type { SystemTx } from '@server/platform/scope';
import { users } from './tables';

export const onStaff = sql`(${users.active} and ${users.role} <> 'resident')`;

export const leavesStaff = ({ before, after }: StandingChange) =>
  before.active && isStaff(before.role) && !(after.active && isStaff(after.role));

const lockStaff = prepared(db =>
  db
    .select({ id: users.id, name: users.name })
    .from(users)
    .where(and(eq(users.id, anyOf('ids')), onStaff))
    .for('share')
);

/** Those of these members who are on staff. None of them can leave it until the commit. */
export const holdStaff = (tx: SystemTx, ids: string[]) => lockStaff(tx, { ids });
