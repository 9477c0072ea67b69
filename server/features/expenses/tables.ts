import { sql, type SQLWrapper } from 'drizzle-orm';
import { check, date, index, integer, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { expenseCategories, expenseStates } from '@domain/rules/expenses';
import { instant, primaryId } from '@server/platform/database/columns';
import { memberId } from '../accounts/tables';
import { files } from '../files/tables';
import { searchKeysFor } from '../queues/search';

export const expenseCategory = pgEnum('expense_category', expenseCategories);
export const expenseState = pgEnum('expense_state', expenseStates);

export const isPending = ({ state }: { state: SQLWrapper }) =>
  sql`${state} in ('submitted', 'approved')`;

export const expenses = pgTable(
  'expenses',
  {
    id: primaryId(),
    userId: memberId().notNull(),
    date: date().notNull(),
    amountCents: integer().notNull(),
    category: expenseCategory().notNull(),
    description: text().notNull(),
    receiptId: uuid().references(() => files.id),
    state: expenseState().notNull().default('draft'),
    reviewerId: memberId(),
    reviewNote: text(),
    paymentReference: text(),
    searchKeys: searchKeysFor(sql`description || ' ' || coalesce(payment_reference, '')`),
    /** Who put it in its present state, for someone who acts without having seen that. */
    changedById: memberId(),
    createdAt: instant().notNull(),
    submittedAt: instant(),
    paidAt: instant(),
  },
  table => [
    index('expenses_mine').on(table.userId, table.createdAt, table.id),
    index('expenses_by_state').on(table.state, table.submittedAt, table.id),
    index('expenses_submitted').on(table.submittedAt, table.id),
    index('expenses_pending_count').on(table.userId).where(isPending(table)),
    index('expenses_queue').on(table.submittedAt, table.id).where(isPending(table)),
    index('expenses_receipt').on(table.receiptId),
    index('expenses_search').using('gin', table.searchKeys).with({ gin_pending_list_limit: 64 }),
    check('expenses_amount', sql`${table.amountCents} > 0`),
    check('expenses_receipted', sql`${table.state} = 'draft' or ${table.receiptId} is not null`),
    check('expenses_dated', sql`(${table.state} = 'draft') = (${table.submittedAt} is null)`),
    check('expenses_paid', sql`(${table.state} = 'paid') = (${table.paidAt} is not null)`),
    check('expenses_reviewer', sql`${table.reviewerId} <> ${table.userId}`),
  ]
);
