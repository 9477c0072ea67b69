// Publishing and closing slots. Nothing about counselling goes into the audit trail.

import { and, eq } from 'drizzle-orm';
import type { SlotRun } from '@domain/contract/counselling';
import { MINUTE } from '@domain/rules/college-time';
import { onBreach } from '@server/platform/database/faults';
import { arg, only, prepared } from '@server/platform/database/prepared';
import { conflict, found, invalid, signedOut } from '@server/platform/http/refusal';
import type { Tx } from '@server/platform/scope';
import { users } from '../accounts/tables';
import { slots } from './tables';

const selectStanding = prepared(db =>
  db
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.id, arg('id')), eq(users.role, arg('role')), users.active))
    .for('no key update')
);

const selectOwnSlot = prepared(db =>
  db
    .select({ state: slots.state })
    .from(slots)
    .where(and(eq(slots.id, arg('id')), eq(slots.counsellorId, arg('memberId'))))
    .for('no key update')
);

export const setSlotState = prepared(db =>
  db
    .update(slots)
    .set({ state: arg('state') })
    .where(eq(slots.id, arg('id')))
);

/** Makes the caller's requests take turns, with each other and with a change to their standing. */
export async function lockCaller({ db, member: { id, role } }: Tx) {
  if (!(await selectStanding(db, { id, role })).length) throw signedOut();
}

export async function publishSlots(
  tx: Tx,
  { startsAt, durationMin, breakMin, count, location }: SlotRun
) {
  if (startsAt <= tx.now) throw invalid('startsAt', 'Choose a time in the future');
  await lockCaller(tx);
  const run = Array.from({ length: count }, (_, index) => {
    const start = +startsAt + index * (durationMin + breakMin) * MINUTE;
    return {
      counsellorId: tx.member.id,
      location,
      startsAt: new Date(start),
      endsAt: new Date(start + durationMin * MINUTE),
    };
  });
  const published = await tx.db
    .insert(slots)
    .values(run)
    .returning({ id: slots.id })
    .catch(
      onBreach('slots_apart', () => invalid('startsAt', 'That overlaps another of your slots'))
    );
  tx.emit('everyone', 'slots:updated');
  return only(published).id;
}

export async function closeSlot(tx: Tx, id: string) {
  const { state } = found(await selectOwnSlot(tx.db, { id, memberId: tx.member.id }), 'slot');
  if (state === 'booked')
    throw conflict('booked', 'Someone has booked this slot. Cancel the appointment instead.');
  await setSlotState(tx.db, { id, state: 'closed' });
  tx.emit('everyone', 'slots:updated');
  return id;
}
