// The member's drafts and claims.

import { router } from 'expo-router';
import { MyExpenseRow } from '@/components/expenses/ExpenseRow';
import { PendingTotal } from '@/components/expenses/PendingTotal';
import { Button, PagedList, RetryNotice, Screen } from '@/components/ui';
import { useMyExpenses } from '@/hooks/useExpenses';

export default function MyExpensesScreen() {
  const read = useMyExpenses();
  const onlyDrafts = read.error && read.data && !read.firstPage && (
    <RetryNotice
      message="Your claims didn't load, so these are only your drafts."
      onRetry={read.refetch}
    />
  );
  return (
    <Screen
      title="Expenses"
      parent="/services"
      footer={
        <Button label="New expense" icon="add" onPress={() => router.navigate('/expenses/new')} />
      }
    >
      <PagedList
        grouped
        read={onlyDrafts ? { ...read, error: null } : read}
        header={read.firstPage ? <PendingTotal totals={read.firstPage} /> : onlyDrafts}
        renderItem={expense => <MyExpenseRow expense={expense} />}
        empty={{
          icon: 'receipt-outline',
          title: 'No expenses',
          message: 'If you pay for something for the college, claim it back here.',
        }}
      />
    </Screen>
  );
}
