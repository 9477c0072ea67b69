import { index, integer, pgEnum, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { fileVariants } from '@domain/rules/addresses';
import { bytes, instant, primaryId } from '@server/platform/database/columns';
import { memberId } from '../accounts/tables';

export const files = pgTable(
  'files',
  {
    id: primaryId(),
    uploaderId: memberId().notNull(),
    name: text().notNull(),
    mediaType: text().notNull(),
    size: integer().notNull(),
    createdAt: instant().notNull(),
  },
  table => [index('files_uploader').on(table.uploaderId)]
);

export const fileVariant = pgEnum('file_variant', fileVariants);
export type FileVariant = (typeof fileVariant.enumValues)[number];

/** The bytes, in pieces, so that serving a file never holds all of it in memory. */
export const fileChunks = pgTable(
  'file_chunks',
  {
    fileId: uuid()
      .notNull()
      .references(() => files.id, { onDelete: 'cascade' }),
    variant: fileVariant().notNull(),
    position: integer().notNull(),
    bytes: bytes().notNull(),
  },
  table => [primaryKey({ columns: [table.fileId, table.variant, table.position] })]
);

/** Which records hold a file, and so who may read it. */
export const attachments = pgTable(
  'attachments',
  {
    recordId: uuid().notNull(),
    kind: text().notNull(),
    fileId: uuid()
      .notNull()
      .references(() => files.id),
  },
  table => [
    primaryKey({ columns: [table.recordId, table.kind, table.fileId] }),
    index('attachments_file').on(table.fileId),
  ]
);
