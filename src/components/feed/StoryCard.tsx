// The card that both the feed and a forum list things with.

import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Person } from '@domain/contract/fields';
import { counted } from '@domain/rules/text';
import { Avatar, Card, Column, Icon, Inline, Photo, Text } from '@/components/ui';
import { recency } from '@/lib/dates';
import { radius } from '@/theme';

interface Props {
  labels?: ReactNode;
  title: string;
  excerpt: string;
  author: Person;
  at: string;
  imageUrl?: string | null;
  replyCount?: number;
  onPress: () => void;
}

export function StoryCard({
  labels,
  title,
  excerpt,
  author,
  at,
  imageUrl,
  replyCount,
  onPress,
}: Props) {
  return (
    <Card onPress={onPress}>
      {labels}
      <Inline gap="md" style={styles.top}>
        <Column fill gap="xs">
          <Text variant="row" numberOfLines={3}>
            {title}
          </Text>
          {excerpt ? (
            <Text color="secondary" numberOfLines={2}>
              {excerpt}
            </Text>
          ) : null}
        </Column>
        {imageUrl && <Photo url={imageUrl} label="" style={styles.image} />}
      </Inline>
      <Inline>
        <Avatar person={author} size={28} />
        <Text variant="caption" color="muted" numberOfLines={2} style={styles.author}>
          {author.name} · {recency(at)}
        </Text>
        {replyCount !== undefined && (
          <Inline gap="xs" role="img" aria-label={counted(replyCount, 'reply', 'replies')}>
            <Icon name="chatbubble-outline" size={16} color="muted" />
            <Text variant="caption" color="muted">
              {replyCount}
            </Text>
          </Inline>
        )}
      </Inline>
    </Card>
  );
}

const styles = StyleSheet.create({
  top: { alignItems: 'flex-start' },
  image: { width: 72, height: 72, borderRadius: radius.control },
  author: { flex: 1 },
});
