// Expense claims.

import { expenseRoutes } from '@domain/contract/expenses';
import type { Feature } from '@server/platform/feature';
import { implement } from '@server/platform/http/handlers';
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

export const expensesFeature: Feature = {
  routes: implement(expenseRoutes, {
    'GET /expenses': call => listMyExpenses(call, call.query),
    'GET /expenses/:id': call => loadExpense(call, call.params.id),
    'POST /expenses': async call =>
      loadExpense(call, await call.write(tx => saveDraft(tx, call.body))),
    'PUT /expenses/:id': async call =>
      loadExpense(call, await call.write(tx => saveDraft(tx, call.body, call.params.id))),
    'PATCH /expenses/:id': async call =>
      loadExpense(call, await call.write(tx => editDraft(tx, call.params.id, call.body))),
    'DELETE /expenses/:id': call => call.write(tx => deleteDraft(tx, call.params.id)),
    'POST /expenses/:id/copy': async call =>
      loadExpense(call, await call.write(tx => copyToDraft(tx, call.params.id))),

    'POST /expenses/:id/submit': async call =>
      loadExpense(call, await call.write(tx => submitClaim(tx, call.params.id))),
    'POST /expenses/:id/approve': async call =>
      loadExpense(
        call,
        await call.write(tx => decideClaim(tx, 'approve', call.params.id, call.body))
      ),
    'POST /expenses/:id/reject': async call =>
      loadExpense(
        call,
        await call.write(tx => decideClaim(tx, 'reject', call.params.id, call.body))
      ),
    'POST /expenses/:id/pay': async call =>
      loadExpense(call, await call.write(tx => decideClaim(tx, 'pay', call.params.id, call.body))),
    'POST /expenses/pay': call => call.write(tx => payClaims(tx, call.body)),

    'GET /queues/expenses': call => listExpenseQueue(call, call.query),
    'GET /queues/expenses/export': call => exportExpenses(call, call.query),
  }),
  fileReaders: { expense: mayReadExpense },
  manageCounts: { expenses: pendingClaimCount },
};
