// The staff who work the queues.

import { and, sql } from 'drizzle-orm';
import type { AnyPgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { SystemTx } from '@server/platform/scope';
import { personFields } from '../accounts/person';
import { inDirectory } from '../accounts/policy';
import { memberFinder } from '../accounts/search';
import { onStaff } from '../accounts/staff';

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

export const listStaff = memberFinder('resident', personFields, and(onStaff, inDirectory));
