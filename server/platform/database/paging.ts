// Paging by key. A cursor holds the sort key of the last row served.

import { asc, desc, sql, type Column, type Placeholder, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { id, instantInput, type PageQuery } from '@domain/contract/fields';
import { invalid } from '../http/refusal';
import { arg, type StatementScope } from './prepared';
import { presented, type Fields, type Preparable, type Presented, type Select } from './presented';

/** What a key can be made of, each with values that come before and after every row. */
const keyParts = {
  flag: { type: z.boolean(), lowest: false, highest: true },
  rank: { type: z.int32(), lowest: -1, highest: 2 ** 31 - 1 },
  at: { type: instantInput, lowest: '-infinity', highest: 'infinity' },
  name: { type: z.string().regex(/^[^\0]*$/), lowest: '', highest: null },
  id: {
    type: id,
    lowest: '00000000-0000-0000-0000-000000000000',
    highest: 'ffffffff-ffff-ffff-ffff-ffffffffffff',
  },
};

type Part = keyof typeof keyParts;
/** Sorts by its parts in the order given. Together they must tell any two rows apart. */
type Key = Partial<Record<Part, Column | SQL | SQL.Aliased>>;

/** A part of the key that the page starts after. */
export const cursorPart = (part: Part) => arg(`after.${part}`);

function orderOf(key: Key, isDescending: boolean) {
  const [parts, columns] = [Object.keys(key) as Part[], Object.values(key)];
  return {
    isDescending,
    parts,
    columns,
    terms: columns.map(isDescending ? desc : asc),
    after: sql`${columns} ${sql.raw(isDescending ? '<' : '>')} ${parts.map(cursorPart)}`,
  };
}

export type Order = ReturnType<typeof orderOf>;
export const ascending = (key: Key) => orderOf(key, false);
export const descending = (key: Omit<Key, 'name'>) => orderOf(key, true);

/** The arguments for an order's `after`. */
function startOf({ parts, isDescending }: Order, cursor?: string) {
  try {
    const key = cursor && JSON.parse(Buffer.from(cursor, 'base64url').toString());
    const entries = parts.map((part, index) => {
      const { type, lowest, highest } = keyParts[part];
      return [`after.${part}`, cursor ? type.parse(key[index]) : isDescending ? highest : lowest];
    });
    return Object.fromEntries(entries) as object;
  } catch {
    throw invalid('cursor', 'That cursor is not from this list');
  }
}

/** One more than the page holds, which shows whether more follow. */
export const rowsWanted = sql.placeholder('rowsWanted');

interface Unordered {
  orderBy(...terms: SQL[]): { limit(rows: Placeholder): Preparable };
}

/** Asks a list for all of its rows, for an export. */
export const wholeList = { limit: 2 ** 31 };

/** A list of these fields. `build` must put `after` among its conditions. */
export function paged<Given extends Fields>(
  fields: Given,
  order: Order,
  build: (select: Select, after: SQL) => Unordered
) {
  const selected: Fields = { ...fields };
  const hidden: Record<string, undefined> = {};
  // A part of the key that isn't among the fields is selected too, and hidden again.
  const keyNames = order.columns.map((column, index) => {
    const name = Object.keys(fields).find(field => fields[field] === column) ?? `key.${index}`;
    if (!(name in fields)) [selected[name], hidden[name]] = [column, undefined];
    return name;
  });
  const selectRows = presented(selected as Given, select =>
    build(select, order.after)
      .orderBy(...order.terms)
      .limit(rowsWanted)
  );

  return async <Query extends PageQuery>(scope: StatementScope, query: Query) => {
    const { cursor, limit } = query;
    const rows = await selectRows(scope, {
      rowsWanted: limit + 1,
      ...query,
      ...startOf(order, cursor),
    });
    const last = rows.length > limit ? rows[limit - 1] : undefined;
    const lastKey = last ? JSON.stringify(keyNames.map(name => last[name])) : null;
    return {
      items: rows.slice(0, limit).map((row): Presented<Given> => Object.assign(row, hidden)),
      nextCursor: lastKey && Buffer.from(lastKey).toString('base64url'),
    };
  };
}

export const mapPage = <Row, Item>(
  { items, nextCursor }: { items: Row[]; nextCursor: string | null },
  present: (row: Row) => Item
) => ({ items: items.map(row => present(row)), nextCursor });
