// A thread's posts, with the reply box.

import type { FlashListRef } from '@shopify/flash-list';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import type { Post } from '@domain/contract/forums';
import { PostCard } from '@/components/forums/PostCard';
import { PostOptions } from '@/components/forums/PostOptions';
import { ThreadHeading } from '@/components/forums/ThreadHeading';
import { PagedList, ReplyBox, Screen } from '@/components/ui';
import { useGoBack } from '@/hooks/useGoBack';
import { usePosts, useThread, useThreadActions } from '@/hooks/useThread';

export default function ThreadScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const thread = useThread(id).data;
  const posts = usePosts(id);
  const { change, reply } = useThreadActions(id);
  const goBack = useGoBack();
  const [optionsFor, setOptionsFor] = useState<Post>();

  const list = useRef<FlashListRef<Post>>(null);
  const [sentId, setSentId] = useState<string>();
  const sentIsListed = posts.data?.some(post => post.id === sentId);
  useEffect(() => {
    if (sentIsListed) list.current?.scrollToEnd();
  }, [sentIsListed, sentId]);

  async function send(body: string) {
    setSentId((await reply(body)).id);
    // The reply is on the last page.
    while (await posts.loadMore());
  }

  function leaveIfEmptied(deleted: Post) {
    if (posts.data?.every(post => post.deleted || post.id === deleted.id)) goBack();
  }

  return (
    <Screen
      title="Thread"
      actions={
        thread && [
          thread.can.lock && {
            label: thread.locked ? 'Unlock thread' : 'Lock thread',
            icon: thread.locked ? 'lock-closed' : 'lock-open-outline',
            onPress: () => change({ locked: !thread.locked }),
          },
          {
            label: thread.muted ? 'Unmute thread' : 'Mute thread',
            icon: thread.muted ? 'notifications-off' : 'notifications-outline',
            onPress: () => change({ muted: !thread.muted }),
          },
        ]
      }
      footer={
        thread && (
          <ReplyBox
            label="Write a reply"
            onSend={send}
            closedBecause={thread.can.reply ? undefined : 'Staff have locked this thread.'}
          />
        )
      }
    >
      <PagedList
        ref={list}
        read={posts}
        header={thread && <ThreadHeading thread={thread} />}
        renderItem={post => <PostCard post={post} onOptions={() => setOptionsFor(post)} />}
        empty={{ icon: 'chatbubble-outline', title: 'No posts', message: 'Be the first to reply.' }}
      />
      <PostOptions
        post={optionsFor}
        onClose={() => setOptionsFor(undefined)}
        onDeleted={leaveIfEmptied}
      />
    </Screen>
  );
}
