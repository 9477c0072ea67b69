import { and, eq, gt, not, or, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Appointment, AppointmentQuery, Slot, SlotQuery } from '@domain/contract/counselling';
import { appointmentAbilities, knowsOf } from '@domain/rules/counselling';
import { ascending, descending, mapPage, paged } from '@server/platform/database/paging';
import { arg, callerId, callTime, only } from '@server/platform/database/prepared';
import {
  countOf,
  presented,
  type Presented,
  type Select,
} from '@server/platform/database/presented';
import { found } from '@server/platform/http/refusal';
import type { Call } from '@server/platform/scope';
import { personOf } from '../accounts/person';
import { appointments, slots } from './tables';

// Literals, so that a prepared plan can use the partial indexes.
export const isOpen = sql`${slots.state} = 'open'`;
export const isBooked = sql`${appointments.state} = 'booked'`;

const meetingFields = {
  counsellorId: slots.counsellorId,
  counsellor: personOf(slots.counsellorId),
  startsAt: slots.startsAt,
  durationMin: sql<number>`(date_part('epoch', ${slots.endsAt} - ${slots.startsAt}) / 60)::int`,
  location: slots.location,
};

const slotFields = { id: slots.id, state: slots.state, ...meetingFields };

const selectSlot = presented(slotFields, select =>
  select.from(slots).where(eq(slots.id, arg('id')))
);

const pageOfSlots = paged(
  slotFields,
  ascending({ at: slots.startsAt, id: slots.id }),
  (select, after) => {
    const withAnyGiven = sql`(${slots.counsellorId} = ${arg('counsellorId')}) is not false`;
    return select.from(slots).where(and(isOpen, gt(slots.startsAt, callTime), withAnyGiven, after));
  }
);

const presentSlot = ({ member }: Call, slot: Presented<typeof slotFields>): Slot => ({
  can: { book: slot.state === 'open' && slot.counsellorId !== member.id },
  ...slot,
});

export const loadSlot = async (call: Call, id: string) =>
  presentSlot(call, only(await selectSlot(call, { id })));

export async function listSlots(call: Call, query: SlotQuery) {
  const page = await pageOfSlots(call, { counsellorId: undefined, ...query });
  return mapPage(page, slot => presentSlot(call, slot));
}

const appointmentFields = {
  id: appointments.id,
  slotId: appointments.slotId,
  userId: appointments.userId,
  member: personOf(appointments.userId),
  note: appointments.note,
  state: appointments.state,
  ...meetingFields,
};

const fromAppointments = (select: Select) =>
  select.from(appointments).innerJoin(slots, eq(slots.id, appointments.slotId));

const selectAppointment = presented(appointmentFields, select =>
  fromAppointments(select).where(eq(appointments.id, arg('id')))
);

const presentKnown = ({ member, now }: Call, rows: Presented<typeof appointmentFields>[]) =>
  rows
    .filter(row => knowsOf(member, row))
    .map((row): Appointment => ({ can: appointmentAbilities(member, row, now), ...row }));

export const loadAppointment = async (call: Call, id: string) =>
  found(presentKnown(call, await selectAppointment(call, { id })), 'appointment');

/** Lists the appointments in which the caller is this party. */
function listAs(party: PgColumn) {
  const byStart = { at: appointments.startsAt, id: appointments.id };
  const mine = eq(party, callerId);
  const pageOfBooked = paged(appointmentFields, ascending(byStart), (select, after) =>
    fromAppointments(select).where(and(mine, isBooked, after))
  );
  const pageOfLatest = paged(appointmentFields, descending(byStart), (select, after) =>
    fromAppointments(select).where(and(mine, or(sql`${arg('view')} = 'all'`, not(isBooked)), after))
  );
  return async (call: Call, query: AppointmentQuery) => {
    const page = await (query.view === 'booked' ? pageOfBooked : pageOfLatest)(call, query);
    return { ...page, items: presentKnown(call, page.items) };
  };
}

export const listMyAppointments = listAs(appointments.userId);
export const listBookingsWithMe = listAs(appointments.counsellorId);

export const countBookedWithMe = countOf(
  appointments,
  and(eq(appointments.counsellorId, callerId), isBooked, gt(appointments.startsAt, callTime))
);
