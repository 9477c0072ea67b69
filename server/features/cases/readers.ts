// Limiting a case to named staff, and prompting its member when that leaves them unanswered.

import { and, arrayContains, eq, isNotNull, lte, not, notInArray } from 'drizzle-orm';
import { PROMPT_AFTER } from '@domain/rules/cases';
import { MINUTE } from '@domain/rules/college-time';
import { only } from '@server/platform/database/prepared';
import type { StandingChange } from '@server/platform/feature';
import { invalid } from '@server/platform/http/refusal';
import type { Job } from '@server/platform/jobs';
import { transact } from '@server/platform/runtime';
import type { Scope, Tx } from '@server/platform/scope';
import { holdStaff, leavesStaff } from '../accounts/staff';
import { retract } from '../notifications/notify';
import { notifications } from '../notifications/tables';
import { stopFollowing } from '../queues/staff';
import { cases } from './tables';
import { firstToHear, hint, readersOf, tellMember, tellStaff, type Case } from './telling';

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

async function retractFromAllBut(tx: Tx, caseId: string, keepers: string[]) {
  const others = await tx.db
    .selectDistinct({ id: notifications.userId })
    .from(notifications)
    .where(and(eq(notifications.sourceId, caseId), notInArray(notifications.userId, keepers)));
  const otherIds = others.map(({ id }) => id);
  await retract(tx, [caseId], otherIds);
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
  if (readerIds) await retractFromAllBut(tx, after.id, [after.userId, ...readerIds]);

  const [formerReaders, readers] = [await readersOf(tx, before), readerIds ?? ('staff' as const)];
  const told = await firstToHear(tx, before, formerReaders);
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

export async function dropReader(tx: Tx, change: StandingChange) {
  if (!leavesStaff(change)) return;
  const { memberId } = change;
  await stopFollowing(tx, cases, memberId);
  const named = await tx.db
    .select()
    .from(cases)
    .where(arrayContains(cases.readerIds, [memberId]));
  for (const record of named) {
    const left = await holdStaff(tx, record.readerIds ?? []);
    if (record.state !== 'resolved' && left.every(({ id }) => id === memberId)) {
      const title = 'Nobody on staff can read your case now. Choose new readers.';
      // Not as the admin's act: the case may be that admin's own.
      await tellMember({ ...tx, member: null }, record, title);
    }
    tx.emit([record.userId], 'cases:updated', { caseId: record.id });
  }
}
