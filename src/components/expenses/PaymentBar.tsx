// Marks the ticked claims paid, under one reference.

import { useState } from 'react';
import type { ExpenseSummary } from '@domain/contract/expenses';
import { dollars } from '@domain/rules/money';
import { counted } from '@domain/rules/text';
import { TextField } from '@/components/form';
import { Button, Buttons, Sheet, Text } from '@/components/ui';
import { useEntryForm } from '@/hooks/useEntryForm';
import { usePayClaims } from '@/hooks/useExpenses';
import { toast } from '@/store/feedback.store';

function PaymentSheet({ claims, onClose }: { claims: ExpenseSummary[]; onClose: () => void }) {
  const payClaims = usePayClaims();
  const { control, isDirty, submitWith } = useEntryForm({ reference: '' });
  const howMany = counted(claims.length, 'claim');
  const total = claims.reduce((sum, claim) => sum + claim.amountCents, 0);
  const pay = submitWith(async ({ reference }) => {
    await payClaims({ ids: claims.map(({ id }) => id), reference });
    toast(`${howMany} marked paid`);
    onClose();
  });
  return (
    <Sheet title={`${dollars(total)} in ${howMany}`} onClose={onClose} unsaved={isDirty}>
      <Text color="secondary">Each member is told, and sees the reference.</Text>
      <TextField control={control} name="reference" label="Payment reference" />
      <Button label="Confirm payment" onPress={pay} />
    </Sheet>
  );
}

interface Props {
  payable: ExpenseSummary[];
  tickedIds: string[];
  onTick: (ids: string[]) => void;
}

export function PaymentBar({ payable, tickedIds, onTick }: Props) {
  // Fixed when the sheet opens, so that a live update can't change what is being confirmed.
  const [paying, setPaying] = useState<ExpenseSummary[]>();
  const ticked = payable.filter(({ id }) => tickedIds.includes(id));
  const hasAll = ticked.length > 0 && ticked.length === payable.length;
  return (
    <>
      <Buttons>
        <Button
          variant="secondary"
          label={hasAll ? 'Untick all' : 'Tick all shown'}
          disabled={!payable.length}
          onPress={() => onTick(hasAll ? [] : payable.map(({ id }) => id))}
        />
        <Button
          label={`Mark ${ticked.length || 'ticked'} paid`}
          disabled={!ticked.length}
          onPress={() => setPaying(ticked)}
        />
      </Buttons>
      {paying && <PaymentSheet claims={paying} onClose={() => setPaying(undefined)} />}
    </>
  );
}
