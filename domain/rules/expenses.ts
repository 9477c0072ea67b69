// How an expense claim moves, and who may move it.

import { sideOf, type Side } from './queues';
import type { Viewer } from './roles';

export const expenseCategories = ['travel', 'supplies', 'event', 'other'] as const;
export type ExpenseCategory = (typeof expenseCategories)[number];

export const expenseStates = ['draft', 'submitted', 'approved', 'rejected', 'paid'] as const;
export type ExpenseState = (typeof expenseStates)[number];

export const expenseActions = {
  edit: { by: 'member', from: 'draft', done: 'edited' },
  delete: { by: 'member', from: 'draft', done: 'deleted' },
  submit: { by: 'member', from: 'draft', done: 'submitted' },
  copy: { by: 'member', from: 'rejected', done: 'copied' },
  approve: { by: 'staff', from: 'submitted', done: 'approved' },
  reject: { by: 'staff', from: 'submitted', done: 'rejected' },
  pay: { by: 'staff', from: 'approved', done: 'paid' },
} as const satisfies Record<string, { by: Side; from: ExpenseState; done: string }>;
export type ExpenseAction = keyof typeof expenseActions;

/** Drafts are private, from staff too. */
export function expenseSideOf(viewer: Viewer, expense: { userId: string; state: ExpenseState }) {
  const side = sideOf(viewer, expense);
  return side === 'staff' && expense.state === 'draft' ? null : side;
}

export const expenseAbilities = (side: Side, state: ExpenseState) =>
  Object.fromEntries(
    Object.entries(expenseActions).map(([name, { by, from }]) => [
      name,
      by === side && from === state,
    ])
  ) as Record<ExpenseAction, boolean>;

export const receiptNeeded = 'Add a receipt before you submit';

/** Both are days in the college's zone. */
export const expenseDateProblem = (date: string, today: string) =>
  date > today ? "The date can't be in the future" : undefined;
