import { sql } from 'drizzle-orm';
import { boolean, index, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { notifyCategories, pushPlatforms } from '@domain/rules/notifications';
import { instant, primaryId } from '@server/platform/database/columns';
import { memberId, sessions } from '../accounts/tables';

export const notifyCategory = pgEnum('notify_category', notifyCategories);

/** The inbox, and also the outbox of pushes. */
export const notifications = pgTable(
  'notifications',
  {
    id: primaryId(),
    userId: memberId().notNull(),
    category: notifyCategory().notNull(),
    title: text().notNull(),
    body: text().notNull(),
    link: text().notNull(),
    isSafety: boolean().notNull(),
    sourceId: uuid(),
    createdAt: instant().notNull(),
    readAt: instant(),
    /** Null once pushed, or when there is nothing to push. */
    pushDueAt: instant(),
  },
  table => [
    index('notifications_inbox').on(table.userId, table.createdAt, table.id),
    index('notifications_unread')
      .on(table.userId)
      .where(sql`${table.readAt} is null`),
    index('notifications_outbox')
      .on(table.isSafety.desc().nullsFirst(), table.pushDueAt)
      .where(sql`${table.pushDueAt} is not null`),
    index('notifications_source').on(table.sourceId),
  ]
);

export const pushPlatform = pgEnum('push_platform', pushPlatforms);

/** A device belongs to the session that last registered it, and goes when that ends. */
export const pushTokens = pgTable(
  'push_tokens',
  {
    token: text().primaryKey(),
    platform: pushPlatform().notNull(),
    userId: memberId().notNull(),
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
  },
  table => [
    index('push_tokens_user').on(table.userId),
    index('push_tokens_session').on(table.sessionId),
  ]
);

export const pushOutages = pgTable('push_outages', {
  platform: pushPlatform().primaryKey(),
  since: instant().notNull(),
});
