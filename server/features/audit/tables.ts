import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant, primaryId } from '@server/platform/database/columns';
import { memberId } from '../accounts/tables';

export const auditEntries = pgTable(
  'audit_entries',
  {
    id: primaryId(),
    /** Null for a server command. */
    actorId: memberId(),
    action: text().notNull(),
    recordId: uuid(),
    summary: text().notNull(),
    at: instant().notNull(),
  },
  table => [
    index('audit_entries_order').on(table.at, table.id),
    index('audit_entries_actor').on(table.actorId, table.at, table.id),
    index('audit_entries_record').on(table.recordId, table.at, table.id),
  ]
);
