// A staff queue: others' records, filtered, searched and paged. Each filter is a statement of its
// own, so that PostgreSQL can plan it on a partial index.

import { and, asc, desc, ne, sql, type SQL } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';
import { z } from 'zod';
import { id, instantInput, type SearchQuery } from '@domain/contract/fields';
import type { Db } from '@server/platform/database/connection';
import { highestId, keyset, lowestId } from '@server/platform/database/paging';
import { arg, prepared } from '@server/platform/database/prepared';
import type { Call } from '@server/platform/scope';
import { matchesSearch } from './search';

type QueueTable = Record<'id' | 'userId' | 'searchKeys', AnyPgColumn>;

export interface View<Time extends string> {
  where: SQL | undefined;
  /** The time that it sorts by. */
  by: Time;
  latestFirst?: boolean;
  /** Rows with this mark go before all others. */
  urgent?: AnyPgColumn;
}

const key = z.object({ routine: z.boolean(), at: instantInput, id });
const rising = keyset(key, { routine: false, at: '-infinity', id: lowestId });
const falling = keyset(key, { routine: true, at: 'infinity', id: highestId });

/** Staff act as members on their own records, so those are in others' queues only. */
export const notMine = (table: QueueTable) => ne(table.userId, arg('memberId'));

export function createQueue<
  Filter extends string,
  Time extends string,
  Row extends { id: string; urgent?: boolean } & Record<Time, Date | null>,
>(
  table: QueueTable & Record<NoInfer<Time>, AnyPgColumn>,
  views: Record<Filter, View<Time>>,
  build: (
    db: Db,
    where: SQL | undefined,
    order: SQL[]
  ) => { prepare(name: string): { execute(): Promise<Row[]> } }
) {
  function prepareView({ where, by, latestFirst, urgent }: View<Time>, searching: boolean) {
    const columns = [...(urgent ? [sql`(not ${urgent})`] : []), table[by], table.id];
    const cursor = [...(urgent ? [arg('routine')] : []), arg('at'), arg('id')];
    const after = latestFirst ? sql`${columns} < ${cursor}` : sql`${columns} > ${cursor}`;
    // What is still waiting is little, and quicker to walk in order. `coalesce` rules out the index.
    const found = latestFirst
      ? matchesSearch(table)
      : sql`coalesce(${matchesSearch(table)}, false)`;
    const conditions = and(where, after, notMine(table), searching ? found : undefined);
    return prepared(db => build(db, conditions, columns.map(latestFirst ? desc : asc)));
  }
  const statements: Record<string, ReturnType<typeof prepareView>> = {};

  return async <Item>(
    { db, member }: Call,
    query: SearchQuery & { filter: Filter },
    present: (row: Row) => Item
  ) => {
    const view = views[query.filter];
    const order = view.latestFirst ? falling : rising;
    const searching = query.q !== '';
    const select = (statements[`${query.filter} ${searching}`] ??= prepareView(view, searching));
    const rows = await select(db, { memberId: member.id, q: query.q, ...order.args(query) });
    const keyOf = (row: Row) => ({ routine: !row.urgent, at: row[view.by] as Date, id: row.id });
    return order.page(rows, query, keyOf, present);
  };
}
