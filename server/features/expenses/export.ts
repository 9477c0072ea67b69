// The CSV for finance.

import { and, sql, type Column } from 'drizzle-orm';
import type { ExpenseFilter } from '@domain/contract/expenses';
import { dayIn } from '@domain/rules/college-time';
import { arg } from '@server/platform/database/prepared';
import { presented } from '@server/platform/database/presented';
import { csvAnswer } from '@server/platform/http/csv';
import type { Call } from '@server/platform/scope';
import { nameOf } from '../accounts/person';
import { matchesSearch } from '../queues/search';
import { views } from './queries';
import { expenses } from './tables';

const dayOf = (instant: Column) =>
  sql<string | null>`(${instant} at time zone ${arg('zone')})::date`;

const claimFields = {
  id: expenses.id,
  date: expenses.date,
  member: nameOf(expenses.userId),
  category: expenses.category,
  description: expenses.description,
  amountCents: expenses.amountCents,
  state: expenses.state,
  submitted: dayOf(expenses.submittedAt),
  reviewer: nameOf(expenses.reviewerId),
  reviewNote: expenses.reviewNote,
  paid: dayOf(expenses.paidAt),
  paymentReference: expenses.paymentReference,
};

const inEachView = Object.entries(views).map(
  ([filter, { where }]) => sql`when ${filter} then ${where} `
);

const selectClaims = presented(claimFields, select =>
  select
    .from(expenses)
    .where(
      and(
        sql`case ${arg('filter')} ${sql.join(inEachView)} end`,
        sql`(${arg('q')} = '' or ${matchesSearch(expenses)})`
      )
    )
    .orderBy(expenses.submittedAt, expenses.id)
);

export async function exportExpenses(call: Call, query: { filter: ExpenseFilter; q: string }) {
  const zone = call.college.timeZone;
  const claims = await selectClaims(call, { zone, ...query });
  return csvAnswer(call, `expenses-${query.filter}-${dayIn(zone, call.now)}.csv`, claims, {
    Date: claim => claim.date,
    Member: claim => claim.member,
    Category: claim => claim.category,
    Description: claim => claim.description,
    'Amount (AUD)': claim => claim.amountCents / 100,
    Status: claim => claim.state,
    Submitted: claim => claim.submitted,
    'Reviewed by': claim => claim.reviewer,
    'Review note': claim => claim.reviewNote,
    Paid: claim => claim.paid,
    'Payment reference': claim => claim.paymentReference,
    'Claim id': claim => claim.id,
  });
}
