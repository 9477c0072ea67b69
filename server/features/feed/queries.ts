// Merges a page of news with a page of threads, each read in the order of its own index.

import { and, desc, eq, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { FeedItem, FeedQuery } from '@domain/contract/feed';
import { id, instantInput } from '@domain/contract/fields';
import { fileUrl } from '@domain/rules/addresses';
import type { Db } from '@server/platform/database/connection';
import { highestId, keyset, pageLimit } from '@server/platform/database/paging';
import { arg, prepared, type RowOf } from '@server/platform/database/prepared';
import type { Call } from '@server/platform/scope';
import { presentPerson } from '../accounts/person';
import { users } from '../accounts/tables';
import { viewerArgs, visible } from '../forums/policy';
import { forums, threads } from '../forums/tables';
import { news } from '../news/tables';

const pinnedThenNewest = keyset(z.object({ pinned: z.boolean(), at: instantInput, id }), {
  pinned: true,
  at: 'infinity',
  id: highestId,
});

const newsPage = (db: Db) =>
  db
    .select({
      id: news.id,
      type: sql<
        FeedItem['type']
      >`case when ${news.isAnnouncement} then 'announcement' else 'news' end`.as('type'),
      title: news.title,
      excerpt: news.excerpt,
      authorId: news.authorId,
      at: sql`${news.publishedAt}`.mapWith(news.publishedAt).as('at'),
      pinned: news.pinned,
      isSafety: news.isSafety,
      imageId: sql<string | null>`${news.imageIds}[1]`.as('image_id'),
      replyCount: sql<number>`0`.as('reply_count'),
      hidden: sql<boolean>`false`.as('hidden'),
      forumId: sql<string | null>`null::uuid`.as('forum_id'),
    })
    .from(news)
    .where(
      sql`${arg('withNews')} and ${news.status} = 'published'
        and (${news.pinned}, ${news.publishedAt}, ${news.id}) < (${arg('pinned')}, ${arg('at')}, ${arg('id')})`
    )
    .orderBy(desc(news.pinned), desc(news.publishedAt), desc(news.id))
    .limit(pageLimit);

const threadPage = (db: Db) =>
  db
    .select({
      id: threads.id,
      type: sql<FeedItem['type']>`'thread'`,
      title: threads.title,
      excerpt: threads.excerpt,
      authorId: threads.authorId,
      at: threads.createdAt,
      pinned: sql<boolean>`false`,
      isSafety: sql<boolean>`false`,
      imageId: sql<string | null>`null::uuid`,
      replyCount: threads.replyCount,
      hidden: threads.hidden,
      forumId: sql<string | null>`${threads.forumId}`,
    })
    .from(threads)
    .where(
      and(
        arg('withThreads'),
        visible(threads),
        sql`(${threads.createdAt}, ${threads.id}) < (${arg('threadsBefore')}, ${arg('id')})`
      )
    )
    .orderBy(desc(threads.createdAt), desc(threads.id))
    .limit(pageLimit);

const selectPage = prepared(db => {
  const item = newsPage(db)
    .unionAll(threadPage(db))
    .orderBy(sql`pinned desc, at desc, id desc`)
    .limit(pageLimit)
    .as('item');
  return db
    .select({
      id: item.id,
      type: item.type,
      title: item.title,
      excerpt: item.excerpt,
      at: item.at,
      pinned: item.pinned,
      isSafety: item.isSafety,
      imageId: item.imageId,
      replyCount: item.replyCount,
      hidden: item.hidden,
      authorId: item.authorId,
      name: users.name,
      photoId: users.photoId,
      forumName: forums.name,
    })
    .from(item)
    .innerJoin(users, eq(users.id, item.authorId))
    .leftJoin(forums, eq(forums.id, item.forumId))
    .orderBy(desc(item.pinned), desc(item.at), desc(item.id));
});

const presentItem = (row: RowOf<typeof selectPage>): FeedItem => ({
  id: row.id,
  type: row.type,
  title: row.title,
  excerpt: row.excerpt,
  author: presentPerson({ id: row.authorId, name: row.name, photoId: row.photoId }),
  at: row.at.toISOString(),
  replyCount: row.replyCount,
  pinned: row.pinned,
  isSafety: row.isSafety,
  hidden: row.hidden,
  forumName: row.forumName,
  imageUrl: row.imageId && fileUrl(row.imageId),
});

export async function listFeed({ db, member }: Call, query: FeedQuery) {
  const after = pinnedThenNewest.args(query);
  const rows = await selectPage(db, {
    ...after,
    ...viewerArgs(member),
    withNews: query.filter !== 'forums',
    withThreads: query.filter !== 'news',
    // While the cursor is still among the pinned items, every thread is yet to come.
    threadsBefore: after.pinned ? 'infinity' : after.at,
  });
  return pinnedThenNewest.page(
    rows,
    query,
    row => ({ pinned: row.pinned, at: row.at, id: row.id }),
    presentItem
  );
}
