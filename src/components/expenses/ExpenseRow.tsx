// An expense in its member's list, and in the staff queue.

import { router } from 'expo-router';
import type { ExpenseSummary } from '@domain/contract/expenses';
import { dollars } from '@domain/rules/money';
import { excerptOf } from '@domain/rules/text';
import { Row, type RowProps } from '@/components/ui';
import type { ListedExpense } from '@/hooks/useExpenses';
import { ageOf, shortDay } from '@/lib/dates';
import { expenseLooks, expensePills } from '@/lib/service-labels';
import { dotted } from '@/lib/words';

const lookOf = ({ category, state, description }: ListedExpense, when: string | false) => ({
  icon: expenseLooks[category].icon,
  tone: expensePills[state].tone,
  caption: dotted(excerptOf(description, 60), when),
  pill: expensePills[state],
});

export function MyExpenseRow({ expense }: { expense: ListedExpense }) {
  const { id, amountCents, date } = expense;
  // A browser's date input lets a draft hold a blank date, or a year of six digits.
  const isDay = date.length === 'YYYY-MM-DD'.length;
  return (
    <Row
      {...lookOf(expense, isDay && shortDay(date))}
      title={amountCents ? dollars(amountCents) : 'No amount yet'}
      onPress={() => router.navigate(`/expenses/${id}`)}
    />
  );
}

export function QueuedExpenseRow({ claim, ...row }: { claim: ExpenseSummary } & Partial<RowProps>) {
  const waitingSince = ['submitted', 'approved'].includes(claim.state) && claim.submittedAt;
  return (
    <Row
      {...lookOf(claim, waitingSince ? ageOf(waitingSince) : shortDay(claim.date))}
      title={dotted(dollars(claim.amountCents), claim.member.name)}
      {...row}
    />
  );
}
