// The CSV for finance.

import { and, eq, getTableColumns } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { ExpenseFilter } from '@domain/contract/expenses';
import { dayIn } from '@domain/rules/college-time';
import { csvAnswer } from '@server/platform/http/csv';
import type { Call } from '@server/platform/scope';
import { users } from '../accounts/tables';
import { matchesSearch } from '../queues/search';
import { views } from './queries';
import { expenses } from './tables';

const reviewers = alias(users, 'reviewers');
const { searchKeys: _onlyForSearch, ...claimColumns } = getTableColumns(expenses);

export async function exportExpenses(
  call: Call,
  { filter, q }: { filter: ExpenseFilter; q: string }
) {
  const claims = await call.db
    .select({ ...claimColumns, member: users.name, reviewer: reviewers.name })
    .from(expenses)
    .innerJoin(users, eq(users.id, expenses.userId))
    .leftJoin(reviewers, eq(reviewers.id, expenses.reviewerId))
    .where(and(views[filter].where, q ? matchesSearch(expenses) : undefined))
    .orderBy(expenses.submittedAt, expenses.id)
    .execute({ q });
  const dayOf = (instant: Date | null) => instant && dayIn(call.college.timeZone, instant);
  return csvAnswer(call, `expenses-${filter}-${dayOf(call.now)}.csv`, claims, {
    Date: claim => claim.date,
    Member: claim => claim.member,
    Category: claim => claim.category,
    Description: claim => claim.description,
    'Amount (AUD)': claim => claim.amountCents / 100,
    Status: claim => claim.state,
    Submitted: claim => dayOf(claim.submittedAt),
    'Reviewed by': claim => claim.reviewer,
    'Review note': claim => claim.reviewNote,
    Paid: claim => dayOf(claim.paidAt),
    'Payment reference': claim => claim.paymentReference,
    'Claim id': claim => claim.id,
  });
}
