import { eq } from 'drizzle-orm';
import { dayIn } from '@domain/rules/college-time';
import { expenseActions, expenseDateProblem, type ExpenseAction } from '@domain/rules/expenses';
import { dollars } from '@domain/rules/money';
import { arg, prepared } from '@server/platform/database/prepared';
import { conflict, forbidden, invalid } from '@server/platform/http/refusal';
import type { Scope, Tx } from '@server/platform/scope';
import { selectUser } from '../accounts/queries';
import { withSide } from './queries';
import { expenses } from './tables';

const lockExpense = prepared(db =>
  db
    .select()
    .from(expenses)
    .where(eq(expenses.id, arg('id')))
    .for('update')
);

/** Locks an expense that the caller may do this to. */
export async function holdFor(tx: Tx, action: ExpenseAction, id: string) {
  const expense = withSide(tx, await lockExpense(tx.db, { id }));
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
  const [actor] = await selectUser(tx.db, { id: expense.changedById });
  const news = `has already ${expense.state} the claim for ${dollars(expense.amountCents)}.`;
  throw conflict('out_of_order', actor ? `${actor.name} ${news} ${rule}` : rule);
}

export function checkDate({ college, now }: Scope, date: string) {
  const problem = expenseDateProblem(date, dayIn(college.timeZone, now));
  if (problem) throw invalid('date', problem);
}
