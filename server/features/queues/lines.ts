// A request's timeline or a case's messages, read in the same query as their record.

import { sql, type SQL } from 'drizzle-orm';
import type { AnyPgColumn, PgTable } from 'drizzle-orm/pg-core';
import { isoText, jsonOf } from '@server/platform/database/json';
import { personColumns, type presentPerson } from '../accounts/person';
import { users } from '../accounts/tables';

export type PersonRow = Parameters<typeof presentPerson>[0];

type LineTable = PgTable &
  Record<'id' | 'position' | 'authorId' | 'body' | 'createdAt', AnyPgColumn>;

export const personJson = jsonOf(personColumns(users));

/** Oldest first. `more` adds names and values to each line's JSON. */
export const linesOf = <More>(lines: LineTable, where: SQL, more?: SQL) =>
  sql<({ id: string; body: string; createdAt: string } & More)[]>`(
    select coalesce(json_agg(json_build_object(
      'id', ${lines.id},
      'body', ${lines.body},
      'createdAt', ${isoText(lines.createdAt)},
      'author', (select ${personJson} from ${users} where ${users.id} = ${lines.authorId})
      ${more && sql`, ${more}`}
    ) order by ${lines.position}), '[]') from ${lines} where ${where})`;
