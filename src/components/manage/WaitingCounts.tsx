// How much is waiting in each of the three main queues.

import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { Card, Inline, Text } from '@/components/ui';
import { useManageSections } from './sections';

export function WaitingCounts() {
  const queues = useManageSections().filter(section => section.headline);
  return (
    <Inline gap="md" wrap>
      {queues.map(({ href, label, count }) => (
        <Card key={href} onPress={() => router.navigate(href)} style={styles.card}>
          <Text variant="title">{count ?? '–'}</Text>
          <Text variant="caption" color="muted">
            {label}
          </Text>
        </Card>
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({ card: { flexBasis: 88, flexGrow: 1, gap: 0 } });
