// How the categories and states of requests, cases and expenses are named and drawn.

import type { CaseState } from '@domain/rules/cases';
import type { ExpenseCategory, ExpenseState } from '@domain/rules/expenses';
import type { QueueTopic, RequestCategory } from '@domain/rules/queues';
import type { RequestState } from '@domain/rules/requests';
import type { PillProps } from '@/components/ui';

type Look = Required<PillProps>;

export const requestLooks: Record<RequestCategory, Look> = {
  maintenance: { label: 'Maintenance', icon: 'hammer-outline', tone: 'warning' },
  it: { label: 'IT', icon: 'wifi', tone: 'info' },
  house: { label: 'House', icon: 'bed-outline', tone: 'brand' },
};

export const topicLooks: Record<QueueTopic, Look> = {
  ...requestLooks,
  cases: { label: 'Support cases', icon: 'chatbubbles-outline', tone: 'info' },
  expenses: { label: 'Expenses', icon: 'receipt-outline', tone: 'success' },
};

export const expenseLooks: Record<ExpenseCategory, Omit<Look, 'tone'>> = {
  travel: { label: 'Travel', icon: 'bus-outline' },
  supplies: { label: 'Supplies', icon: 'cart-outline' },
  event: { label: 'Event', icon: 'pizza-outline' },
  other: { label: 'Other', icon: 'receipt-outline' },
};

export const urgentPill: PillProps = { label: 'Urgent', tone: 'danger' };

export const requestPills: Record<RequestState, PillProps> = {
  submitted: { label: 'Submitted', tone: 'info' },
  in_progress: { label: 'In progress', tone: 'warning' },
  resolved: { label: 'Resolved', tone: 'success' },
  closed: { label: 'Closed', tone: 'neutral' },
};

export const casePills = (isMine: boolean): Record<CaseState, PillProps> => ({
  open: { label: 'Open', tone: 'info' },
  awaiting_member: { label: isMine ? 'Awaiting you' : 'Awaiting member', tone: 'warning' },
  resolved: { label: 'Resolved', tone: 'success' },
});

export const expensePills: Record<ExpenseState, PillProps> = {
  draft: { label: 'Draft', tone: 'neutral' },
  submitted: { label: 'Submitted', tone: 'info' },
  approved: { label: 'Approved', tone: 'brand' },
  rejected: { label: 'Rejected', tone: 'danger' },
  paid: { label: 'Paid', tone: 'success' },
};

export const choicesOf = <Value extends string>(looks: Record<Value, { label: string }>) =>
  (Object.keys(looks) as Value[]).map(value => ({ value, label: looks[value].label }));
