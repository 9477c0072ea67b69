// The queue of expense claims. Under "To pay", many can be ticked and paid together.

import { useState } from 'react';
import type { ExpenseSummary } from '@domain/contract/expenses';
import { ClaimDetail } from '@/components/expenses/ClaimDetail';
import { QueuedExpenseRow } from '@/components/expenses/ExpenseRow';
import { PayableRow } from '@/components/expenses/PayableRow';
import { PaymentBar } from '@/components/expenses/PaymentBar';
import { QueueScreen, useQueueView, type QueueRowProps } from '@/components/queues/QueueScreen';
import { exportExpenses, useExpenseQueue } from '@/hooks/useExpenses';

const filters = [
  { value: 'submitted', label: 'To review' },
  { value: 'approved', label: 'To pay' },
  { value: 'paid', label: 'Paid' },
  { value: 'rejected', label: 'Rejected' },
  { value: 'all', label: 'All' },
] as const;

export default function ExpenseQueueScreen() {
  const view = useQueueView(filters);
  const read = useExpenseQueue(view.query);
  const [tickedIds, setTickedIds] = useState<string[]>([]);
  const isPaying = view.query.filter === 'approved';
  const payable = read.data?.filter(claim => claim.state === 'approved') ?? [];

  function renderRow(claim: ExpenseSummary, row: QueueRowProps) {
    if (!isPaying) return <QueuedExpenseRow claim={claim} {...row} />;
    const ticked = tickedIds.includes(claim.id);
    const toggle = () =>
      setTickedIds(ticked ? tickedIds.filter(id => id !== claim.id) : [...tickedIds, claim.id]);
    return <PayableRow claim={claim} ticked={ticked} onToggle={toggle} {...row} />;
  }

  return (
    <QueueScreen
      title="Expenses"
      noun="expense"
      icon="receipt-outline"
      view={view}
      read={read}
      renderRow={renderRow}
      Detail={ClaimDetail}
      actions={[
        {
          label: 'Export as CSV',
          icon: 'download-outline',
          onPress: () => exportExpenses(view.query),
        },
      ]}
      footer={
        isPaying && <PaymentBar payable={payable} tickedIds={tickedIds} onTick={setTickedIds} />
      }
    />
  );
}
