import { sql } from 'drizzle-orm';
import { doublePrecision, index, pgTable, text } from 'drizzle-orm/pg-core';
import { primaryId } from '@server/platform/database/columns';
import { searchForm } from '@server/platform/database/search';

export const places = pgTable(
  'places',
  {
    id: primaryId(),
    name: text().notNull(),
    description: text().notNull().default(''),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    category: text().notNull(),
    searchName: text()
      .notNull()
      .generatedAlwaysAs(searchForm(sql`name`)),
    searchWords: text()
      .notNull()
      .generatedAlwaysAs(searchForm(sql`name || ' ' || category || ' ' || description`)),
  },
  table => [index('places_by_name').on(table.searchName, table.id)]
);
