import { and, eq, sql } from 'drizzle-orm';
import type { PageQuery } from '@domain/contract/fields';
import type { Thread } from '@domain/contract/forums';
import { threadAbilities } from '@domain/rules/forums';
import { descending, paged } from '@server/platform/database/paging';
import { arg, callerId } from '@server/platform/database/prepared';
import { presented } from '@server/platform/database/presented';
import { found } from '@server/platform/http/refusal';
import type { Call } from '@server/platform/scope';
import { personOf } from '../accounts/person';
import { loadForum } from './forum-queries';
import { visible } from './policy';
import { forums, threadMutes, threads } from './tables';

const summaryFields = {
  id: threads.id,
  forumId: threads.forumId,
  title: threads.title,
  excerpt: threads.excerpt,
  authorId: threads.authorId,
  author: personOf(threads.authorId),
  createdAt: threads.createdAt,
  lastPostAt: threads.lastPostAt,
  replyCount: threads.replyCount,
  locked: threads.locked,
  hidden: threads.hidden,
};

const threadFields = {
  ...summaryFields,
  forumName: forums.name,
  muted: sql<boolean>`exists (select from ${threadMutes}
    where ${threadMutes.threadId} = ${threads.id} and ${threadMutes.userId} = ${callerId})`,
};

const selectThread = presented(threadFields, select =>
  select
    .from(threads)
    .innerJoin(forums, eq(forums.id, threads.forumId))
    .where(and(eq(threads.id, arg('id')), visible(threads)))
);

const pageOfThreads = paged(
  summaryFields,
  descending({ at: threads.lastPostAt, id: threads.id }),
  (select, after) =>
    select.from(threads).where(and(eq(threads.forumId, arg('forumId')), visible(threads), after))
);

export async function loadThread(call: Call, id: string): Promise<Thread> {
  const thread = found(await selectThread(call, { id }), 'thread');
  return { ...thread, can: threadAbilities(call.member, thread) };
}

export async function listThreads(call: Call, forumId: string, query: PageQuery) {
  const page = await pageOfThreads(call, { forumId, ...query });
  // Tells an empty forum from a missing one.
  if (!page.items.length) await loadForum(call, forumId);
  return page;
}
