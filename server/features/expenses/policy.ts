import { eq } from 'drizzle-orm';
import { expenseActions, expenseSideOf, type ExpenseAction } from '@domain/rules/expenses';
import { dollars } from '@domain/rules/money';
import { arg, prepared } from '@server/platform/database/prepared';
import { conflict, forbidden } from '@server/platform/http/refusal';
import type { Tx } from '@server/platform/scope';
import { loadName } from '../accounts/person';
import { sidedBy } from '../queues/policy';
import { expenses } from './tables';

export const withSide = sidedBy(expenseSideOf, 'expense');

const lockExpense = prepared(db =>
  db
    .select()
    .from(expenses)
    .where(eq(expenses.id, arg('id')))
    .for('update')
);

/** Locks an expense that the caller may do this to. */
export async function holdFor(tx: Tx, action: ExpenseAction, id: string) {
  const expense = withSide(tx, await lockExpense(tx, { id }));
  const { by, from, done } = expenseActions[action];
  if (expense.side !== by) {
    throw forbidden(
      by === 'staff'
        ? 'Nobody reviews or pays their own claim'
        : `Only its member can ${action} a claim`
    );
  }
  if (expense.state === from) return expense;

  const rule = `Only ${from} claims can be ${done}.`;
  const actor = expense.changedById && (await loadName(tx, expense.changedById));
  const news = `has already ${expense.state} the claim for ${dollars(expense.amountCents)}.`;
  throw conflict('out_of_order', actor ? `${actor} ${news} ${rule}` : rule);
}
