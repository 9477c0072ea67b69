// Lists members by name, or searches them with the best match first.

import { and, sql, type SQL } from 'drizzle-orm';
import type { SearchQuery } from '@domain/contract/fields';
import { ascending, cursorPart, paged, rowsWanted } from '@server/platform/database/paging';
import type { Fields } from '@server/platform/database/presented';
import type { Call } from '@server/platform/scope';
import { memberQueries, type Searcher } from './search-keys';
import { users } from './tables';

export const memberGroup = sql`case when ${users.role} = 'resident' then 'residents' else 'staff' end`;

const byName = { name: users.sortName, id: users.id };
const isFirstPage = sql`${cursorPart('rank')} < 0`;
const FIRST_NAMES_TRIED = 400;

/** `among` may use any member of the query as an argument. */
export function memberFinder<Given extends Fields>(searcher: Searcher, fields: Given, among?: SQL) {
  const keys = users.searchKeys;
  const { wholeNames, startedNames, details, asSpelt, loosely } = memberQueries(searcher);
  const closeness = sql`case when ${keys} @@ ${wholeNames} then 0
    when ${keys} @@ ${startedNames} then 1 when ${keys} @@ ${asSpelt} then 2 else 3 end`;

  // A role or a department can match hundreds. If the first few by name fill the first page, only
  // those whose names match can come before them, and the rest needn't be ranked.
  const firstByName = sql`(
    with in_group as materialized (select from ${users} where ${keys} @@ ${details})
    select case when count(*) = ${rowsWanted} then array_agg(id) end as ids from (
      select id from (select * from ${users} order by sort_name, id limit ${FIRST_NAMES_TRIED}) as ${users}
      where ${and(isFirstPage, sql`exists (select from in_group)`, sql`${keys} @@ ${asSpelt}`, among)}
      order by sort_name, id limit ${rowsWanted}
    ) as matches)`;
  const isCandidate = sql`(${users.id} = any(first_by_name.ids)
    or ${keys} @@ case when first_by_name.ids is null then ${loosely} else ${startedNames} end)`;

  const pageOfAll = paged(fields, ascending(byName), (select, after) =>
    select.from(users).where(and(among, after))
  );
  const pageOfMatches = paged(
    fields,
    ascending({ rank: sql`ranked.rank`, ...byName }),
    (select, after) =>
      select
        .from(users)
        .crossJoin(sql`${firstByName} as first_by_name`)
        // The offset keeps the planner from working the rank out again for each use.
        .crossJoinLateral(sql`(select ${closeness} as rank offset 0) as ranked`)
        .where(and(isCandidate, among, after))
  );
  return (call: Call, query: SearchQuery) => (query.q ? pageOfMatches : pageOfAll)(call, query);
}
