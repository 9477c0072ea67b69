// Staff's next step with a claim: approve or reject it, or mark it paid.

import type { Expense } from '@domain/contract/expenses';
import { expenseActions } from '@domain/rules/expenses';
import { TextField } from '@/components/form';
import { Button, Buttons, Card } from '@/components/ui';
import { useEntryForm } from '@/hooks/useEntryForm';
import { useClaimActions } from '@/hooks/useExpenses';
import { ask, toast } from '@/store/feedback.store';

const askToReject = () =>
  ask({
    title: 'Reject this claim?',
    message: 'This is final. The member sees your note, and can copy the claim to a new draft.',
    accept: 'Reject claim',
    destructive: true,
  });

export function ClaimReview({ claim: { id, can } }: { claim: Expense }) {
  const { decide } = useClaimActions(id);
  const { control, reset, submitWith } = useEntryForm({ note: '', reference: '' });

  const choose = (action: Parameters<typeof decide>[0]) =>
    submitWith(async ({ note, reference }) => {
      // Without a note there is nothing to confirm: the refusal asks for one.
      if (action === 'reject' && note.trim() && !(await askToReject())) return false;
      await decide(action, action === 'pay' ? reference : note);
      reset();
      toast(`Claim ${expenseActions[action].done}`);
    });

  if (can.pay) {
    return (
      <Card key="pay">
        <TextField control={control} name="reference" label="Payment reference (optional)" />
        <Button label="Mark paid" onPress={choose('pay')} />
      </Card>
    );
  }
  return (
    can.approve && (
      <Card>
        <TextField
          control={control}
          name="note"
          label="Note for the member"
          hint="Needed if you reject the claim"
        />
        <Buttons>
          <Button variant="danger" label="Reject" onPress={choose('reject')} />
          <Button label="Approve" onPress={choose('approve')} />
        </Buttons>
      </Card>
    )
  );
}
