// Records an answer, from the member or from staff who have seen them.

import { and, eq } from 'drizzle-orm';
import { answerNames, type RollCallAnswer } from '@domain/rules/roll-calls';
import { arg, args, callTime, prepared } from '@server/platform/database/prepared';
import { found } from '@server/platform/http/refusal';
import type { Tx } from '@server/platform/scope';
import { holdStaff } from '../accounts/staff';
import { users } from '../accounts/tables';
import { audit } from '../audit/record';
import { idsOnDuty } from '../duty/queries';
import { notify } from '../notifications/notify';
import { holdRunning } from './commands';
import { rollCallEntries as entries } from './tables';

const theEntry = and(eq(entries.rollCallId, arg('rollCallId')), eq(entries.userId, arg('userId')));

const lockEntry = prepared(db =>
  db
    .select({ name: users.name, room: entries.room, answer: entries.answer, note: entries.note })
    .from(entries)
    .innerJoin(users, eq(users.id, entries.userId))
    .where(theEntry)
    .for('update', { of: entries })
);

const updateEntry = prepared(db =>
  db
    .update(entries)
    .set({ ...args('answer', 'note', 'markedById'), answeredAt: callTime })
    .where(theEntry)
);

/** Whoever started it and whoever is on duty. If that leaves nobody to tell, all staff. */
async function responders(tx: Tx, startedById: string) {
  const candidates = [startedById, ...(await idsOnDuty(tx))].filter(id => id !== tx.member.id);
  const staff = await holdStaff(tx, candidates);
  return staff.length ? staff.map(({ id }) => id) : 'staff';
}

export async function recordAnswer(
  tx: Tx,
  rollCallId: string,
  userId: string,
  given: { answer: RollCallAnswer; note?: string }
) {
  const { startedById } = await holdRunning(tx, rollCallId);
  const before = found(await lockEntry(tx, { rollCallId, userId }), 'roll call');
  const { answer, note = before.note } = given;
  const markedById = userId === tx.member.id ? null : tx.member.id;
  await updateEntry(tx, { rollCallId, userId, answer, note, markedById });

  if (answer === 'need_help' && (before.answer !== answer || before.note !== note)) {
    // The note stays on the board, since lock screens are public.
    await notify(tx, await responders(tx, startedById), {
      category: 'announcements',
      isSafety: true,
      title: `${before.name} needs help`,
      body: before.room ? `Room ${before.room}. Open the roll call.` : 'Open the roll call.',
      link: `/manage/roll-calls/${rollCallId}`,
    });
  }
  if (markedById)
    await audit(
      tx,
      'roll_call.marked',
      rollCallId,
      `Answered for ${before.name}: ${answerNames[answer]}`
    );
  tx.emit('staff', 'roll-call:answered', { rollCallId });
  tx.emit([userId], 'roll-call:updated', { rollCallId });
}
