// The feed.

import type { FlashListRef } from '@shopify/flash-list';
import { router, useScrollToTop } from 'expo-router';
import { useRef, useState } from 'react';
import type { FeedItem, FeedQuery } from '@domain/contract/feed';
import { FeedCard } from '@/components/feed/FeedCard';
import { ForumList } from '@/components/forums/ForumList';
import { TabScreen } from '@/components/navigation/TabScreen';
import { RoomSearchNote } from '@/components/profile/RoomSearchNote';
import { Chips, FloatingButton, PagedList, Section } from '@/components/ui';
import { useFeed } from '@/hooks/useFeed';
import { useMe } from '@/hooks/useMe';

const filters = [
  { value: 'all', label: 'All' },
  { value: 'news', label: 'News' },
  { value: 'forums', label: 'Forums' },
] as const;

export default function FeedScreen() {
  const [filter, setFilter] = useState<FeedQuery['filter']>('all');
  const list = useRef<FlashListRef<FeedItem>>(null);
  const feed = useFeed(filter);
  useScrollToTop(list);

  return (
    <TabScreen title="Feed" overline={useMe().college.name} onRefresh={feed.refetch}>
      <PagedList
        ref={list}
        read={feed}
        renderItem={item => <FeedCard item={item} />}
        header={
          <>
            <Chips label="Show" choices={filters} value={filter} onChange={setFilter} />
            {filter === 'all' && <RoomSearchNote />}
            {filter === 'forums' && <ForumList />}
            {filter === 'forums' && <Section title="Newest threads" />}
          </>
        }
        empty={{
          icon: 'newspaper-outline',
          title: 'Nothing posted yet',
          message: 'College news and new conversations will appear here.',
        }}
        underFloatingButton
      />
      <FloatingButton
        label="New thread"
        icon="create-outline"
        onPress={() => router.navigate('/threads/new')}
      />
    </TabScreen>
  );
}
