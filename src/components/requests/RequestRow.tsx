// A request in its member's list, and in the staff queue.

import { router } from 'expo-router';
import type { RequestSummary } from '@domain/contract/requests';
import type { QueueRowProps } from '@/components/queues/QueueScreen';
import { Row } from '@/components/ui';
import { ageOf, recency } from '@/lib/dates';
import { requestLooks, requestPills, urgentPill } from '@/lib/service-labels';
import { dotted } from '@/lib/words';

export function MyRequestRow({ request }: { request: RequestSummary }) {
  const { icon, tone } = requestLooks[request.category];
  return (
    <Row
      {...{ icon, tone }}
      title={request.title}
      caption={dotted(request.location, recency(request.createdAt))}
      pill={requestPills[request.state]}
      onPress={() => router.navigate(`/requests/${request.id}`)}
    />
  );
}

export function QueuedRequestRow({ request, ...row }: { request: RequestSummary } & QueueRowProps) {
  const { location, createdAt, resolvedAt, assignee } = request;
  const { icon, tone } = requestLooks[request.category];
  const isUrgent = request.urgent && !resolvedAt;
  const when = resolvedAt ? recency(resolvedAt) : ageOf(createdAt);
  return (
    <Row
      {...row}
      icon={icon}
      tone={isUrgent ? 'danger' : tone}
      title={request.title}
      caption={dotted(location, when, assignee?.name)}
      pill={isUrgent ? urgentPill : requestPills[request.state]}
    />
  );
}
