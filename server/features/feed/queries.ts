// Merges a page of news with a page of threads, each read in the order of its own index.

import { and, desc, eq, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { FeedItem, FeedQuery } from '@domain/contract/feed';
import { id, instantInput } from '@domain/contract/fields';
import { fileUrl } from '@domain/rules/addresses';
import type { Db } from '@server/platform/database/connection';
import { isoText, jsonOf } from '@server/platform/database/json';
import { highestId, keyset, pageLimit } from '@server/platform/database/paging';
import { arg, prepared, type RowOf } from '@server/platform/database/prepared';
import type { Call } from '@server/platform/scope';
import { personColumns, presentPerson } from '../accounts/person';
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
      type: sql<
        FeedItem['type']
      >`case when ${news.isAnnouncement} then 'announcement' else 'news' end`,
      isSafety: sql<boolean>`${news.isSafety}`,
      imageId: sql<string | null>`${news.imageIds}[1]`,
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
      type: sql<FeedItem['type']>`'thread'`.as('type'),
      isSafety: sql<boolean>`false`.as('is_safety'),
      imageId: sql<string | null>`null::uuid`.as('image_id'),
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
      row: jsonOf({
        id: item.id,
        type: item.type,
        title: item.title,
        excerpt: item.excerpt,
        author: jsonOf(personColumns(users)),
        at: isoText(item.at),
        replyCount: item.replyCount,
        pinned: item.pinned,
        isSafety: item.isSafety,
        hidden: item.hidden,
        forumName: sql<string | null>`${forums.name}`,
        imageId: item.imageId,
      }),
    })
    .from(item)
    .innerJoin(users, eq(users.id, item.authorId))
    .leftJoin(forums, eq(forums.id, item.forumId))
    .orderBy(desc(item.pinned), desc(item.at), desc(item.id));
});

const presentItem = ({ row }: RowOf<typeof selectPage>): FeedItem => ({
  id: row.id,
  type: row.type,
  title: row.title,
  excerpt: row.excerpt,
  author: presentPerson(row.author),
  at: row.at,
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
    ({ row }) => ({ pinned: row.pinned, at: new Date(row.at), id: row.id }),
    presentItem
  );
}
