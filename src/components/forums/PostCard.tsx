// One post of a thread.

import type { Post } from '@domain/contract/forums';
import { Byline, Card, IconButton, Inline, LinkedText, Text } from '@/components/ui';
import { recency } from '@/lib/dates';
import { HiddenPill } from './HiddenPill';

export function PostCard({ post, onOptions }: { post: Post; onOptions: () => void }) {
  const { author, deleted, editedAt } = post;
  return (
    <Card>
      <Inline spread>
        {deleted ? (
          <Text color="muted">This post was deleted</Text>
        ) : (
          <Byline
            person={author}
            caption={recency(post.createdAt) + (editedAt ? ' · edited' : '')}
          />
        )}
        {Object.values(post.can).includes(true) && (
          <IconButton
            label={`Options for the post by ${author.name}`}
            icon="ellipsis-horizontal"
            variant="quiet"
            onPress={onOptions}
          />
        )}
      </Inline>
      {post.hidden && (
        <Inline>
          <HiddenPill />
        </Inline>
      )}
      {!deleted && <LinkedText text={post.body} />}
    </Card>
  );
}
