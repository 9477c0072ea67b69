// One notification. Opening its screen marks it as read.

import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import type { InboxItem } from '@domain/contract/notifications';
import { Column, Pill, Row, Text } from '@/components/ui';
import { recency } from '@/lib/dates';
import { categoryLabels } from '@/lib/notification-labels';

const safety = { icon: 'warning-outline', tone: 'danger' } as const;

export function InboxRow({ item }: { item: InboxItem }) {
  const { icon, tone } = item.isSafety ? safety : categoryLabels[item.category];
  return (
    <Row
      icon={icon}
      tone={tone}
      title={item.title}
      caption={item.body}
      onPress={() => router.navigate(item.link)}
      trailing={
        <Column gap="xs" style={styles.end}>
          <Text variant="caption" color="muted">
            {recency(item.createdAt)}
          </Text>
          {!item.readAt && <Pill label="New" tone="brand" />}
        </Column>
      }
    />
  );
}

const styles = StyleSheet.create({ end: { alignItems: 'flex-end' } });
