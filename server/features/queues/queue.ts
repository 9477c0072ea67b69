// A staff queue: others' records, filtered, searched and paged. Each filter is a statement of its
// own, so that PostgreSQL can plan it on a partial index.

import { and, eq, ne, sql, type SQL } from 'drizzle-orm';
import type { AnyPgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { SearchQuery } from '@domain/contract/fields';
import { paged, type Order } from '@server/platform/database/paging';
import { callerId } from '@server/platform/database/prepared';
import { anyIn, type Fields } from '@server/platform/database/presented';
import type { Call } from '@server/platform/scope';
import { matchesSearch } from './search';

type QueueTable = PgTable & Record<'id' | 'userId' | 'searchKeys', AnyPgColumn>;

/** What is waiting is in ascending order, and what is finished in descending. */
export interface View {
  where: SQL | undefined;
  order: Order;
}

/** Staff act as members on their own records, so those are in others' queues only. */
export const notMine = (table: QueueTable) => ne(table.userId, callerId);

export function createQueue<Given extends Fields, Filter extends string>(
  fields: Given,
  table: QueueTable,
  views: Record<Filter, View>
) {
  function prepareView({ where, order }: View, searching: boolean) {
    // What is finished is much, and found through the index of words. What is waiting is little, and
    // quicker to walk in order, so `coalesce` rules that index out.
    const matches = order.isDescending
      ? eq(table.id, anyIn(table.id, table, matchesSearch(table)))
      : sql`coalesce(${matchesSearch(table)}, false)`;
    return paged(fields, order, (select, after) =>
      select.from(table).where(and(where, after, notMine(table), searching ? matches : undefined))
    );
  }
  const pages: Record<string, ReturnType<typeof prepareView>> = {};

  return (call: Call, query: SearchQuery & { filter: Filter }) => {
    const searching = query.q !== '';
    const pageOf = (pages[`${query.filter} ${searching}`] ??= prepareView(
      views[query.filter],
      searching
    ));
    return pageOf(call, query);
  };
}
