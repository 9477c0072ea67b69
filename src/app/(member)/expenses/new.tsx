// Starts an expense draft.

import { useState } from 'react';
import { ExpenseEditor } from '@/components/expenses/ExpenseEditor';
import { today } from '@/lib/dates';
import { randomUUID } from '@/lib/ids';
import type { ExpenseDraft } from '@/store/drafts.store';

const blankDraft = (): ExpenseDraft => ({
  id: randomUUID(),
  values: { date: today(), amount: '', category: 'supplies', description: '', receipt: null },
  sent: false,
});

export default function NewExpenseScreen() {
  const [draft] = useState(blankDraft);
  return <ExpenseEditor isNew draft={draft} />;
}
