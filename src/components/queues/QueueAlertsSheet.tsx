// Which kinds of new work notify this staff member.

import { queueTopics } from '@domain/rules/queues';
import { Group, Loaded, Sheet, SwitchRow, Text } from '@/components/ui';
import { useQueueAlerts } from '@/hooks/useQueues';
import { topicLooks } from '@/lib/service-labels';

export function QueueAlertsSheet({ onClose }: { onClose: () => void }) {
  const { read, change } = useQueueAlerts();
  return (
    <Sheet title="Notify me of new work" onClose={onClose}>
      <Text color="secondary">
        Choose what you look after. If nobody has chosen a kind of work, all staff hear of it.
      </Text>
      <Loaded read={read} skeleton="rows">
        {chosen => (
          <Group>
            {queueTopics.map(topic => {
              const { label, ...look } = topicLooks[topic];
              return (
                <SwitchRow
                  key={topic}
                  title={label}
                  {...look}
                  value={chosen[topic]}
                  onChange={on => change({ [topic]: on })}
                />
              );
            })}
          </Group>
        )}
      </Loaded>
    </Sheet>
  );
}
