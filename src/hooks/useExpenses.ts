import { useEffect, useMemo } from 'react';
import type { ExpenseFilter, ExpenseSummary, Payment } from '@domain/contract/expenses';
import type { LiveEvent } from '@domain/contract/live';
import { readAmount } from '@domain/rules/money';
import { today } from '@/lib/dates';
import { forgetDraft } from '@/services/drafts.service';
import { findDraft, useDrafts, type ExpenseDraft } from '@/store/drafts.store';
import { exportFrom } from './useFiles';
import { tallies, type QueueQuery } from './useQueues';
import { usePages, useRead, type ReadKey } from './useRead';
import { useWrite } from './useWrite';

const refetchOn: LiveEvent[] = ['expenses:updated'];
export const expenseLists: ReadKey[] = ['GET /expenses', 'GET /queues/expenses', ...tallies];
export const expenseReads: ReadKey[] = [...expenseLists, 'GET /expenses/:id'];

/** A draft on the device may have no amount yet. */
export type ListedExpense = { amountCents?: number } & Pick<
  ExpenseSummary,
  'id' | 'date' | 'category' | 'description' | 'state'
>;

const listedDraft = ({ id, values }: ExpenseDraft): ListedExpense => ({
  ...values,
  id,
  amountCents: readAmount(values.amount).cents,
  state: 'draft',
});

/** This device's drafts, and then the server's records. */
export function useMyExpenses() {
  const read = usePages('GET /expenses', {}, { refetchOn, keepOffline: true });
  const records = read.data;
  const drafts = useDrafts(state => state.expenses);

  // A draft is left behind when the answer to its Submit was lost.
  useEffect(() => {
    for (const { id, state } of records ?? []) {
      if (state !== 'draft' && findDraft(id)) void forgetDraft(id);
    }
  }, [records]);

  const data = useMemo<ListedExpense[] | undefined>(() => {
    if (!drafts.length) return records;
    const others = records?.filter(({ id }) => !drafts.some(draft => draft.id === id));
    return [...drafts.map(listedDraft), ...(others ?? [])];
  }, [drafts, records]);
  return { ...read, data };
}

export const useExpense = (id: string, enabled = true) =>
  useRead('GET /expenses/:id', { params: { id } }, { refetchOn, enabled });

export const useExpenseQueue = (query: QueueQuery<ExpenseFilter>) =>
  usePages('GET /queues/expenses', { query }, { refetchOn, keepPrevious: true });

export const exportExpenses = (query: QueueQuery<ExpenseFilter>) =>
  exportFrom('GET /queues/expenses/export', { query }, `expenses-${query.filter}-${today()}.csv`);

export function useClaimActions(id: string) {
  const params = { id };
  const copy = useWrite('POST /expenses/:id/copy', expenseLists);
  const decisions = {
    approve: useWrite('POST /expenses/:id/approve', expenseReads),
    reject: useWrite('POST /expenses/:id/reject', expenseReads),
    pay: useWrite('POST /expenses/:id/pay', expenseReads),
  };
  return {
    copy: () => copy({ params }),
    decide: (action: keyof typeof decisions, note: string) =>
      decisions[action]({ params, body: { note } }),
  };
}

export function usePayClaims() {
  const pay = useWrite('POST /expenses/pay', expenseReads);
  return (body: Payment) => pay({ body });
}
