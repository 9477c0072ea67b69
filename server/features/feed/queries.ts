// Merges a page of news with a page of threads, each read in the order of its own index.

import { and, desc, eq, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { FeedItem, FeedQuery } from '@domain/contract/feed';
import { id, instantInput } from '@domain/contract/fields';
import { fileUrl } from '@domain/rules/addresses';
import type { Db } from '@server/platform/database/connection';
import { jsonOf } from '@server/platform/database/json';
import { highestId, keyset, pageLimit } from '@server/platform/database/paging';
import { arg, prepared, type RowOf } from '@server/platform/database/prepared';
import type { Call } from '@server/platform/scope';
import { presentPerson } from '../accounts/person';
import { viewerArgs } from '../accounts/policy';
import { users } from '../accounts/tables';
import { visible } from '../forums/policy';
import { forums, threads } from '../forums/tables';
import { news } from '../news/tables';

const pinnedThenNewest = keyset(z.object({ pinned: z.boolean(), at: instantInput, id }), {
  pinned: true,
  at: 'infinity',
  id: highestId,
});

/** In one column, because Drizzle maps a computed column far more slowly than a plain one. */
interface NewsParts {
  isAnnouncement: boolean;
  isSafety: boolean;
  imageId: string | null;
}

const newsPage = (db: Db) =>
  db
    .select({
      id: news.id,
      title: news.title,
      excerpt: news.excerpt,
      authorId: news.authorId,
      at: sql<Date>`${news.publishedAt}`,
      replyCount: sql<number>`0`,
      hidden: sql<boolean>`false`,
      forumId: sql<string>`null::uuid`,
      pinned: sql<boolean>`${news.pinned}`,
      news: sql<NewsParts | null>`${jsonOf({ isAnnouncement: news.isAnnouncement, isSafety: news.isSafety, imageId: sql`${news.imageIds}[1]` })}`,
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
      title: threads.title,
      excerpt: threads.excerpt,
      authorId: threads.authorId,
      at: threads.createdAt,
      replyCount: threads.replyCount,
      hidden: threads.hidden,
      forumId: threads.forumId,
      pinned: sql<boolean>`false`.as('pinned'),
      news: sql<NewsParts | null>`null::json`.as('news'),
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
  const item = threadPage(db)
    .unionAll(newsPage(db))
    .orderBy(sql`pinned desc, created_at desc, id desc`)
    .limit(pageLimit)
    .as('item');
  return db
    .select({
      id: item.id,
      title: item.title,
      excerpt: item.excerpt,
      at: item.at,
      pinned: item.pinned,
      news: item.news,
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
  type: !row.news ? 'thread' : row.news.isAnnouncement ? 'announcement' : 'news',
  title: row.title,
  excerpt: row.excerpt,
  author: presentPerson({ id: row.authorId, name: row.name, photoId: row.photoId }),
  at: row.at.toISOString(),
  replyCount: row.replyCount,
  pinned: row.pinned,
  isSafety: row.news?.isSafety ?? false,
  hidden: row.hidden,
  forumName: row.forumName,
  imageUrl: row.news?.imageId ? fileUrl(row.news.imageId) : null,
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
