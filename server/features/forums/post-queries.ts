import { and, eq, sql } from 'drizzle-orm';
import type { PageQuery } from '@domain/contract/fields';
import type { Post } from '@domain/contract/forums';
import { postAbilities } from '@domain/rules/forums';
import { ascending, mapPage, paged } from '@server/platform/database/paging';
import { arg } from '@server/platform/database/prepared';
import { presented, type Presented, type Select } from '@server/platform/database/presented';
import { found } from '@server/platform/http/refusal';
import type { Call } from '@server/platform/scope';
import { personOf } from '../accounts/person';
import { visible } from './policy';
import { posts, threads } from './tables';
import { loadThread } from './thread-queries';

const postFields = {
  id: posts.id,
  threadId: posts.threadId,
  authorId: posts.authorId,
  author: personOf(posts.authorId),
  body: posts.body,
  createdAt: posts.createdAt,
  editedAt: posts.editedAt,
  isOpening: sql<boolean>`${posts.position} = 0`,
  hidden: posts.hidden,
  deleted: posts.deleted,
};

const visiblePosts = (select: Select) =>
  select
    .from(posts)
    .innerJoin(threads, and(eq(threads.id, posts.threadId), visible(threads), visible(posts)));

const selectPost = presented(postFields, select =>
  visiblePosts(select).where(eq(posts.id, arg('id')))
);

const pageOfPosts = paged(postFields, ascending({ rank: posts.position }), (select, after) =>
  visiblePosts(select).where(and(eq(posts.threadId, arg('threadId')), after))
);

const present = ({ member }: Call, post: Presented<typeof postFields>): Post => ({
  can: postAbilities(member, post),
  ...post,
});

export const loadPost = async (call: Call, id: string) =>
  present(call, found(await selectPost(call, { id }), 'post'));

export async function listPosts(call: Call, threadId: string, query: PageQuery) {
  const page = await pageOfPosts(call, { threadId, ...query });
  // Tells the end of a thread from a missing or hidden one.
  if (!page.items.length) await loadThread(call, threadId);
  return mapPage(page, post => present(call, post));
}
