import { sql, type SQLWrapper } from 'drizzle-orm';
import { boolean, check, index, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { requestCategories } from '@domain/rules/queues';
import { requestStates, timelineKinds } from '@domain/rules/requests';
import { instant } from '@server/platform/database/columns';
import { memberId } from '../accounts/tables';
import { searchKeysFor } from '../queues/search';
import { lineColumns, matterColumns } from '../queues/tables';

export const requestCategory = pgEnum('request_category', requestCategories);
export const requestState = pgEnum('request_state', requestStates);
export const requestEntryKind = pgEnum('request_entry_kind', timelineKinds);

export const isOpen = ({ state }: { state: SQLWrapper }) =>
  sql`${state} in ('submitted', 'in_progress')`;

export const requests = pgTable(
  'requests',
  {
    ...matterColumns(),
    category: requestCategory().notNull(),
    title: text().notNull(),
    location: text().notNull(),
    description: text().notNull(),
    searchKeys: searchKeysFor(sql`location || ' ' || description`),
    photoIds: uuid().array().notNull().default([]),
    urgent: boolean().notNull(),
    mayEnter: boolean().notNull(),
    state: requestState().notNull().default('submitted'),
    assigneeId: memberId(),
    /** The latest resolution. Null while the request is open. */
    resolvedAt: instant(),
  },
  table => [
    index('requests_mine').on(table.userId, table.createdAt, table.id),
    index('requests_queue')
      .on(sql`(not ${table.urgent})`, table.createdAt, table.id)
      .where(isOpen(table)),
    index('requests_open_count').on(table.userId).where(isOpen(table)),
    index('requests_opened').on(table.createdAt),
    index('requests_finished').on(table.resolvedAt, table.id),
    index('requests_to_close')
      .on(table.resolvedAt)
      .where(sql`${table.state} = 'resolved'`),
    index('requests_search').using('gin', table.searchKeys).with({ gin_pending_list_limit: 64 }),
    check('requests_resolution', sql`(${isOpen(table)}) = (${table.resolvedAt} is null)`),
  ]
);

export const requestEntries = pgTable(
  'request_entries',
  {
    ...lineColumns(),
    requestId: uuid()
      .notNull()
      .references(() => requests.id),
    kind: requestEntryKind().notNull(),
    authorId: memberId(),
  },
  table => [index('request_entries_timeline').on(table.requestId, table.position)]
);
