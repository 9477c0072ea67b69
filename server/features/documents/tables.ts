import { sql } from 'drizzle-orm';
import { check, index, integer, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { documentSections } from '@domain/rules/documents';
import { instant, primaryId } from '@server/platform/database/columns';
import { searchForm, searchKeys } from '@server/platform/database/search';
import { files } from '../files/tables';

export const documentSection = pgEnum('document_section', documentSections);

export const documents = pgTable(
  'documents',
  {
    id: primaryId(),
    section: documentSection().notNull(),
    title: text().notNull(),
    fileId: uuid().references(() => files.id),
    body: text(),
    /** The body without its Markdown. */
    words: text().notNull(),
    version: integer().notNull(),
    updatedAt: instant().notNull(),
    sortTitle: text()
      .notNull()
      .generatedAlwaysAs(searchForm(sql`title`)),
    titleKeys: searchKeys().generatedAlwaysAs(
      sql`array_to_tsvector(tagged('', search_words(title)))`
    ),
    searchKeys: searchKeys().generatedAlwaysAs(
      sql`array_to_tsvector(tagged('', search_words(title || ' ' || words)))`
    ),
  },
  table => [
    index('documents_by_title').on(table.sortTitle, table.id),
    index('documents_search').using('gin', table.searchKeys).with({ fastupdate: false }),
    check('documents_one_content', sql`num_nonnulls(${table.fileId}, ${table.body}) = 1`),
  ]
);
