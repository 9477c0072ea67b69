// The staff who work the queues.

import { and, sql } from 'drizzle-orm';
import type { AnyPgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { SearchQuery } from '@domain/contract/queues';
import { isStaff } from '@domain/rules/roles';
import { pageLimit } from '@server/platform/database/paging';
import { arg, prepared } from '@server/platform/database/prepared';
import { holdsEveryWord } from '@server/platform/database/search';
import { bestFirst } from '@server/platform/database/word-search';
import type { StandingChange } from '@server/platform/feature';
import type { Call, SystemTx } from '@server/platform/scope';
import { personColumns, presentPerson } from '../accounts/person';
import { users } from '../accounts/tables';

export const onStaff = sql`(${users.active} and ${users.role} <> 'resident')`;

export const leavesStaff = ({ before, after }: StandingChange) =>
  before.active && isStaff(before.role) && !(after.active && isStaff(after.role));

const lockStaff = prepared(db =>
  db
    .select({ id: users.id, name: users.name })
    .from(users)
    .where(sql`${users.id} = any(${arg('ids')}) and ${onStaff}`)
    .for('share')
);

/** Those of these members who are on staff. None of them can leave it until the commit. */
export const holdStaff = ({ db }: SystemTx, ids: string[]) => lockStaff(db, { ids });

/** Keeps later updates from someone who replied while they were on staff. */
export const stopFollowing = (
  { db }: SystemTx,
  table: PgTable & { replierIds: AnyPgColumn },
  memberId: string
) =>
  db
    .update(table)
    .set({ replierIds: sql`array_remove(${table.replierIds}, ${memberId})` })
    .where(sql`${memberId} = any(${table.replierIds})`);

const selectPage = prepared(db =>
  db
    .select({ ...personColumns(users), sortName: users.sortName })
    .from(users)
    .where(
      and(
        onStaff,
        sql`(${users.directoryVisible} or ${arg('seesUnlisted')})`,
        sql`(${arg('q')} = '' or ${holdsEveryWord(users.sortName, arg('q'))})`,
        bestFirst.afterName(users.sortName, users.id)
      )
    )
    .orderBy(users.sortName, users.id)
    .limit(pageLimit)
);

/** As in the directory, residents don't find those who have chosen to be unlisted. */
export async function listStaff({ db, member }: Call, query: SearchQuery) {
  const seesUnlisted = isStaff(member.role);
  const rows = await selectPage(db, { q: query.q, seesUnlisted, ...bestFirst.args(query) });
  return bestFirst.page(
    rows,
    query,
    row => ({ rank: 0, name: row.sortName, id: row.id }),
    presentPerson
  );
}
