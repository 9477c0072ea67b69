import { sql } from 'drizzle-orm';
import { boolean, check, index, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { caseStates } from '@domain/rules/cases';
import { instant } from '@server/platform/database/columns';
import { memberId } from '../accounts/tables';
import { searchKeysFor } from '../queues/search';
import { lineColumns, matterColumns } from '../queues/tables';

export const caseState = pgEnum('case_state', caseStates);

export const cases = pgTable(
  'cases',
  {
    ...matterColumns(),
    subject: text().notNull(),
    searchKeys: searchKeysFor(sql`subject`),
    state: caseState().notNull().default('open'),
    /** Null means all staff. */
    readerIds: uuid().array(),
    /** When it came into its present state. */
    waitingSince: instant().notNull(),
    /** When the member will have gone two days unanswered. Null once staff answer. */
    promptAt: instant(),
    /** Whether the member has been notified that `promptAt` has passed. */
    prompted: boolean().notNull().default(false),
  },
  table => [
    index('cases_mine').on(table.userId, table.updatedAt, table.id),
    index('cases_by_state').on(table.state, table.waitingSince, table.id),
    index('cases_queue')
      .on(table.waitingSince, table.id)
      .where(sql`${table.state} <> 'resolved'`),
    index('cases_search').using('gin', table.searchKeys).with({ gin_pending_list_limit: 64 }),
    check('cases_readers', sql`cardinality(${table.readerIds}) > 0`),
  ]
);

export const caseMessages = pgTable(
  'case_messages',
  {
    ...lineColumns(),
    caseId: uuid()
      .notNull()
      .references(() => cases.id),
    authorId: memberId().notNull(),
  },
  table => [index('case_messages_thread').on(table.caseId, table.position)]
);
