// Search that ignores case, accents, apostrophes and word order.

import { sql, type SQLWrapper } from 'drizzle-orm';

/** A text as search compares it. The first migration defines the function. Fit for generated columns. */
export const searchForm = (text: SQLWrapper) => sql<string>`search_form(${text})`;

/** Whether a text in search form holds every typed word. With no words, anything matches. */
export const holdsEveryWord = (searchable: SQLWrapper, typed: SQLWrapper) =>
  sql<boolean>`${searchable} like all (array(
    select '%' || regexp_replace(word, '[\\\\%_]', '\\\\\\&', 'g') || '%'
    from regexp_split_to_table(${searchForm(typed)}, '\\s+') as word))`;
