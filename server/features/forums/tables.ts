import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant, primaryId } from '@server/platform/database/columns';
import { memberId } from '../accounts/tables';

export const forums = pgTable(
  'forums',
  {
    id: primaryId(),
    name: text().notNull(),
    description: text().notNull().default(''),
    order: integer().notNull(),
  },
  table => [uniqueIndex('forums_name').on(sql`lower(${table.name})`)]
);

export const threads = pgTable(
  'threads',
  {
    id: primaryId(),
    forumId: uuid()
      .notNull()
      .references(() => forums.id),
    title: text().notNull(),
    authorId: memberId().notNull(),
    createdAt: instant().notNull(),
    locked: boolean().notNull().default(false),
    // The rest follow the posts, under this row's lock, so that lists never read posts.
    excerpt: text().notNull(),
    hidden: boolean().notNull().default(false),
    lastPostAt: instant().notNull(),
    replyCount: integer().notNull().default(0),
    lastPosition: integer().notNull().default(0),
  },
  table => [
    index('threads_feed').on(table.createdAt, table.id),
    index('threads_by_forum').on(table.forumId, table.lastPostAt, table.id),
    check('threads_reply_count', sql`${table.replyCount} between 0 and ${table.lastPosition}`),
  ]
);

const threadId = () =>
  uuid()
    .notNull()
    .references(() => threads.id, { onDelete: 'cascade' });

export const posts = pgTable(
  'posts',
  {
    id: primaryId(),
    threadId: threadId(),
    /** 0 is the opening post. */
    position: integer().notNull(),
    authorId: memberId().notNull(),
    body: text().notNull(),
    createdAt: instant().notNull(),
    editedAt: instant(),
    hidden: boolean().notNull().default(false),
    /** The marker that an opening post leaves above its replies. */
    deleted: boolean().notNull().default(false),
  },
  table => [uniqueIndex('posts_order').on(table.threadId, table.position)]
);

export const threadMutes = pgTable(
  'thread_mutes',
  { threadId: threadId(), userId: memberId().notNull() },
  table => [primaryKey({ columns: [table.threadId, table.userId] })]
);

/** Holds its own copy of what was reported, which outlives any edit or deletion. */
export const reports = pgTable(
  'reports',
  {
    id: primaryId(),
    postId: uuid().references(() => posts.id, { onDelete: 'set null' }),
    threadId: uuid().references(() => threads.id, { onDelete: 'set null' }),
    threadTitle: text().notNull(),
    body: text().notNull(),
    authorId: memberId().notNull(),
    reporterId: memberId().notNull(),
    reason: text().notNull(),
    createdAt: instant().notNull(),
    closedAt: instant(),
  },
  table => [
    index('reports_open')
      .on(table.createdAt, table.id)
      .where(sql`${table.closedAt} is null`),
    index('reports_post').on(table.postId),
  ]
);
