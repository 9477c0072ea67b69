// The queue of support cases.

import { CasePane } from '@/components/cases/CaseDetail';
import { CaseRow } from '@/components/cases/CaseRow';
import { QueueScreen, useQueueView } from '@/components/queues/QueueScreen';
import { useCaseQueue } from '@/hooks/useCases';

const filters = [
  { value: 'open', label: 'Open' },
  { value: 'awaiting_member', label: 'Awaiting member' },
  { value: 'resolved', label: 'Resolved' },
] as const;

export default function CaseQueueScreen() {
  const view = useQueueView(filters);
  return (
    <QueueScreen
      title="Cases"
      noun="case"
      icon="help-buoy-outline"
      view={view}
      read={useCaseQueue(view.query)}
      renderRow={(summary, row) => <CaseRow summary={summary} {...row} />}
      Detail={CasePane}
    />
  );
}
