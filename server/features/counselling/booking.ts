// Booking a slot.

import { and, eq, gt } from 'drizzle-orm';
import type { Booking } from '@domain/contract/counselling';
import {
  bookingLimitReached,
  MOST_FUTURE_BOOKINGS,
  slotJustTaken,
} from '@domain/rules/counselling';
import { arg, args, callerId, callTime, only, prepared } from '@server/platform/database/prepared';
import { conflict, found } from '@server/platform/http/refusal';
import type { Tx } from '@server/platform/scope';
import { hintParties, tell } from './telling';
import { isBooked, isOpen } from './queries';
import { lockCaller } from './slots';
import { appointments, slots } from './tables';

const selectFutureBookings = prepared(db =>
  db
    .select()
    .from(appointments)
    .where(and(eq(appointments.userId, callerId), isBooked, gt(appointments.startsAt, callTime)))
);

const takeSlot = prepared(db =>
  db
    .update(slots)
    .set({ state: 'booked' })
    .where(and(eq(slots.id, arg('slotId')), isOpen))
    .returning()
);

const selectSlot = prepared(db =>
  db
    .select({ id: slots.id })
    .from(slots)
    .where(eq(slots.id, arg('slotId')))
);

const insertAppointment = prepared(db =>
  db
    .insert(appointments)
    .values({ ...args('slotId', 'counsellorId', 'startsAt', 'endsAt', 'note'), userId: callerId })
    .returning()
);

export async function book(tx: Tx, { slotId, note }: Booking) {
  await lockCaller(tx);
  const held = await selectFutureBookings(tx);
  const repeated = held.find(appointment => appointment.slotId === slotId);
  if (repeated) return repeated.id;

  // A refusal below gives the slot back.
  const [slot] = await takeSlot(tx, { slotId });
  if (!slot) {
    found(await selectSlot(tx, { slotId }), 'slot');
    throw conflict('slot_taken', slotJustTaken);
  }
  if (slot.startsAt <= tx.now) throw conflict('slot_passed', 'That time has passed');
  if (slot.counsellorId === tx.member.id)
    throw conflict('own_slot', "You can't book your own slot");
  if (held.length >= MOST_FUTURE_BOOKINGS) throw conflict('booking_limit', bookingLimitReached);
  if (held.some(other => other.startsAt < slot.endsAt && slot.startsAt < other.endsAt)) {
    throw conflict('clash', 'You already have an appointment at that time');
  }

  const appointment = only(await insertAppointment(tx, { ...slot, slotId, note: note || null }));
  await tell(tx, 'counsellorId', appointment, 'New appointment');
  hintParties(tx, appointment);
  tx.emit('everyone', 'slots:updated');
  return appointment.id;
}
