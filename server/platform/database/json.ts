// Selects a wide row as one JSON value. For a long list, that costs far less than mapping each cell.

import { sql, type Column, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';

/** As `toISOString` writes it. */
export const isoText = (instant: SQLWrapper) =>
  sql<string>`to_char(${instant} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

/** JSON has no dates, so give each instant through `isoText`. */
export function jsonOf<Fields extends Record<string, Column | SQL | SQL.Aliased>>(fields: Fields) {
  const pairs = Object.entries(fields).map(
    ([name, value]) => sql`${sql.raw(`'${name}'`)}, ${value}`
  );
  return sql<SelectResultFields<Fields>>`json_build_object(${sql.join(pairs, sql`, `)})`;
}
