// Finds a record by the starts of its own words (keys that begin with w) or of its member's name.
// The record holds only the member's id (a key that begins with m), so a change of name is followed.

import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { forEveryWord, searchKeys } from '@server/platform/database/search';
import { users } from '../accounts/tables';

const memberKey = (id: SQLWrapper) => sql`('m' || replace(${id}::text, '-', ''))`;

export const searchKeysFor = (words: SQL) =>
  searchKeys().generatedAlwaysAs(
    sql`array_to_tsvector(tagged('w', search_words(${words})) || ${memberKey(sql`user_id`)})`
  );

const orMembersNamed = sql`(select coalesce(string_agg('|' || ${memberKey(users.id)}, ''), '')
  from ${users} where ${users.searchKeys} @@ ('n' || word || ':*')::tsquery)`;

/** Takes the argument `q`. */
export const matchesSearch = (table: { searchKeys: SQLWrapper }) =>
  sql`${table.searchKeys} @@ ${forEveryWord(sql`'w' || word || ':*' || ${orMembersNamed}`)}`;
