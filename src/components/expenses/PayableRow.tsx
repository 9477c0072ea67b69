// An approved claim, with a tick box that puts it in the next payment.

import type { ExpenseSummary } from '@domain/contract/expenses';
import { dollars } from '@domain/rules/money';
import type { QueueRowProps } from '@/components/queues/QueueScreen';
import { TickBox } from '@/components/ui';
import { QueuedExpenseRow } from './ExpenseRow';

interface Props extends QueueRowProps {
  claim: ExpenseSummary;
  ticked: boolean;
  onToggle: () => void;
}

export function PayableRow({ ticked, onToggle, ...row }: Props) {
  const { amountCents, member } = row.claim;
  return (
    <TickBox
      label={`Pay ${dollars(amountCents)} to ${member.name}`}
      ticked={ticked}
      onChange={onToggle}
      selected={row.selected}
    >
      <QueuedExpenseRow {...row} icon={undefined} pill={false} />
    </TickBox>
  );
}
