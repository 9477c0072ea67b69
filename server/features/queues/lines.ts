// A request's timeline or a case's messages, read in the same query as their record.

import { sql, type SQL } from 'drizzle-orm';
import type { AnyPgColumn, PgTable } from 'drizzle-orm/pg-core';
import { jsonOf, type Fields, type Presented } from '@server/platform/database/presented';

/** Oldest first. */
export const linesOf = <Given extends Fields>(
  fields: Given,
  lines: PgTable & { position: AnyPgColumn },
  where: SQL
) =>
  sql<
    Presented<Given>[]
  >`(select coalesce(json_agg(${jsonOf(fields)} order by ${lines.position}), '[]')
    from ${lines} where ${where})`;
