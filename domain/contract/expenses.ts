// Expense claims.

import { z } from 'zod';
import {
  expenseActions,
  expenseCategories,
  expenseStates,
  type ExpenseAction,
} from '../rules/expenses';
import { limits } from '../rules/limits';
import { amountTooLarge, amountTooSmall, MOST_CLAIM_CENTS } from '../rules/money';
import { day, id, instant, optionalText, page, pageQuery, person, text } from './fields';
import { queueQuery } from './queues';
import type { RouteTable } from './route';

const MOST_PAID_AT_ONCE = 500;

const category = z.enum(expenseCategories, 'Choose a category');

const expenseSummary = z.object({
  id,
  userId: id,
  member: person,
  date: day,
  amountCents: z.int(),
  currency: z.literal('AUD'),
  category,
  description: z.string(),
  receiptId: id.nullable(),
  receiptUrl: z.string().nullable(),
  state: z.enum(expenseStates),
  reviewerId: id.nullable(),
  reviewNote: z.string().nullable(),
  paymentReference: z.string().nullable(),
  submittedAt: instant.nullable(),
  paidAt: instant.nullable(),
});
export type ExpenseSummary = z.infer<typeof expenseSummary>;

const expense = expenseSummary.extend({
  receiptMediaType: z.string().nullable(),
  reviewer: person.nullable(),
  can: z.record(z.enum(Object.keys(expenseActions) as ExpenseAction[]), z.boolean()),
});
export type Expense = z.infer<typeof expense>;

const expenseInput = z.object({
  date: day,
  amountCents: z
    .int('Give the amount in whole cents')
    .min(1, amountTooSmall)
    .max(MOST_CLAIM_CENTS, amountTooLarge),
  category,
  description: text(limits.note, 'Say what it was for'),
  receiptId: id.nullish(),
});
export type ExpenseInput = z.infer<typeof expenseInput>;

const noted = z.object({ note: optionalText(limits.note).optional() });

const payment = z.object({
  ids: z
    .array(id)
    .min(1, 'Choose at least one claim')
    .max(MOST_PAID_AT_ONCE, `Pay at most ${MOST_PAID_AT_ONCE} claims at once`),
  reference: text(limits.name, "Enter the payment's reference"),
});
export type Payment = z.infer<typeof payment>;

const filters = ['pending', 'submitted', 'approved', 'paid', 'rejected', 'all'] as const;
export type ExpenseFilter = (typeof filters)[number];

export const expenseRoutes = {
  'GET /expenses': {
    summary: 'My expenses, newest first',
    access: 'member',
    query: pageQuery,
    response: page(expenseSummary).extend({
      totalPendingCents: z.int(),
      submittedCents: z.int(),
      approvedCents: z.int(),
    }),
  },
  'POST /expenses': {
    summary: 'Creates a draft',
    access: 'member',
    body: expenseInput,
    response: expense,
    status: 201,
  },
  'GET /expenses/:id': { summary: 'One expense', access: 'member', response: expense },
  'PUT /expenses/:id': {
    summary: 'Creates or replaces my draft, under the id that it has on my device',
    access: 'member',
    body: expenseInput,
    response: expense,
  },
  'PATCH /expenses/:id': {
    summary: 'Edits my draft',
    access: 'member',
    body: expenseInput.partial(),
    response: expense,
  },
  'DELETE /expenses/:id': { summary: 'Deletes my draft', access: 'member' },
  'POST /expenses/:id/submit': {
    summary: 'Submits my draft, which must have a receipt',
    access: 'member',
    response: expense,
  },
  'POST /expenses/:id/copy': {
    summary: 'Copies my rejected claim into a new draft',
    access: 'member',
    response: expense,
    status: 201,
  },
  'POST /expenses/:id/approve': {
    summary: "Approves someone else's claim",
    access: 'staff',
    body: noted,
    response: expense,
  },
  'POST /expenses/:id/reject': {
    summary: "Rejects someone else's claim",
    access: 'staff',
    body: z.object({ note: text(limits.note, 'Say why it is rejected') }),
    response: expense,
  },
  'POST /expenses/:id/pay': {
    summary: "Marks an approved claim paid. The note is the payment's reference.",
    access: 'staff',
    body: noted,
    response: expense,
  },
  'POST /expenses/pay': {
    summary: 'Marks many approved claims paid: all of them, or none',
    access: 'staff',
    body: payment,
  },
  'GET /queues/expenses': {
    summary: "Others' claims: longest waiting first, or the latest first once settled",
    access: 'staff',
    query: queueQuery(filters),
    response: page(expenseSummary),
  },
  'GET /queues/expenses/export': {
    summary: 'Every claim that matches, my own included, as a CSV for finance',
    access: 'staff',
    query: queueQuery(filters).pick({ filter: true, q: true }),
    produces: 'text/csv',
  },
} satisfies RouteTable;
