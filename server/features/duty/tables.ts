import { sql } from 'drizzle-orm';
import { check, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant, primaryId } from '@server/platform/database/columns';
import { memberId } from '../accounts/tables';

export const shifts = pgTable(
  'shifts',
  {
    id: primaryId(),
    userId: memberId().notNull(),
    phone: text().notNull(),
    startsAt: instant().notNull(),
    endsAt: instant().notNull(),
    /** Shared by the weekly repeats of one shift. */
    seriesId: uuid(),
  },
  table => [
    index('shifts_by_end').on(table.endsAt),
    check('shifts_span', sql`${table.endsAt} > ${table.startsAt}`),
  ]
);

export const emergencyContacts = pgTable('emergency_contacts', {
  id: primaryId(),
  name: text().notNull(),
  phone: text().notNull(),
  note: text().notNull().default(''),
  position: integer().generatedAlwaysAsIdentity(),
});
