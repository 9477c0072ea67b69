// What a member can be found by. Each key starts with a letter that says what it is:
// n name, s slip in a name, d role or department, w whole room, r part of a room, e address.

import { sql, type SQL } from 'drizzle-orm';
import { forEveryWord, typedWords } from '@server/platform/database/search';

export type Searcher = 'resident' | 'staff' | 'admin';

const wholeRoom = sql`array[regexp_replace(search_form(room) collate "und-x-icu", '[^[:alnum:]]', '', 'g')]`;

const roleWords = sql`case role when 'resident' then 'resident student' when 'counsellor' then 'counsellor staff' when 'admin' then 'administrator staff' else 'staff' end`;

export const memberKeys = sql`array_to_tsvector(${sql.join(
  [
    sql`tagged('n', search_words(name))`,
    sql`tagged('s', slips_of(search_words(name)))`,
    sql`tagged('d', search_words(${roleWords} || ' ' || coalesce(department, '')))`,
    // Until they sign in, a member has had no chance to leave the directory.
    sql`tagged('w', case when first_sign_in_at is not null then ${wholeRoom} end)`,
    sql`tagged('r', search_words(room) || ${wholeRoom})`,
    sql`tagged('e', search_words(email))`,
  ],
  sql` || `
)})`;

const nameStart = sql`'n' || word || ':*'`;
// One or two letters would start nearly everyone's role or department.
const detail = sql`'d' || word || case when length(word) > 2 then ':*' else '' end`;
const slip = sql`'|s' || array_to_string(slips_of(array[word]), '|s')`;

const privateTerms = {
  resident: sql`'|w' || word`,
  staff: sql`'|r' || word || ':*'`,
  admin: sql`'|r' || word || ':*|e' || word || ':*'`,
};

export const nameOrRoomStarting = (word: SQL) =>
  sql`('n' || ${word} || ':*|r' || ${word} || ':*')::tsquery`;

/** The queries for what was typed, from the closest kind of match to the loosest. */
export function memberQueries(searcher: Searcher) {
  const asSpelt = sql`${nameStart} || '|' || ${detail} || ${privateTerms[searcher]}`;
  const roomTag = searcher === 'resident' ? sql`'w'` : sql`'r'`;
  const spacedRoom = sql`(${roomTag} || array_to_string(${typedWords}, ''))::tsquery`;
  return {
    wholeNames: forEveryWord(sql`'n' || word`),
    startedNames: forEveryWord(nameStart),
    details: forEveryWord(detail),
    asSpelt: forEveryWord(asSpelt),
    loosely: sql`(select ${forEveryWord(sql`${asSpelt} || ${slip}`)} || ${spacedRoom})`,
  };
}
