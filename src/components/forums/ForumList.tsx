// The college's forums.

import { router } from 'expo-router';
import { Group, Loaded, Row, Text } from '@/components/ui';
import { useForums } from '@/hooks/useForums';
import { recency } from '@/lib/dates';

export function ForumList() {
  return (
    <Loaded read={useForums()} skeleton="rows">
      {forums => (
        <Group>
          {forums.map(({ id, name, description, lastPostAt }) => (
            <Row
              key={id}
              icon="chatbubbles-outline"
              title={name}
              caption={description}
              trailing={
                lastPostAt && (
                  <Text variant="caption" color="muted">
                    {recency(lastPostAt)}
                  </Text>
                )
              }
              onPress={() => router.navigate(`/forums/${id}`)}
            />
          ))}
        </Group>
      )}
    </Loaded>
  );
}
