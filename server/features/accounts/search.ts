// Lists members by name, or searches them with the best match first.

import { and, sql, type SQL } from 'drizzle-orm';
import type { PageQuery } from '@domain/contract/fields';
import type { Db } from '@server/platform/database/connection';
import { bestFirst, pageLimit } from '@server/platform/database/paging';
import { prepared } from '@server/platform/database/prepared';
import { memberQueries, type Searcher } from './search-keys';
import { users, type Account, type accountColumns } from './tables';

export const memberGroup = sql`case when ${users.role} = 'resident' then 'residents' else 'staff' end`;

/** `among` may use any member of the query as an argument. */
export function memberFinder<Field extends keyof Account>(
  searcher: Searcher,
  columns: Pick<typeof accountColumns, Field>,
  among?: SQL
) {
  const { id, sortName, searchKeys: keys } = users;
  const { wholeNames, startedNames, asSpelt, loosely } = memberQueries(searcher);
  const closeness = sql<number>`case when ${keys} @@ ${wholeNames} then 0
    when ${keys} @@ ${startedNames} then 1 when ${keys} @@ ${asSpelt} then 2 else 3 end`;
  const fields = { ...(columns as object), id, sortName };
  const rank = sql<number>`ranked.rank`;

  const selectAll = prepared(db =>
    db
      .select({ ...fields, rank: sql<number>`0` })
      .from(users)
      .where(and(among, bestFirst.afterName(sortName, id)))
      .orderBy(sortName, id)
      .limit(pageLimit)
  );
  const selectMatches = prepared(db =>
    db
      .select({ ...fields, rank })
      .from(users)
      // The offset keeps the planner from working the rank out again for each use.
      .crossJoinLateral(sql`(select ${closeness} as rank offset 0) as ranked`)
      .where(and(sql`${keys} @@ ${loosely}`, among, bestFirst.after(rank, sortName, id)))
      .orderBy(rank, sortName, id)
      .limit(pageLimit)
  );

  return async <Query extends PageQuery & { q: string }, Item>(
    db: Db,
    query: Query,
    present: (row: Pick<Account, Field>) => Item
  ) =>
    bestFirst.page(
      await (query.q ? selectMatches : selectAll)(db, { ...query, ...bestFirst.args(query) }),
      query,
      row => ({ rank: row.rank, name: row.sortName, id: row.id }),
      row => present(row as typeof row & Pick<Account, Field>)
    );
}
