// How an appointment ends: cancelled, attended or missed.

import { and, eq, gt, ne } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import {
  appointmentAbilities,
  isItsCounsellor,
  knowsOf,
  tooLateToCancel,
  type AppointmentState,
} from '@domain/rules/counselling';
import { arg, args, prepared } from '@server/platform/database/prepared';
import type { StandingChange } from '@server/platform/feature';
import { conflict, forbidden, found } from '@server/platform/http/refusal';
import type { SystemTx, Tx } from '@server/platform/scope';
import { hintParties, tell } from './telling';
import { isBooked } from './queries';
import { setSlotState } from './slots';
import { appointments, slots, type AppointmentRow } from './tables';

const selectLocked = prepared(db =>
  db
    .select()
    .from(appointments)
    .where(eq(appointments.id, arg('id')))
    .for('update')
);

const save = prepared(db =>
  db
    .update(appointments)
    .set(args('state', 'note'))
    .where(eq(appointments.id, arg('id')))
);

/** A counsellor's cancellation closes the slot, and a member's reopens it. The note goes either way. */
async function cancel(tx: SystemTx, appointment: AppointmentRow, byCounsellor: boolean) {
  await save(tx, { id: appointment.id, state: 'cancelled', note: null });
  await setSlotState(tx, { id: appointment.slotId, state: byCounsellor ? 'closed' : 'open' });
  if (byCounsellor) await tell(tx, 'userId', appointment, 'Your appointment was cancelled');
  else await tell(tx, 'counsellorId', appointment, 'An appointment was cancelled');
  hintParties(tx, appointment);
  if (!byCounsellor) tx.emit('everyone', 'slots:updated');
}

export async function changeAppointment(tx: Tx, id: string, state: AppointmentState) {
  const known = (await selectLocked(tx, { id })).filter(row => knowsOf(tx.member, row));
  const appointment = found(known, 'appointment');
  const asCounsellor = isItsCounsellor(tx.member, appointment);
  if (!asCounsellor && state !== 'cancelled')
    throw forbidden('Only the counsellor can record that');
  if (state === appointment.state) return id;

  const can = appointmentAbilities(tx.member, appointment, tx.now);
  if (state === 'cancelled' && appointment.state === 'booked') {
    if (!can.cancel) throw conflict('too_late', tooLateToCancel);
    await cancel(tx, appointment, asCounsellor);
  } else if (can.mark && (state === 'attended' || state === 'no_show')) {
    await save(tx, { ...appointment, state });
    hintParties(tx, appointment);
  } else {
    throw conflict('settled', 'This appointment is already over or cancelled');
  }
  return id;
}

export async function freeFutureAppointments(
  tx: SystemTx,
  { memberId, before, after }: StandingChange
) {
  async function cancelAll(party: PgColumn) {
    const booked = await tx.db
      .select()
      .from(appointments)
      .where(and(eq(party, memberId), isBooked, gt(appointments.startsAt, tx.now)))
      .for('update');
    for (const appointment of booked)
      await cancel(tx, appointment, party === appointments.counsellorId);
  }

  if (!after.active) await cancelAll(appointments.userId);
  if (before.role === 'counsellor' && !(after.active && after.role === 'counsellor')) {
    // Slots first: that waits for any booking under way, which is then cancelled with the rest.
    await tx.db
      .update(slots)
      .set({ state: 'closed' })
      .where(
        and(eq(slots.counsellorId, memberId), ne(slots.state, 'closed'), gt(slots.startsAt, tx.now))
      );
    await cancelAll(appointments.counsellorId);
    tx.emit('everyone', 'slots:updated');
  }
}
