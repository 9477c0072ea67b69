// Merges a page of news with a page of threads, each read in the order of its own index.

import { and, desc, eq, sql } from 'drizzle-orm';
import type { FeedItem, FeedQuery } from '@domain/contract/feed';
import { subquery } from '@server/platform/database/connection';
import { cursorPart, descending, paged, rowsWanted } from '@server/platform/database/paging';
import { arg } from '@server/platform/database/prepared';
import { lookUp } from '@server/platform/database/presented';
import type { Call } from '@server/platform/scope';
import { personOf } from '../accounts/person';
import { urlOfFile } from '../files/urls';
import { visible } from '../forums/policy';
import { forums, threads } from '../forums/tables';
import { news } from '../news/tables';

const newsOrder = descending({ flag: news.pinned, at: news.publishedAt, id: news.id });

const newsPage = subquery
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
  .where(and(arg('withNews'), sql`${news.status} = 'published'`, newsOrder.after))
  .orderBy(...newsOrder.terms)
  .limit(rowsWanted);

// While the cursor is still among the pinned items, every thread is yet to come.
const threadsBefore = sql`case when ${cursorPart('flag')} then 'infinity' else ${cursorPart('at')}::timestamptz end`;

const threadPage = subquery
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
      sql`(${threads.createdAt}, ${threads.id}) < (${threadsBefore}, ${cursorPart('id')})`
    )
  )
  .orderBy(desc(threads.createdAt), desc(threads.id))
  .limit(rowsWanted);

const item = threadPage.unionAll(newsPage).as('item');

const itemFields = {
  id: item.id,
  type: item.type,
  title: item.title,
  excerpt: item.excerpt,
  author: personOf(item.authorId),
  at: item.at,
  replyCount: item.replyCount,
  pinned: item.pinned,
  isSafety: item.isSafety,
  hidden: item.hidden,
  forumName: lookUp(forums.name, forums, eq(forums.id, item.forumId)),
  imageUrl: urlOfFile(item.imageId),
};

const pageOfFeed = paged(
  itemFields,
  descending({ flag: item.pinned, at: item.at, id: item.id }),
  select => select.from(item)
);

export const listFeed = (call: Call, query: FeedQuery) =>
  pageOfFeed(call, {
    withNews: query.filter !== 'forums',
    withThreads: query.filter !== 'news',
    ...query,
  });
