import { sql } from 'drizzle-orm';
import {
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { rollCallAnswers } from '@domain/rules/roll-calls';
import { instant, primaryId } from '@server/platform/database/columns';
import { memberId } from '../accounts/tables';

export const rollCalls = pgTable(
  'roll_calls',
  {
    id: primaryId(),
    message: text().notNull(),
    startedById: memberId().notNull(),
    startedAt: instant().notNull(),
    remindedAt: instant(),
    endedAt: instant(),
  },
  table => [
    uniqueIndex('roll_calls_one_running')
      .on(sql`(true)`)
      .where(sql`${table.endedAt} is null`),
  ]
);

export const rollCallAnswer = pgEnum('roll_call_answer', rollCallAnswers);

/** Who lived in when the roll call started. Counts are always taken from these rows. */
export const rollCallEntries = pgTable(
  'roll_call_entries',
  {
    rollCallId: uuid()
      .notNull()
      .references(() => rollCalls.id),
    userId: memberId().notNull(),
    room: text(),
    /** The order of rooms, in which E9 comes before E10. */
    position: integer().notNull(),
    answer: rollCallAnswer(),
    note: text().notNull().default(''),
    answeredAt: instant(),
    /** The staff member who answered for them. */
    markedById: memberId(),
    /** Those who need help, then the unanswered, then the rest, each by room. */
    boardPosition: integer()
      .notNull()
      .generatedAlwaysAs(
        sql`"position" + case when answer = 'need_help' then 0 when answer is null then 1000000 else 2000000 end`
      ),
  },
  table => [
    primaryKey({ columns: [table.rollCallId, table.userId] }),
    index('roll_call_entries_board').on(table.rollCallId, table.boardPosition),
  ]
);
