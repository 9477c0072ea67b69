// One claim from the queue.

import { useLocalSearchParams } from 'expo-router';
import { ClaimDetail } from '@/components/expenses/ClaimDetail';
import { Screen } from '@/components/ui';

export default function QueuedExpenseScreen() {
  return (
    <Screen title="Expense claim" parent="/manage/expenses">
      <ClaimDetail id={useLocalSearchParams<{ id: string }>().id} />
    </Screen>
  );
}
