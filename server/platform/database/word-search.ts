// Search through an index, by the starts of words. The first migration defines the functions.

import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { customType } from 'drizzle-orm/pg-core';
import { z } from 'zod';
import { id } from '@domain/contract/fields';
import { keyset, lowestId } from './paging';
import { arg } from './prepared';

export const searchKeys = customType<{ data: string }>({ dataType: () => 'tsvector' });

/** The words of the argument `q`. They hold only letters and digits, so they need no quoting. */
export const typedWords = sql`search_words(${arg('q')})`;

/** A query that needs a match for each typed word. `term` builds the text of one from `word`. */
export const forEveryWord = (term: SQL) =>
  sql`(select string_agg('(' || ${term} || ')', '&')::tsquery from unnest(${typedWords}) as word)`;

const rankedKey = z.object({ rank: z.int32(), name: z.string().regex(/^[^\0]*$/), id });

/** The lowest rank first, and by name within a rank. */
export const bestFirst = {
  ...keyset(rankedKey, { rank: 0, name: '', id: lowestId }),
  afterName: (name: SQLWrapper, rowId: SQLWrapper) =>
    sql`(${name}, ${rowId}) > (${arg('name')}, ${arg('id')})`,
  after: (rank: SQLWrapper, name: SQLWrapper, rowId: SQLWrapper) =>
    sql`(${rank}, ${name}, ${rowId}) > (${arg('rank')}, ${arg('name')}, ${arg('id')})`,
};
