// Search that ignores case, accents, apostrophes and word order. Long lists match the starts of
// words, through an index of keys. The first migration defines the functions.

import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { customType } from 'drizzle-orm/pg-core';
import { arg } from './prepared';

/** A text as search compares it. Fit for generated columns. */
export const searchForm = (text: SQLWrapper) => sql<string>`search_form(${text})`;

export const searchKeys = customType<{ data: string }>({ dataType: () => 'tsvector' });

/** The words of the argument `q`. They hold only letters and digits, so they need no quoting. */
export const typedWords = sql`search_words(${arg('q')})`;

/** A query that needs a match for each typed word. `term` builds the text of one from `word`. */
export const forEveryWord = (term: SQL) =>
  sql`(select string_agg('(' || ${term} || ')', '&')::tsquery from unnest(${typedWords}) as word)`;

/** For a short list: whether a text in search form holds each typed word anywhere, as E214 holds 214. */
export const holdsEveryWord = (searchable: SQLWrapper) =>
  sql<boolean>`(${arg('q')} = '' or ${searchable} like all (
    (select array_agg('%' || word || '%') from unnest(${typedWords}) as word)::text[]))`;
