import { sql } from 'drizzle-orm';
import { boolean, check, index, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { newsStatuses } from '@domain/rules/news';
import { instant, primaryId } from '@server/platform/database/columns';
import { memberId } from '../accounts/tables';

export const newsStatus = pgEnum('news_status', newsStatuses);

export const news = pgTable(
  'news',
  {
    id: primaryId(),
    title: text().notNull(),
    body: text().notNull(),
    excerpt: text().notNull(),
    imageIds: uuid().array().notNull().default([]),
    isAnnouncement: boolean().notNull().default(false),
    isSafety: boolean().notNull().default(false),
    pinned: boolean().notNull().default(false),
    authorId: memberId().notNull(),
    status: newsStatus().notNull(),
    publishedAt: instant(),
    /** Whether members have been told of it since it was last published. */
    announced: boolean().notNull().default(false),
    updatedAt: instant().notNull(),
  },
  table => [
    index('news_feed')
      .on(table.pinned, table.publishedAt, table.id)
      .where(sql`${table.status} = 'published'`),
    index('news_by_status').on(table.status, table.updatedAt, table.id),
    check('news_marks', sql`${table.isAnnouncement} or not (${table.pinned} or ${table.isSafety})`),
    check('news_dated', sql`(${table.status} = 'published') = (${table.publishedAt} is not null)`),
  ]
);
