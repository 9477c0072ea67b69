// The CSV for finance.

import { and } from 'drizzle-orm';
import type { ExpenseFilter } from '@domain/contract/expenses';
import { dayIn } from '@domain/rules/college-time';
import { csvAnswer } from '@server/platform/http/csv';
import type { Call } from '@server/platform/scope';
import { matchesSearch } from '../queues/search';
import { details, views } from './queries';
import { expenses } from './tables';

export async function exportExpenses(
  call: Call,
  { filter, q }: { filter: ExpenseFilter; q: string }
) {
  const claims = await details(call.db)
    .where(and(views[filter].where, q ? matchesSearch(expenses) : undefined))
    .orderBy(expenses.submittedAt, expenses.id)
    .execute({ q });
  const dayOf = (instant: Date | null) => instant && dayIn(call.college.timeZone, instant);
  return csvAnswer(call, `expenses-${filter}-${dayOf(call.now)}.csv`, claims, {
    Date: claim => claim.date,
    Member: claim => claim.member.name,
    Category: claim => claim.category,
    Description: claim => claim.description,
    'Amount (AUD)': claim => claim.amountCents / 100,
    Status: claim => claim.state,
    Submitted: claim => dayOf(claim.submittedAt),
    'Reviewed by': claim => claim.reviewer?.name,
    'Review note': claim => claim.reviewNote,
    Paid: claim => dayOf(claim.paidAt),
    'Payment reference': claim => claim.paymentReference,
    'Claim id': claim => claim.id,
  });
}
