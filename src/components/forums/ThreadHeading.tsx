// A thread's forum, state and title.

import type { Thread } from '@domain/contract/forums';
import { Column, Inline, Pill, Text } from '@/components/ui';

export function ThreadHeading({ thread }: { thread: Thread }) {
  return (
    <Column gap="sm">
      <Inline wrap>
        <Pill label={thread.forumName} tone="brand" />
        {thread.locked && <Pill label="Locked" icon="lock-closed-outline" />}
        {thread.muted && <Pill label="Muted" icon="notifications-off-outline" />}
      </Inline>
      <Text variant="title" heading={2}>
        {thread.title}
      </Text>
    </Column>
  );
}
