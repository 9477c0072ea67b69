// One of the member's expenses: a draft opens in the form, and a claim can only be read.

import { router, useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';
import type { Expense } from '@domain/contract/expenses';
import { dollars } from '@domain/rules/money';
import { ClaimDetail } from '@/components/expenses/ClaimDetail';
import { ExpenseEditor } from '@/components/expenses/ExpenseEditor';
import { Button, Screen } from '@/components/ui';
import { useClaimActions, useExpense } from '@/hooks/useExpenses';
import { findDraft, type ExpenseDraft } from '@/store/drafts.store';

function draftOf(record: Expense): ExpenseDraft {
  const { id, date, category, description, receiptId: fileId, receiptMediaType } = record;
  const receipt = fileId && receiptMediaType ? { fileId, mediaType: receiptMediaType } : null;
  const amount = dollars(record.amountCents);
  return { id, values: { date, amount, category, description, receipt }, sent: true };
}

export default function ExpenseScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const onDevice = useMemo(() => findDraft(id), [id]);
  const record = useExpense(id, onDevice?.sent).data;
  const { copy } = useClaimActions(id);

  const draft = record ? record.can.edit && (onDevice ?? draftOf(record)) : onDevice;
  if (draft) return <ExpenseEditor key={id} draft={draft} />;

  const copyToDraft = async () => router.replace(`/expenses/${(await copy()).id}`);
  return (
    <Screen
      title="Expense claim"
      parent="/expenses"
      footer={record?.can.copy && <Button label="Copy to a new draft" onPress={copyToDraft} />}
    >
      <ClaimDetail id={id} />
    </Screen>
  );
}
