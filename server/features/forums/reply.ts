// Adding a post to a thread.

import { and, eq, not, sql } from 'drizzle-orm';
import { maySee, threadAbilities } from '@domain/rules/forums';
import { arg, args, callerId, callTime, only, prepared } from '@server/platform/database/prepared';
import { anyIn, presented } from '@server/platform/database/presented';
import { conflict, found } from '@server/platform/http/refusal';
import type { Tx } from '@server/platform/scope';
import { users } from '../accounts/tables';
import { notify } from '../notifications/notify';
import { hintReaders } from './telling';
import { visible } from './policy';
import { posts, threadMutes, threads } from './tables';

const insertPost = prepared(db =>
  db
    .insert(posts)
    .values({ ...args('threadId', 'position', 'body'), authorId: callerId, createdAt: callTime })
    .returning({ id: posts.id })
);

const countReply = prepared(db =>
  db
    .update(threads)
    .set({
      replyCount: sql`${threads.replyCount} + 1`,
      lastPosition: sql`${threads.lastPosition} + 1`,
      lastPostAt: sql`greatest(${threads.lastPostAt}, ${callTime})`,
    })
    .where(and(eq(threads.id, arg('threadId')), visible(threads)))
    .returning()
);

const itsPosts = eq(posts.threadId, arg('threadId'));
const itsMutes = eq(threadMutes.threadId, arg('threadId'));

const selectFollowers = presented({ id: users.id, role: users.role }, select =>
  select
    .from(users)
    .where(
      and(
        eq(users.id, anyIn(posts.authorId, posts, itsPosts)),
        not(eq(users.id, anyIn(threadMutes.userId, threadMutes, itsMutes)))
      )
    )
);

export const addPost = async (tx: Tx, post: { threadId: string; position: number; body: string }) =>
  only(await insertPost(tx, post)).id;

export async function reply(tx: Tx, threadId: string, body: string) {
  const { member } = tx;
  // Counting first takes the thread's lock. A refusal rolls the count back.
  const thread = found(await countReply(tx, { threadId }), 'thread');
  if (!threadAbilities(member, thread).reply) {
    throw conflict('locked', 'This thread is locked, so it takes no more replies');
  }
  const postId = await addPost(tx, { threadId, position: thread.lastPosition, body });

  const followers = await selectFollowers(tx, { threadId });
  const readers = followers.filter(follower => maySee(follower, thread)).map(({ id }) => id);
  // Without the reply's words, since a push can't be taken back if the post is hidden.
  await notify(tx, readers, {
    category: 'forum_replies',
    title: `${member.name} replied`,
    body: thread.title,
    link: `/threads/${threadId}`,
    sourceId: postId,
  });
  hintReaders(tx, [thread], 'post:new', { threadId, postId, forumId: thread.forumId });
  return postId;
}
