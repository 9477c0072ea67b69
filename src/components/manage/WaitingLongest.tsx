// The heads of the three queues, merged: what is urgent, and then what is oldest.

import { router } from 'expo-router';
import { CaseRow } from '@/components/cases/CaseRow';
import { QueuedExpenseRow } from '@/components/expenses/ExpenseRow';
import { QueuedRequestRow } from '@/components/requests/RequestRow';
import { Group, Loaded, Row, Section } from '@/components/ui';
import { useCaseQueue } from '@/hooks/useCases';
import { useExpenseQueue } from '@/hooks/useExpenses';
import { useRequestQueue } from '@/hooks/useRequests';

const limit = 4;

const opener = (queue: string, id: string) => () => router.navigate(`/manage/${queue}/${id}`);

export function WaitingLongest() {
  const requests = useRequestQueue({ filter: 'open', limit });
  const cases = useCaseQueue({ filter: 'open', limit });
  const claims = useExpenseQueue({ filter: 'pending', limit });

  const waiting = [
    ...(requests.data ?? []).map(item => ({
      urgent: item.urgent,
      since: item.createdAt,
      row: <QueuedRequestRow key={item.id} request={item} onPress={opener('requests', item.id)} />,
    })),
    ...(cases.data ?? []).map(item => ({
      urgent: false,
      since: item.waitingSince,
      row: <CaseRow key={item.id} summary={item} onPress={opener('cases', item.id)} />,
    })),
    ...(claims.data ?? []).map(item => ({
      urgent: false,
      since: item.submittedAt ?? item.date,
      row: <QueuedExpenseRow key={item.id} claim={item} onPress={opener('expenses', item.id)} />,
    })),
  ].sort((a, b) => +b.urgent - +a.urgent || Date.parse(a.since) - Date.parse(b.since));

  const reads = [requests, cases, claims];
  const merged = {
    data: reads.every(read => read.data) ? waiting.slice(0, limit) : undefined,
    error: requests.error ?? cases.error ?? claims.error,
    refetch: () => Promise.all(reads.map(read => read.refetch())),
  };
  return (
    <Section title="Waiting longest">
      <Loaded read={merged} skeleton="rows">
        {items => (
          <Group>
            {items.map(({ row }) => row)}
            {!items.length && (
              <Row icon="checkmark-done" tone="success" title="Nothing is waiting" />
            )}
          </Group>
        )}
      </Loaded>
    </Section>
  );
}
