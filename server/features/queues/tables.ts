import { integer, pgEnum, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { queueTopics } from '@domain/rules/queues';
import { instant, primaryId } from '@server/platform/database/columns';
import { memberId } from '../accounts/tables';

export const queueTopic = pgEnum('queue_topic', queueTopics);

export const queueAlerts = pgTable(
  'queue_alerts',
  { topic: queueTopic().notNull(), userId: memberId().notNull() },
  table => [primaryKey({ columns: [table.topic, table.userId] })]
);

/** For a record that a member and staff talk over: a request or a case. */
export const matterColumns = () => ({
  id: primaryId(),
  userId: memberId().notNull(),
  /** The staff who have replied, and so hear of later updates. */
  replierIds: uuid().array().notNull().default([]),
  version: integer().notNull().default(1),
  changedById: memberId(),
  /** A sentence, for someone who acts without having seen that change. */
  lastChange: text().notNull().default(''),
  createdAt: instant().notNull(),
  updatedAt: instant().notNull(),
});

/** For one line of such a record's history. */
export const lineColumns = () => ({
  id: primaryId(),
  position: integer().generatedAlwaysAsIdentity(),
  body: text().notNull(),
  createdAt: instant().notNull(),
});
