import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  pgEnum,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { appointmentStates, slotStates } from '@domain/rules/counselling';
import { instant, primaryId } from '@server/platform/database/columns';
import { memberId } from '../accounts/tables';

export const slotState = pgEnum('slot_state', slotStates);
export const appointmentState = pgEnum('appointment_state', appointmentStates);

/** A migration adds `slots_apart`: no two of a counsellor's slots overlap, unless one is closed. */
export const slots = pgTable(
  'slots',
  {
    id: primaryId(),
    counsellorId: memberId().notNull(),
    startsAt: instant().notNull(),
    endsAt: instant().notNull(),
    location: text().notNull(),
    state: slotState().notNull().default('open'),
  },
  table => [
    index('slots_open')
      .on(table.startsAt, table.id)
      .where(sql`${table.state} = 'open'`),
    check('slots_span', sql`${table.endsAt} > ${table.startsAt}`),
  ]
);

export const appointments = pgTable(
  'appointments',
  {
    id: primaryId(),
    slotId: uuid()
      .notNull()
      .references(() => slots.id),
    userId: memberId().notNull(),
    // Copied from the slot, where they never change, so that lists can page by an index.
    counsellorId: memberId().notNull(),
    startsAt: instant().notNull(),
    endsAt: instant().notNull(),
    note: text(),
    state: appointmentState().notNull().default('booked'),
    reminded: boolean().notNull().default(false),
  },
  table => [
    uniqueIndex('appointments_slot')
      .on(table.slotId)
      .where(sql`${table.state} <> 'cancelled'`),
    index('appointments_member').on(table.userId, table.startsAt, table.id),
    index('appointments_counsellor').on(table.counsellorId, table.startsAt, table.id),
    index('appointments_booked')
      .on(table.counsellorId, table.startsAt, table.id)
      .where(sql`${table.state} = 'booked'`),
  ]
);
export type AppointmentRow = typeof appointments.$inferSelect;
