import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  integer,
  pgEnum,
  pgTable,
  serial,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { eventKinds, eventStatuses, signupStates } from '@domain/rules/events';
import { instant, primaryId } from '@server/platform/database/columns';
import { memberId } from '../accounts/tables';
import { places } from '../places/tables';

export const eventKind = pgEnum('event_kind', eventKinds);
export const eventStatus = pgEnum('event_status', eventStatuses);
export const signupState = pgEnum('signup_state', signupStates);

export const events = pgTable(
  'events',
  {
    id: primaryId(),
    kind: eventKind().notNull(),
    title: text().notNull(),
    description: text().notNull().default(''),
    startsAt: instant().notNull(),
    endsAt: instant().notNull(),
    allDay: boolean().notNull().default(false),
    placeId: uuid().references(() => places.id, { onDelete: 'set null' }),
    needsSignup: boolean().notNull().default(true),
    capacity: integer(),
    // The counts follow the sign-ups, whose states change only under this row's lock.
    signedUpCount: integer().notNull().default(0),
    waitlistCount: integer().notNull().default(0),
    status: eventStatus().notNull().default('scheduled'),
    seriesId: uuid(),
    /** iCalendar's SEQUENCE. */
    revision: integer().notNull().default(0),
  },
  table => [
    index('events_order').on(table.startsAt, table.id, table.endsAt),
    index('events_length').on(sql`(${table.endsAt} - ${table.startsAt})`),
    index('events_series').on(table.seriesId),
    check('events_span', sql`${table.endsAt} > ${table.startsAt}`),
    check('events_capacity', sql`${table.capacity} >= 1`),
  ]
);
export type EventRow = typeof events.$inferSelect;

export const signups = pgTable(
  'signups',
  {
    id: primaryId(),
    eventId: uuid()
      .notNull()
      .references(() => events.id),
    userId: memberId().notNull(),
    state: signupState().notNull(),
    /** Drawn under the event's lock, so it orders a waitlist whatever the servers' clocks say. */
    turn: serial(),
    createdAt: instant().notNull(),
    attended: boolean().notNull().default(false),
    /** The start that the member was reminded of. A moved event reminds again. */
    remindedOf: instant(),
  },
  table => [
    uniqueIndex('signups_member').on(table.userId, table.eventId),
    index('signups_order').on(table.eventId, table.turn),
  ]
);

/** The secret opens nothing that a backup doesn't hold, so it is kept, and can be shown again. */
export const calendarLinks = pgTable('calendar_links', {
  userId: memberId().primaryKey(),
  secret: uuid().notNull().defaultRandom().unique('calendar_links_secret'),
});
