import { and, eq, isNotNull, sql, type SQL } from 'drizzle-orm';
import type { Expense, ExpenseFilter } from '@domain/contract/expenses';
import type { PageQuery } from '@domain/contract/fields';
import { expenseAbilities, expenseSideOf } from '@domain/rules/expenses';
import { ascending, descending, paged } from '@server/platform/database/paging';
import { arg, callerId, only } from '@server/platform/database/prepared';
import { countOf, fromOneRow, lookUp, presented } from '@server/platform/database/presented';
import type { Call } from '@server/platform/scope';
import { personOf } from '../accounts/person';
import { files } from '../files/tables';
import { urlOfFile } from '../files/urls';
import { createQueue, notMine, type View } from '../queues/queue';
import { withSide } from './policy';
import { expenses, isPending } from './tables';

const summaryFields = {
  id: expenses.id,
  userId: expenses.userId,
  member: personOf(expenses.userId),
  date: expenses.date,
  amountCents: expenses.amountCents,
  currency: sql<'AUD'>`'AUD'`,
  category: expenses.category,
  description: expenses.description,
  receiptId: expenses.receiptId,
  receiptUrl: urlOfFile(expenses.receiptId),
  state: expenses.state,
  reviewerId: expenses.reviewerId,
  reviewNote: expenses.reviewNote,
  paymentReference: expenses.paymentReference,
  submittedAt: expenses.submittedAt,
  paidAt: expenses.paidAt,
};

const expenseFields = {
  ...summaryFields,
  reviewer: personOf(expenses.reviewerId),
  receiptMediaType: lookUp(files.mediaType, files, eq(files.id, expenses.receiptId)),
};

const viewOf = (where: SQL, direction = ascending) => ({
  where,
  order: direction({ at: expenses.submittedAt, id: expenses.id }),
});

export const views: Record<ExpenseFilter, View> = {
  pending: viewOf(isPending(expenses)),
  submitted: viewOf(sql`${expenses.state} = 'submitted'`),
  approved: viewOf(sql`${expenses.state} = 'approved'`),
  paid: viewOf(sql`${expenses.state} = 'paid'`, descending),
  rejected: viewOf(sql`${expenses.state} = 'rejected'`, descending),
  all: viewOf(isNotNull(expenses.submittedAt), descending),
};

const mine = eq(expenses.userId, callerId);

const selectExpense = presented(expenseFields, select =>
  select.from(expenses).where(eq(expenses.id, arg('id')))
);

const pageOfMine = paged(
  summaryFields,
  descending({ at: expenses.createdAt, id: expenses.id }),
  (select, after) => select.from(expenses).where(and(mine, after))
);

// The driver would give a bigint as text.
export const myTotalWhere = (where: View['where']) =>
  sql<number>`(select coalesce(sum(${expenses.amountCents}), 0)::float8 from ${expenses}
    where ${and(mine, where)})`;

const selectTotals = presented(
  {
    submittedCents: myTotalWhere(views.submitted.where),
    approvedCents: myTotalWhere(views.approved.where),
  },
  fromOneRow
);

export const mayReadExpense = async (call: Call, id: string) =>
  (await selectExpense(call, { id })).some(expense => expenseSideOf(call.member, expense));

export async function loadExpense(call: Call, id: string): Promise<Expense> {
  const { side, ...expense } = withSide(call, await selectExpense(call, { id }));
  return { ...expense, can: expenseAbilities(side, expense.state) };
}

export async function listMyExpenses(call: Call, query: PageQuery) {
  const [page, sums] = await Promise.all([pageOfMine(call, query), selectTotals(call)]);
  const totals = only(sums);
  return { ...page, ...totals, totalPendingCents: totals.submittedCents + totals.approvedCents };
}

export const listExpenseQueue = createQueue(summaryFields, expenses, views);

export const pendingClaimCount = countOf(expenses, and(isPending(expenses), notMine(expenses)));
