// A case in its member's list or in the staff queue.

import type { CaseSummary } from '@domain/contract/cases';
import type { QueueRowProps } from '@/components/queues/QueueScreen';
import { Row } from '@/components/ui';
import { useMe } from '@/hooks/useMe';
import { ageOf, recency } from '@/lib/dates';
import { casePills, topicLooks } from '@/lib/service-labels';
import { dotted } from '@/lib/words';

export function CaseRow({ summary, ...row }: { summary: CaseSummary } & QueueRowProps) {
  const { member, state, readerIds } = summary;
  const isMine = useMe().id === member.id;
  const pill = casePills(isMine)[state];
  const isWaiting = !isMine && state !== 'resolved';
  return (
    <Row
      {...row}
      icon={readerIds ? 'lock-closed-outline' : topicLooks.cases.icon}
      tone={pill.tone}
      title={summary.subject}
      caption={dotted(
        !isMine && member.name,
        isWaiting ? ageOf(summary.waitingSince) : recency(summary.updatedAt),
        readerIds && 'Limited'
      )}
      pill={pill}
    />
  );
}
