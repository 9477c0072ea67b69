import { and, desc, eq, gt, not, or, sql } from 'drizzle-orm';
import { alias, type PgColumn } from 'drizzle-orm/pg-core';
import type { Appointment, AppointmentQuery, Slot, SlotQuery } from '@domain/contract/counselling';
import { appointmentAbilities } from '@domain/rules/counselling';
import type { Db } from '@server/platform/database/connection';
import { newestFirst, oldestFirst, pageLimit } from '@server/platform/database/paging';
import { arg, only, prepared, type RowOf } from '@server/platform/database/prepared';
import { found } from '@server/platform/http/refusal';
import type { Call } from '@server/platform/scope';
import { personColumns, presentPerson } from '../accounts/person';
import { users } from '../accounts/tables';
import { isItsCounsellor, visibleTo } from './policy';
import { appointments, slots } from './tables';

// Literals, so that a prepared plan can use the partial indexes.
export const isOpen = sql`${slots.state} = 'open'`;
export const isBooked = sql`${appointments.state} = 'booked'`;

const counsellors = alias(users, 'counsellors');
const meetingColumns = {
  counsellorId: slots.counsellorId,
  counsellor: personColumns(counsellors),
  startsAt: slots.startsAt,
  durationMin: sql<number>`(date_part('epoch', ${slots.endsAt} - ${slots.startsAt}) / 60)::int`,
  location: slots.location,
};

const fromSlots = (db: Db) =>
  db
    .select({ id: slots.id, state: slots.state, ...meetingColumns })
    .from(slots)
    .innerJoin(counsellors, eq(counsellors.id, slots.counsellorId));

const selectSlot = prepared(db => fromSlots(db).where(eq(slots.id, arg('id'))));

const selectOpenSlots = prepared(db =>
  fromSlots(db)
    .where(
      and(
        isOpen,
        gt(slots.startsAt, arg('now')),
        sql`(${slots.counsellorId} = ${arg('counsellorId')}) is not false`,
        oldestFirst.after(slots.startsAt, slots.id)
      )
    )
    .orderBy(slots.startsAt, slots.id)
    .limit(pageLimit)
);

const keyOf = (row: { startsAt: Date; id: string }) => ({ at: row.startsAt, id: row.id });

const presentSlot = ({ member }: Call, row: RowOf<typeof selectSlot>): Slot => ({
  ...row,
  counsellor: presentPerson(row.counsellor),
  startsAt: row.startsAt.toISOString(),
  can: { book: row.state === 'open' && row.counsellorId !== member.id },
});

export const loadSlot = async (call: Call, id: string) =>
  presentSlot(call, only(await selectSlot(call.db, { id })));

export async function listSlots(call: Call, query: SlotQuery) {
  const rows = await selectOpenSlots(call.db, {
    now: call.now,
    counsellorId: query.counsellorId,
    ...oldestFirst.args(query),
  });
  return oldestFirst.page(rows, query, keyOf, row => presentSlot(call, row));
}

function fromAppointments(db: Db) {
  const { id, slotId, userId, note, state } = appointments;
  return db
    .select({ id, slotId, userId, note, state, member: personColumns(users), ...meetingColumns })
    .from(appointments)
    .innerJoin(slots, eq(slots.id, slotId))
    .innerJoin(users, eq(users.id, userId))
    .innerJoin(counsellors, eq(counsellors.id, appointments.counsellorId));
}

const selectAppointment = prepared(db =>
  fromAppointments(db).where(eq(appointments.id, arg('id')))
);

const present = ({ member, now }: Call, row: RowOf<typeof selectAppointment>): Appointment => ({
  ...row,
  member: presentPerson(row.member),
  counsellor: presentPerson(row.counsellor),
  startsAt: row.startsAt.toISOString(),
  can: appointmentAbilities(isItsCounsellor(member, row), row, now),
});

export async function loadAppointment(call: Call, id: string) {
  const rows = await selectAppointment(call.db, { id });
  return present(call, found(rows.filter(visibleTo(call.member)), 'appointment'));
}

/** Lists the appointments in which the caller is this party. */
function listAs(party: PgColumn) {
  const { id, startsAt } = appointments;
  const mine = eq(party, arg('memberId'));
  const selectBooked = prepared(db =>
    fromAppointments(db)
      .where(and(mine, isBooked, oldestFirst.after(startsAt, id)))
      .orderBy(startsAt, id)
      .limit(pageLimit)
  );
  const selectLatest = prepared(db =>
    fromAppointments(db)
      .where(and(mine, or(arg('all'), not(isBooked)), newestFirst.after(startsAt, id)))
      .orderBy(desc(startsAt), desc(id))
      .limit(pageLimit)
  );
  return async (call: Call, query: AppointmentQuery) => {
    const [select, order] =
      query.view === 'booked' ? [selectBooked, oldestFirst] : [selectLatest, newestFirst];
    const rows = await select(call.db, {
      memberId: call.member.id,
      all: query.view === 'all',
      ...order.args(query),
    });
    return order.page(rows.filter(visibleTo(call.member)), query, keyOf, row => present(call, row));
  };
}

export const listMyAppointments = listAs(appointments.userId);
export const listBookingsWithMe = listAs(appointments.counsellorId);

export const countBookedWithMe = sql`select count(*) from ${appointments}
  where ${and(eq(appointments.counsellorId, arg('memberId')), isBooked, gt(appointments.startsAt, arg('now')))}`;
