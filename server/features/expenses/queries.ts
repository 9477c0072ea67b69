import { and, desc, eq, getTableColumns, isNotNull, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Expense, ExpenseFilter, ExpenseSummary } from '@domain/contract/expenses';
import type { PageQuery, SearchQuery } from '@domain/contract/fields';
import { fileUrl } from '@domain/rules/addresses';
import { expenseAbilities, expenseSideOf } from '@domain/rules/expenses';
import type { Db } from '@server/platform/database/connection';
import { newestFirst, pageLimit } from '@server/platform/database/paging';
import { arg, only, prepared, type RowOf } from '@server/platform/database/prepared';
import type { Call } from '@server/platform/scope';
import { personColumns, presentPerson } from '../accounts/person';
import { users } from '../accounts/tables';
import { files } from '../files/tables';
import { sidedBy } from '../queues/policy';
import { createQueue, notMine, type View } from '../queues/queue';
import { expenses, isPending } from './tables';

export const withSide = sidedBy(expenseSideOf, 'expense');
const reviewers = alias(users, 'reviewers');

const { searchKeys, changedById, ...shown } = getTableColumns(expenses);
const summaryColumns = { ...shown, member: personColumns(users) };
const itsMember = eq(users.id, expenses.userId);
const by = 'submittedAt';

export const views: Record<ExpenseFilter, View<typeof by> & { where: SQL }> = {
  pending: { where: isPending(expenses), by },
  submitted: { where: sql`${expenses.state} = 'submitted'`, by },
  approved: { where: sql`${expenses.state} = 'approved'`, by },
  paid: { where: sql`${expenses.state} = 'paid'`, by, latestFirst: true },
  rejected: { where: sql`${expenses.state} = 'rejected'`, by, latestFirst: true },
  all: { where: isNotNull(expenses.submittedAt), by, latestFirst: true },
};

const summaries = (db: Db) =>
  db.select(summaryColumns).from(expenses).innerJoin(users, itsMember).limit(pageLimit);

export const details = (db: Db) =>
  db
    .select({
      ...summaryColumns,
      reviewer: personColumns(reviewers),
      receiptMediaType: files.mediaType,
    })
    .from(expenses)
    .innerJoin(users, itsMember)
    .leftJoin(reviewers, eq(reviewers.id, expenses.reviewerId))
    .leftJoin(files, eq(files.id, expenses.receiptId));

const selectExpense = prepared(db => details(db).where(eq(expenses.id, arg('id'))));

const selectMine = prepared(db =>
  summaries(db)
    .where(
      and(eq(expenses.userId, arg('memberId')), newestFirst.after(expenses.createdAt, expenses.id))
    )
    .orderBy(desc(expenses.createdAt), desc(expenses.id))
);

export const myTotalWhere = (where: SQL) =>
  sql`(select coalesce(sum(${expenses.amountCents}), 0) from ${expenses}
    where ${expenses.userId} = ${arg('memberId')} and ${where})`.mapWith(Number);

const selectTotals = prepared(db =>
  db
    .select({
      submittedCents: myTotalWhere(views.submitted.where),
      approvedCents: myTotalWhere(views.approved.where),
    })
    .from(sql`(select) as one_row`)
);

const presentSummary = ({ createdAt, ...row }: RowOf<typeof selectMine>): ExpenseSummary => ({
  ...row,
  member: presentPerson(row.member),
  currency: 'AUD',
  receiptUrl: row.receiptId && fileUrl(row.receiptId),
  submittedAt: row.submittedAt?.toISOString() ?? null,
  paidAt: row.paidAt?.toISOString() ?? null,
});

export const mayReadExpense = async ({ db, member }: Call, id: string) =>
  (await selectExpense(db, { id })).some(row => expenseSideOf(member, row));

export async function loadExpense(call: Call, id: string): Promise<Expense> {
  const { side, ...row } = withSide(call, await selectExpense(call.db, { id }));
  return {
    ...presentSummary(row),
    receiptMediaType: row.receiptMediaType,
    reviewer: row.reviewer && presentPerson(row.reviewer),
    can: expenseAbilities(side, row.state),
  };
}

export async function listMyExpenses({ db, member }: Call, query: PageQuery) {
  const values = { memberId: member.id, ...newestFirst.args(query) };
  const [rows, totals] = await Promise.all([
    selectMine(db, values),
    selectTotals(db, values).then(only),
  ]);
  return {
    ...newestFirst.page(rows, query, row => ({ at: row.createdAt, id: row.id }), presentSummary),
    ...totals,
    totalPendingCents: totals.submittedCents + totals.approvedCents,
  };
}

const queue = createQueue(expenses, views, (db, where, order) =>
  summaries(db)
    .where(where)
    .orderBy(...order)
);

export const listExpenseQueue = (call: Call, query: SearchQuery & { filter: ExpenseFilter }) =>
  queue(call, query, presentSummary);

export const pendingClaimCount = sql`select count(*) from ${expenses}
  where ${isPending(expenses)} and ${notMine(expenses)}`;
