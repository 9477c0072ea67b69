// A forum's threads.

import { router, useLocalSearchParams } from 'expo-router';
import type { ThreadSummary } from '@domain/contract/forums';
import { StoryCard } from '@/components/feed/StoryCard';
import { HiddenPill } from '@/components/forums/HiddenPill';
import { Button, Inline, PagedList, Pill, Screen, Text } from '@/components/ui';
import { useForum, useForumThreads } from '@/hooks/useForums';

const threadCard = (thread: ThreadSummary) => (
  <StoryCard
    {...thread}
    at={thread.lastPostAt}
    onPress={() => router.navigate(`/threads/${thread.id}`)}
    labels={
      (thread.locked || thread.hidden) && (
        <Inline wrap>
          {thread.locked && <Pill label="Locked" icon="lock-closed-outline" />}
          {thread.hidden && <HiddenPill />}
        </Inline>
      )
    }
  />
);

export default function ForumScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const forum = useForum(id).data;
  return (
    <Screen
      title={forum?.name ?? 'Forum'}
      footer={
        forum && (
          <Button
            label="New thread"
            icon="add"
            onPress={() => router.navigate(`/threads/new?forum=${id}`)}
          />
        )
      }
    >
      <PagedList
        read={useForumThreads(id)}
        header={forum?.description ? <Text color="secondary">{forum.description}</Text> : null}
        renderItem={threadCard}
        empty={{
          icon: 'chatbubbles-outline',
          title: 'No threads yet',
          message: 'Start the first conversation in this forum.',
        }}
      />
    </Screen>
  );
}
