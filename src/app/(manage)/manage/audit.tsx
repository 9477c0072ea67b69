// What staff have changed, newest first.

import { useLocalSearchParams } from 'expo-router';
import type { AuditEntry } from '@domain/contract/audit';
import { Avatar, IconSquare, PagedList, Row, Screen, Text } from '@/components/ui';
import { useAuditTrail } from '@/hooks/usePeople';
import { dayAndTime } from '@/lib/dates';

const entryRow = ({ summary, actor, at }: AuditEntry) => (
  <Row
    leading={
      actor ? (
        <Avatar person={actor} />
      ) : (
        <IconSquare name="terminal-outline" tone="neutral" round />
      )
    }
    title={summary}
    caption={`${actor?.name ?? 'Server command'} · ${dayAndTime(at)}`}
  />
);

export default function AuditScreen() {
  const { member } = useLocalSearchParams<{ member?: string }>();
  return (
    <Screen title={member ? "A member's history" : 'Audit trail'}>
      <PagedList
        grouped
        read={useAuditTrail(member)}
        header={
          <Text color="secondary">
            Counselling and cases with named readers are never recorded here.
          </Text>
        }
        renderItem={entryRow}
        empty={{
          icon: 'time-outline',
          title: 'Nothing recorded',
          message: 'Changes that staff make will be listed here.',
        }}
      />
    </Screen>
  );
}
