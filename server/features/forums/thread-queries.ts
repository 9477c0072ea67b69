import { and, desc, eq, isNotNull } from 'drizzle-orm';
import type { PageQuery } from '@domain/contract/fields';
import type { Thread, ThreadSummary } from '@domain/contract/forums';
import { threadAbilities } from '@domain/rules/forums';
import { newestFirst, pageLimit } from '@server/platform/database/paging';
import { arg, prepared, type RowOf } from '@server/platform/database/prepared';
import { found } from '@server/platform/http/refusal';
import type { Call } from '@server/platform/scope';
import { personColumns, presentPerson } from '../accounts/person';
import { viewerArgs } from '../accounts/policy';
import { users } from '../accounts/tables';
import { loadForum } from './forum-queries';
import { visible } from './policy';
import { forums, threadMutes, threads } from './tables';

const summaryColumns = {
  id: threads.id,
  forumId: threads.forumId,
  title: threads.title,
  excerpt: threads.excerpt,
  createdAt: threads.createdAt,
  lastPostAt: threads.lastPostAt,
  replyCount: threads.replyCount,
  locked: threads.locked,
  hidden: threads.hidden,
  author: personColumns(users),
};

const selectThread = prepared(db =>
  db
    .select({
      ...summaryColumns,
      forumName: forums.name,
      muted: isNotNull(threadMutes.userId).mapWith(Boolean),
    })
    .from(threads)
    .innerJoin(users, eq(users.id, threads.authorId))
    .innerJoin(forums, eq(forums.id, threads.forumId))
    .leftJoin(
      threadMutes,
      and(eq(threadMutes.threadId, threads.id), eq(threadMutes.userId, arg('viewerId')))
    )
    .where(and(eq(threads.id, arg('id')), visible(threads)))
);

const selectPage = prepared(db =>
  db
    .select(summaryColumns)
    .from(threads)
    .innerJoin(users, eq(users.id, threads.authorId))
    .where(
      and(
        eq(threads.forumId, arg('forumId')),
        visible(threads),
        newestFirst.after(threads.lastPostAt, threads.id)
      )
    )
    .orderBy(desc(threads.lastPostAt), desc(threads.id))
    .limit(pageLimit)
);

const presentSummary = (row: RowOf<typeof selectPage>): ThreadSummary => ({
  ...row,
  authorId: row.author.id,
  author: presentPerson(row.author),
  createdAt: row.createdAt.toISOString(),
  lastPostAt: row.lastPostAt.toISOString(),
});

export async function loadThread({ db, member }: Call, id: string): Promise<Thread> {
  const rows = await selectThread(db, { id, ...viewerArgs(member) });
  const { forumName, muted, ...summary } = found(rows, 'thread');
  return { ...presentSummary(summary), forumName, muted, can: threadAbilities(member, summary) };
}

export async function listThreads(call: Call, forumId: string, query: PageQuery) {
  const rows = await selectPage(call.db, {
    forumId,
    ...viewerArgs(call.member),
    ...newestFirst.args(query),
  });
  // Tells an empty forum from a missing one.
  if (!rows.length) await loadForum(call, forumId);
  return newestFirst.page(rows, query, row => ({ at: row.lastPostAt, id: row.id }), presentSummary);
}
