// Paging by key. A cursor holds the sort key of the last row served.

import { sql, type SQLWrapper } from 'drizzle-orm';
import { z } from 'zod';
import { id, instantInput, type PageQuery } from '@domain/contract/fields';
import { invalid } from '../http/refusal';
import { arg } from './prepared';

export const lowestId = '00000000-0000-0000-0000-000000000000';
export const highestId = 'ffffffff-ffff-ffff-ffff-ffffffffffff';

export const pageLimit = sql.placeholder('limit');

/** One sort order. `start` is a key that comes before every row. */
export function keyset<Key extends object>(key: z.ZodType<Key>, start: Record<keyof Key, unknown>) {
  function decode(cursor: string) {
    try {
      return key.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
    } catch {
      throw invalid('cursor', 'That cursor is not from this list');
    }
  }
  return {
    /** The key's parts and `limit`, for the query. One extra row shows whether more follow. */
    args: ({ cursor, limit }: PageQuery) => ({
      ...(cursor ? decode(cursor) : start),
      limit: limit + 1,
    }),
    page<Row, Item>(
      rows: Row[],
      { limit }: PageQuery,
      keyOf: (row: Row) => Key,
      present: (row: Row) => Item
    ) {
      const last = rows.length > limit ? rows[limit - 1] : undefined;
      return {
        items: rows.slice(0, limit).map(row => present(row)),
        nextCursor: last ? Buffer.from(JSON.stringify(keyOf(last))).toString('base64url') : null,
      };
    },
  };
}

const timeKey = z.object({ at: instantInput, id });

export const newestFirst = {
  ...keyset(timeKey, { at: 'infinity', id: highestId }),
  after: (at: SQLWrapper, rowId: SQLWrapper) =>
    sql`(${at}, ${rowId}) < (${arg('at')}, ${arg('id')})`,
};

export const oldestFirst = {
  ...keyset(timeKey, { at: '-infinity', id: lowestId }),
  after: (at: SQLWrapper, rowId: SQLWrapper) =>
    sql`(${at}, ${rowId}) > (${arg('at')}, ${arg('id')})`,
};

export const byPosition = keyset(z.object({ position: z.int32() }), { position: -1 });

const rankedKey = z.object({ rank: z.int32(), name: z.string().regex(/^[^\0]*$/), id });

/** The lowest rank first, and by name within a rank. */
export const bestFirst = {
  ...keyset(rankedKey, { rank: 0, name: '', id: lowestId }),
  afterName: (name: SQLWrapper, rowId: SQLWrapper) =>
    sql`(${name}, ${rowId}) > (${arg('name')}, ${arg('id')})`,
  after: (rank: SQLWrapper, name: SQLWrapper, rowId: SQLWrapper) =>
    sql`(${rank}, ${name}, ${rowId}) > (${arg('rank')}, ${arg('name')}, ${arg('id')})`,
};
