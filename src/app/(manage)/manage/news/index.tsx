// Published items and drafts.

import { router, useLocalSearchParams } from 'expo-router';
import type { NewsSummary } from '@domain/contract/news';
import { Button, Chips, PagedList, Row, Screen } from '@/components/ui';
import { useNewsList } from '@/hooks/useNews';
import { recency } from '@/lib/dates';

const statuses = [
  { value: 'published', label: 'Published' },
  { value: 'draft', label: 'Drafts' },
] as const;

const newsRow = (item: NewsSummary) => (
  <Row
    icon={item.isAnnouncement ? 'megaphone-outline' : 'newspaper-outline'}
    tone={item.isSafety ? 'danger' : item.isAnnouncement ? 'warning' : 'info'}
    title={item.title}
    caption={`${item.author.name} · ${recency(item.updatedAt)}`}
    pill={item.pinned && { label: 'Pinned', tone: 'warning' }}
    onPress={() => router.navigate(`/manage/news/${item.id}`)}
  />
);

export default function NewsListScreen() {
  const status = useLocalSearchParams().status === 'draft' ? 'draft' : 'published';
  return (
    <Screen
      title="News and announcements"
      footer={
        <Button
          label="Write an item"
          icon="add"
          onPress={() => router.navigate('/manage/news/new')}
        />
      }
    >
      <PagedList
        grouped
        read={useNewsList(status)}
        header={
          <Chips
            label="Show"
            choices={statuses}
            value={status}
            onChange={chosen => router.setParams({ status: chosen })}
          />
        }
        renderItem={newsRow}
        empty={{
          icon: 'megaphone-outline',
          title: status === 'draft' ? 'No drafts' : 'Nothing published',
          message: 'Write an item, then publish it or keep it as a draft.',
        }}
      />
    </Screen>
  );
}
