// Publishing and closing slots. Nothing about counselling goes into the audit trail.

import { and, eq } from 'drizzle-orm';
import type { SlotRun } from '@domain/contract/counselling';
import { slotTimes } from '@domain/rules/counselling';
import { onBreach } from '@server/platform/database/faults';
import { arg, args, callerId, only, prepared } from '@server/platform/database/prepared';
import { conflict, found, invalid, signedOut } from '@server/platform/http/refusal';
import type { Tx } from '@server/platform/scope';
import { users } from '../accounts/tables';
import { slots } from './tables';

const selectStanding = prepared(db =>
  db
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.id, callerId), eq(users.role, arg('role')), users.active))
    .for('no key update')
);

const selectOwnSlot = prepared(db =>
  db
    .select({ state: slots.state })
    .from(slots)
    .where(and(eq(slots.id, arg('id')), eq(slots.counsellorId, callerId)))
    .for('no key update')
);

export const setSlotState = prepared(db =>
  db
    .update(slots)
    .set(args('state'))
    .where(eq(slots.id, arg('id')))
);

/** Makes the caller's requests take turns, with each other and with a change to their standing. */
export async function lockCaller(tx: Tx) {
  if (!(await selectStanding(tx, { role: tx.member.role })).length) throw signedOut();
}

export async function publishSlots(tx: Tx, run: SlotRun) {
  if (run.startsAt <= tx.now) throw invalid('startsAt', 'Choose a time in the future');
  await lockCaller(tx);
  const shared = { counsellorId: tx.member.id, location: run.location };
  const published = await tx.db
    .insert(slots)
    .values(slotTimes(run).map(times => ({ ...times, ...shared })))
    .returning({ id: slots.id })
    .catch(
      onBreach('slots_apart', () => invalid('startsAt', 'That overlaps another of your slots'))
    );
  tx.emit('everyone', 'slots:updated');
  return only(published).id;
}

export async function closeSlot(tx: Tx, id: string) {
  const { state } = found(await selectOwnSlot(tx, { id }), 'slot');
  if (state === 'booked')
    throw conflict('booked', 'Someone has booked this slot. Cancel the appointment instead.');
  await setSlotState(tx, { id, state: 'closed' });
  tx.emit('everyone', 'slots:updated');
  return id;
}
