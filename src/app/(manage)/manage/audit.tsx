// What staff have changed, newest first.

import { useLocalSearchParams } from 'expo-router';
import { StyleSheet } from 'react-native';
import type { AuditEntry } from '@domain/contract/audit';
import { Avatar, Column, IconSquare, Inline, PagedList, Screen, Text } from '@/components/ui';
import { useAuditTrail } from '@/hooks/usePeople';
import { dayAndTime } from '@/lib/dates';
import { space } from '@/theme';

const entryRow = ({ summary, actor, at }: AuditEntry) => (
  <Inline gap="md" style={styles.entry}>
    {actor ? (
      <Avatar person={actor} />
    ) : (
      <IconSquare name="terminal-outline" tone="neutral" round />
    )}
    <Column fill gap="none">
      <Text variant="label">{summary}</Text>
      <Text variant="caption" color="muted">
        {actor?.name ?? 'Server command'} · {dayAndTime(at)}
      </Text>
    </Column>
  </Inline>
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

const styles = StyleSheet.create({
  entry: { paddingHorizontal: space.lg, paddingVertical: space.md },
});
