// The queue of service requests.

import { QueueScreen, useQueueView } from '@/components/queues/QueueScreen';
import { RequestDetail } from '@/components/requests/RequestDetail';
import { QueuedRequestRow } from '@/components/requests/RequestRow';
import { useRequestQueue } from '@/hooks/useRequests';
import { choicesOf, requestLooks } from '@/lib/service-labels';

const filters = [
  { value: 'open', label: 'Open' },
  { value: 'mine', label: 'Mine' },
  ...choicesOf(requestLooks),
  { value: 'finished', label: 'Done' },
] as const;

export default function RequestQueueScreen() {
  const view = useQueueView(filters);
  return (
    <QueueScreen
      title="Requests"
      noun="request"
      icon="construct-outline"
      view={view}
      read={useRequestQueue(view.query)}
      renderRow={(request, row) => <QueuedRequestRow request={request} {...row} />}
      Detail={RequestDetail}
    />
  );
}
