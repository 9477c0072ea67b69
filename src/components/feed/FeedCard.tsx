// A news item, announcement or thread in the feed.

import { router } from 'expo-router';
import type { FeedItem } from '@domain/contract/feed';
import { HiddenPill } from '@/components/forums/HiddenPill';
import { Icon, Inline, Pill, Text } from '@/components/ui';
import { NewsPill } from './NewsPill';
import { StoryCard } from './StoryCard';

export function FeedCard({ item }: { item: FeedItem }) {
  const isThread = item.type === 'thread';
  return (
    <StoryCard
      {...item}
      replyCount={isThread ? item.replyCount : undefined}
      onPress={() => router.navigate(isThread ? `/threads/${item.id}` : `/news/${item.id}`)}
      labels={
        <Inline spread>
          {item.forumName ? (
            <Pill label={item.forumName} tone="brand" icon="chatbubbles-outline" />
          ) : (
            <NewsPill isAnnouncement={item.type === 'announcement'} isSafety={item.isSafety} />
          )}
          {item.hidden && <HiddenPill />}
          {item.pinned && (
            <Inline gap="xs">
              <Icon name="pin" size={16} tone="warning" />
              <Text variant="caption" tone="warning">
                Pinned
              </Text>
            </Inline>
          )}
        </Inline>
      }
    />
  );
}
