// Writes an expense draft, and submits it.

import { router } from 'expo-router';
import { dollars, MOST_CLAIM_CENTS } from '@domain/rules/money';
import { DateTimeField, SelectField, TextField } from '@/components/form';
import { Button, Buttons, ProgressBar, Screen, Scroll } from '@/components/ui';
import { useExpenseForm } from '@/hooks/useExpenseForm';
import { askToDelete } from '@/lib/questions';
import { choicesOf, expenseLooks } from '@/lib/service-labels';
import type { ExpenseDraft } from '@/store/drafts.store';
import { toast } from '@/store/feedback.store';
import { ReceiptField } from './ReceiptField';

function backToList(message: string) {
  toast(message);
  router.dismissTo('/expenses');
}

export function ExpenseEditor({ draft, isNew }: { draft: ExpenseDraft; isNew?: boolean }) {
  const { control, progress, pickReceipt, save, submit, remove } = useExpenseForm(
    draft,
    backToList
  );
  const confirmDelete = async () => (await askToDelete('this draft')) && remove();
  return (
    <Screen
      title={isNew ? 'New expense' : 'Draft expense'}
      parent="/expenses"
      actions={[!isNew && { label: 'Delete draft', icon: 'trash-outline', onPress: confirmDelete }]}
      footer={
        <>
          {progress !== undefined && <ProgressBar label="Uploading the receipt" share={progress} />}
          <Buttons>
            <Button
              variant="secondary"
              label="Save draft"
              disabled={progress !== undefined}
              onPress={save}
            />
            <Button label="Submit" onPress={submit} />
          </Buttons>
        </>
      }
    >
      <Scroll>
        <DateTimeField control={control} name="date" label="Date" mode="date" />
        <TextField
          control={control}
          name="amount"
          label="Amount"
          placeholder="$0.00"
          hint={`In Australian dollars, up to ${dollars(MOST_CLAIM_CENTS)}`}
          inputMode="decimal"
        />
        <SelectField
          control={control}
          name="category"
          label="Category"
          choices={choicesOf(expenseLooks)}
        />
        <TextField control={control} name="description" label="Description" />
        <ReceiptField control={control} onPick={pickReceipt} />
      </Scroll>
    </Screen>
  );
}
