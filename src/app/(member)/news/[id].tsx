// A news item or announcement.

import { router, useLocalSearchParams } from 'expo-router';
import { NewsPill } from '@/components/feed/NewsPill';
import {
  Byline,
  Card,
  Inline,
  Loaded,
  Markdown,
  Pill,
  Screen,
  Scroll,
  Text,
  ZoomablePhoto,
} from '@/components/ui';
import { useNewsItem } from '@/hooks/useNews';
import { dayAndTime } from '@/lib/dates';

export default function NewsScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const news = useNewsItem(id);
  const edit = () => router.navigate(`/manage/news/${id}`);

  return (
    <Screen
      title={news.data?.isAnnouncement ? 'Announcement' : 'News'}
      actions={[news.data?.can.edit && { label: 'Edit', icon: 'create-outline', onPress: edit }]}
    >
      <Scroll onRefresh={news.refetch}>
        <Loaded read={news}>
          {item => (
            <>
              <Inline wrap>
                <NewsPill {...item} />
                {item.status === 'draft' && <Pill label="Draft" />}
              </Inline>
              <Text variant="title" heading={2}>
                {item.title}
              </Text>
              <Byline
                person={item.author}
                caption={dayAndTime(item.publishedAt ?? item.updatedAt)}
              />
              <Card>
                <Markdown source={item.body} />
              </Card>
              {item.imageUrls.map((url, index) => (
                <ZoomablePhoto key={url} url={url} label={`Image ${index + 1} for ${item.title}`} />
              ))}
            </>
          )}
        </Loaded>
      </Scroll>
    </Screen>
  );
}
