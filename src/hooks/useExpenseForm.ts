// The form of an expense draft, which stays on this device until it is submitted.

import { useState } from 'react';
import { expenseDateProblem, receiptNeeded } from '@domain/rules/expenses';
import { readAmount } from '@domain/rules/money';
import { today } from '@/lib/dates';
import { isGone, messageOf, Problem } from '@/lib/failure';
import { forgetDraft, keepDraft, keepReceipt, uploadReceipt } from '@/services/drafts.service';
import { pickDocument, pickPhotos, type PhotoSource } from '@/services/picker.service';
import type { LocalFile } from '@/services/upload.service';
import { findDraft, type ExpenseDraft, type ExpenseValues } from '@/store/drafts.store';
import { useEntryForm } from './useEntryForm';
import { expenseLists, expenseReads } from './useExpenses';
import { usePickerGuard } from './usePickerGuard';
import { useWrite } from './useWrite';

export type ReceiptSource = PhotoSource | 'pdf';

const pickFrom = async (source: ReceiptSource) =>
  source === 'pdf' ? pickDocument(['application/pdf']) : (await pickPhotos(source))[0];

/** Finds what it can before a receipt of up to 10 MB is sent. */
function readyToSend({ amount, receipt, ...fields }: ExpenseValues) {
  const { cents: amountCents, problem } = readAmount(amount);
  const dateProblem = expenseDateProblem(fields.date, today());
  if (amountCents && receipt && !dateProblem) return { ...fields, amountCents, receipt };
  throw new Problem('Check the marked fields', {
    ...(dateProblem && { date: dateProblem }),
    ...(problem && { amount: problem }),
    ...(!receipt && { receipt: receiptNeeded }),
  });
}

export function useExpenseForm(initial: ExpenseDraft, onDone: (message: string) => void) {
  const { id } = initial;
  const params = { id };
  const { control, getValues, setValue, setError, clearErrors, reset, submitWith } = useEntryForm(
    initial.values
  );
  const saveRecord = useWrite('PUT /expenses/:id', []);
  const submitRecord = useWrite('POST /expenses/:id/submit', expenseReads);
  const deleteRecord = useWrite('DELETE /expenses/:id', expenseLists);
  const [progress, setProgress] = useState<number>();

  const wasSent = () => (findDraft(id) ?? initial).sent;
  const store = (sent = wasSent()) => keepDraft({ id, values: getValues(), sent });
  const markSaved = () => reset(getValues(), { keepErrors: true });

  async function attach(file: LocalFile) {
    setValue('receipt', await keepReceipt(file));
    await store();
    markSaved();
  }
  const whilePicking = usePickerGuard(id, attach);

  async function pickReceipt(source: ReceiptSource) {
    const wasKept = findDraft(id);
    clearErrors('receipt');
    await store();
    const file = await whilePicking(() => pickFrom(source)).catch(error =>
      setError('receipt', { message: messageOf(error) })
    );
    if (file) await attach(file);
    else if (!wasKept) await forgetDraft(id);
  }

  const save = submitWith(async () => {
    await store();
    onDone('Draft saved on this device');
  });

  const submit = submitWith(async values => {
    const { receipt, ...fields } = readyToSend(values);
    await store();
    markSaved();
    const receiptId = await uploadReceipt(receipt, setProgress).finally(() =>
      setProgress(undefined)
    );
    await store(true);
    await saveRecord({ params, body: { ...fields, receiptId } });
    await submitRecord({ params });
    await forgetDraft(id);
    onDone('Expense submitted');
  });

  async function remove() {
    if (wasSent()) {
      await deleteRecord({ params }).catch(error => isGone(error) || Promise.reject(error));
    }
    reset();
    await forgetDraft(id);
    onDone('Draft deleted');
  }

  return { control, progress, pickReceipt, save, submit, remove };
}
