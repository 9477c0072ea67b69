import type { Me } from '@domain/contract/accounts';
import type { Expense, ExpenseInput } from '@domain/contract/expenses';
import { fileUrl } from '@domain/rules/addresses';
import {
  expenseAbilities,
  expenseActions,
  expenseSideOf,
  type ExpenseState,
} from '@domain/rules/expenses';
import { newId, now, pageOf, personOf, removeById, type MemoryHandlers } from './handlers';
import { mentions, ownedBy, sidedCollection } from './queues';

const undecided = {
  currency: 'AUD',
  state: 'draft',
  reviewerId: null,
  reviewer: null,
  reviewNote: null,
  paymentReference: null,
  submittedAt: null,
  paidAt: null,
} as const;

export function expensesInMemory() {
  const { items, find, queueFor } = sidedCollection<Omit<Expense, 'can'>>(expenseSideOf);

  function update(member: Me, id: string, change: Partial<Expense> = {}) {
    const { item, side } = find(member, id);
    Object.assign(item, change);
    return { ...item, can: expenseAbilities(side, item.state) };
  }

  function saveDraft(member: Me, { receiptId = null, ...input }: ExpenseInput, id: string) {
    const draft = {
      ...input,
      ...undecided,
      id,
      userId: member.id,
      member: personOf(member),
      receiptId,
      receiptUrl: receiptId && fileUrl(receiptId),
      receiptMediaType: receiptId && 'image/jpeg',
    };
    if (!items.some(item => item.id === id)) items.push(draft);
    return update(member, id, draft);
  }

  const decide = (member: Me, action: 'approve' | 'reject' | 'pay', id: string, note = '') =>
    update(member, id, {
      state: expenseActions[action].done,
      ...(action === 'pay'
        ? { paidAt: now(), paymentReference: note }
        : { reviewerId: member.id, reviewer: personOf(member), reviewNote: note }),
    });

  function totalsOf(member: Me) {
    const totalIn = (state: ExpenseState) =>
      ownedBy(member, items)
        .filter(item => item.state === state)
        .reduce((sum, item) => sum + item.amountCents, 0);
    const [submittedCents, approvedCents] = [totalIn('submitted'), totalIn('approved')];
    return { submittedCents, approvedCents, totalPendingCents: submittedCents + approvedCents };
  }

  const handlers: MemoryHandlers = {
    'GET /expenses': ({ member, query }) => ({
      ...pageOf(ownedBy(member, items), query),
      ...totalsOf(member),
    }),
    'POST /expenses': ({ member, body }) => saveDraft(member, body, newId()),
    'PUT /expenses/:id': ({ member, params, body }) => saveDraft(member, body, params.id),
    'GET /expenses/:id': ({ member, params }) => update(member, params.id),
    'DELETE /expenses/:id': ({ params }) => removeById(items, params.id),
    'POST /expenses/:id/copy': ({ member, params }) =>
      saveDraft(member, find(member, params.id).item, newId()),
    'POST /expenses/:id/submit': ({ member, params }) =>
      update(member, params.id, { state: 'submitted', submittedAt: now() }),
    'POST /expenses/:id/approve': ({ member, params, body }) =>
      decide(member, 'approve', params.id, body.note),
    'POST /expenses/:id/reject': ({ member, params, body }) =>
      decide(member, 'reject', params.id, body.note),
    'POST /expenses/:id/pay': ({ member, params, body }) =>
      decide(member, 'pay', params.id, body.note),
    'POST /expenses/pay': ({ member, body }) =>
      body.ids.forEach(id => decide(member, 'pay', id, body.reference)),
    'GET /queues/expenses': ({ member, query }) => {
      const states = query.filter === 'pending' ? ['submitted', 'approved'] : [query.filter];
      const matching = queueFor(member).filter(item => mentions(item.description, query.q));
      return pageOf(
        matching.filter(item => query.filter === 'all' || states.includes(item.state)),
        query
      );
    },
  };
  return { handlers, totalsOf };
}
