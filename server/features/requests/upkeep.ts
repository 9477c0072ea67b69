// What happens to requests without anyone working on them.

import { and, eq, lt, ne, sql, type SQL } from 'drizzle-orm';
import { MINUTE } from '@domain/rules/college-time';
import { REOPEN_WITHIN } from '@domain/rules/requests';
import type { StandingChange } from '@server/platform/feature';
import type { Job } from '@server/platform/jobs';
import { transact } from '@server/platform/runtime';
import type { SystemTx } from '@server/platform/scope';
import { leavesStaff } from '../accounts/staff';
import { watchersOf } from '../queues/alerts';
import { stopFollowing } from '../queues/staff';
import { requests } from './tables';
import { addEntry, hint, tellMember, tellStaff } from './telling';

async function changeAll(
  tx: SystemTx,
  where: SQL | undefined,
  change: Partial<typeof requests.$inferInsert> & { lastChange: string }
) {
  const changed = await tx.db
    .update(requests)
    .set({ ...change, version: sql`${requests.version} + 1`, changedById: null, updatedAt: tx.now })
    .where(where)
    .returning();
  for (const request of changed) {
    await addEntry(tx, request.id, 'change', change.lastChange);
    hint(tx, request);
  }
  return changed;
}

export const closeResolvedRequests: Job = {
  name: 'close resolved requests',
  everyMs: 10 * MINUTE,
  run: runtime =>
    transact(runtime, null, async tx => {
      const overdue = lt(requests.resolvedAt, new Date(+tx.now - REOPEN_WITHIN));
      const closed = await changeAll(tx, and(sql`${requests.state} = 'resolved'`, overdue), {
        state: 'closed',
        lastChange: 'The request closed after 7 days',
      });
      for (const request of closed) await tellMember(tx, request, 'Your request has closed');
    }),
};

export async function returnAssignedWork(tx: SystemTx, change: StandingChange) {
  if (!leavesStaff(change)) return;
  const { memberId } = change;
  await stopFollowing(tx, requests, memberId);
  const theirs = and(eq(requests.assigneeId, memberId), ne(requests.state, 'closed'));
  const returned = await changeAll(tx, theirs, {
    assigneeId: null,
    lastChange: 'The request went back to the queue',
  });
  for (const request of returned.filter(({ resolvedAt }) => !resolvedAt)) {
    const watchers = await watchersOf(tx, request.category, request.userId, memberId);
    await tellStaff(tx, watchers, request, 'A request is back in the queue');
  }
}
