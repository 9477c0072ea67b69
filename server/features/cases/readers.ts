// Limiting a case to named staff, and prompting its member when that leaves them unanswered.

import { and, arrayContains, eq, isNotNull, lte, not } from 'drizzle-orm';
import { PROMPT_AFTER } from '@domain/rules/cases';
import { MINUTE } from '@domain/rules/college-time';
import { only } from '@server/platform/database/prepared';
import type { StandingChange } from '@server/platform/feature';
import { invalid } from '@server/platform/http/refusal';
import type { Job } from '@server/platform/jobs';
import { transact } from '@server/platform/runtime';
import type { Scope, SystemTx, Tx } from '@server/platform/scope';
import { holdStaff, leavesStaff } from '../accounts/staff';
import { retract } from '../notifications/notify';
import { stopFollowing } from '../queues/staff';
import { cases } from './tables';
import {
  firstToHear,
  hint,
  readersOf,
  repliersTo,
  tellMember,
  tellStaff,
  type Case,
} from './telling';

export const promptTime = ({ now }: Scope) => new Date(+now + PROMPT_AFTER);

export async function checkReaders(tx: Tx, chosen: string[] | null) {
  if (!chosen) return null;
  const ids = [...new Set(chosen)];
  if (ids.includes(tx.member.id)) throw invalid('readerIds', 'Choose staff other than yourself');
  if ((await holdStaff(tx, ids)).length < ids.length) {
    throw invalid('readerIds', "Someone whom you chose isn't on staff. Choose again.");
  }
  return ids;
}

export async function changeReaders(tx: Tx, before: Case, chosen: string[] | null) {
  const readerIds = await checkReaders(tx, chosen);
  // New readers get their own two days to answer.
  const promptAt = before.promptAt && promptTime(tx);
  const after = only(
    await tx.db
      .update(cases)
      .set({ readerIds, promptAt, prompted: false, updatedAt: tx.now })
      .where(eq(cases.id, before.id))
      .returning()
  );
  if (readerIds) await retract(tx, [after.id], [after.userId, ...readerIds]);

  const [formerReaders, readers] = [await readersOf(tx, before), readerIds ?? ('staff' as const)];
  // Being named is news even to someone who heard of the case when it was open to all staff.
  const told = readerIds ? (before.readerIds ?? []) : await firstToHear(tx, before, formerReaders);
  const untold = (await firstToHear(tx, after, readers)).filter(id => !told.includes(id));
  await tellStaff(tx, untold, after, `${tx.member.name} shared a case with you`);
  // Clears it from the screens of those who have lost it, without naming it.
  tx.emit(formerReaders, 'cases:updated');
  hint(tx, after, readers, 'cases:updated');
  return after;
}

export const promptUnanswered: Job = {
  name: 'prompt unanswered cases',
  everyMs: 10 * MINUTE,
  run: runtime =>
    transact(runtime, null, async tx => {
      const limited = and(eq(cases.state, 'open'), isNotNull(cases.readerIds));
      const due = await tx.db
        .update(cases)
        .set({ prompted: true })
        .where(and(limited, lte(cases.promptAt, tx.now), not(cases.prompted)))
        .returning();
      for (const record of due) {
        await tellMember(tx, record, 'No reply yet. You can let other staff read your case.');
      }
    }),
};

/** An open case that only this member was answering is new work again. */
async function handOver(tx: SystemTx, memberId: string) {
  const answered = await tx.db
    .select()
    .from(cases)
    .where(and(eq(cases.state, 'open'), arrayContains(cases.replierIds, [memberId])));
  for (const record of answered) {
    if (repliersTo(record).join() !== memberId) continue;
    const next = await firstToHear(tx, record, await readersOf(tx, record));
    await tellStaff(tx, next, record, 'A case needs someone else to answer it');
  }
  await stopFollowing(tx, cases, memberId);
}

export async function dropReader(tx: SystemTx, change: StandingChange) {
  if (!leavesStaff(change)) return;
  const { memberId } = change;
  await handOver(tx, memberId);
  const named = await tx.db
    .select()
    .from(cases)
    .where(arrayContains(cases.readerIds, [memberId]));
  for (const record of named) {
    const left = await holdStaff(tx, record.readerIds ?? []);
    if (record.state !== 'resolved' && left.every(({ id }) => id === memberId)) {
      await tellMember(tx, record, 'Nobody on staff can read your case now. Choose new readers.');
    }
    tx.emit([record.userId], 'cases:updated', { caseId: record.id });
  }
}
