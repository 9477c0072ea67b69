// Expense claims.

import { expenseRoutes } from '@domain/contract/expenses';
import type { Feature } from '@server/platform/feature';
import { implement } from '@server/platform/http/handlers';
import type { Call, Tx } from '@server/platform/scope';
import { decideClaim, payClaims, submitClaim } from './claim-commands';
import { copyToDraft, deleteDraft, editDraft, saveDraft } from './draft-commands';
import { exportExpenses } from './export';
import {
  listExpenseQueue,
  listMyExpenses,
  loadExpense,
  mayReadExpense,
  pendingClaimCount,
} from './queries';

type Command = (tx: Tx) => Promise<string>;

const answer = async (
  call: Call & { write(command: Command): Promise<string> },
  command: Command
) => loadExpense(call, await call.write(command));

export const expensesFeature: Feature = {
  routes: implement(expenseRoutes, {
    'GET /expenses': call => listMyExpenses(call, call.query),
    'GET /expenses/:id': call => loadExpense(call, call.params.id),
    'POST /expenses': call => answer(call, tx => saveDraft(tx, call.body)),
    'PUT /expenses/:id': call => answer(call, tx => saveDraft(tx, call.body, call.params.id)),
    'PATCH /expenses/:id': call => answer(call, tx => editDraft(tx, call.params.id, call.body)),
    'DELETE /expenses/:id': call => call.write(tx => deleteDraft(tx, call.params.id)),
    'POST /expenses/:id/copy': call => answer(call, tx => copyToDraft(tx, call.params.id)),

    'POST /expenses/:id/submit': call => answer(call, tx => submitClaim(tx, call.params.id)),
    'POST /expenses/:id/approve': call =>
      answer(call, tx => decideClaim(tx, 'approve', call.params.id, call.body)),
    'POST /expenses/:id/reject': call =>
      answer(call, tx => decideClaim(tx, 'reject', call.params.id, call.body)),
    'POST /expenses/:id/pay': call =>
      answer(call, tx => decideClaim(tx, 'pay', call.params.id, call.body)),
    'POST /expenses/pay': call => call.write(tx => payClaims(tx, call.body)),

    'GET /queues/expenses': call => listExpenseQueue(call, call.query),
    'GET /queues/expenses/export': call => exportExpenses(call, call.query),
  }),
  fileReaders: { expense: mayReadExpense },
  manageCounts: { expenses: pendingClaimCount },
};
