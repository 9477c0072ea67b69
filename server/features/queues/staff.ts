// The staff who work the queues.

import { and, sql } from 'drizzle-orm';
import type { AnyPgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { SearchQuery } from '@domain/contract/fields';
import type { Call, SystemTx } from '@server/platform/scope';
import { personColumns, presentPerson } from '../accounts/person';
import { inDirectory, viewerArgs } from '../accounts/policy';
import { memberFinder } from '../accounts/search';
import { onStaff } from '../accounts/staff';
import { users } from '../accounts/tables';

/** Keeps later updates from someone who replied while they were on staff. */
export const stopFollowing = (
  { db }: SystemTx,
  table: PgTable & { replierIds: AnyPgColumn },
  memberId: string
) =>
  db
    .update(table)
    .set({ replierIds: sql`array_remove(${table.replierIds}, ${memberId})` })
    .where(sql`${memberId} = any(${table.replierIds})`);

const findStaff = memberFinder('resident', personColumns(users), and(onStaff, inDirectory));

export const listStaff = ({ db, member }: Call, query: SearchQuery) =>
  findStaff(db, { ...query, ...viewerArgs(member) }, presentPerson);
