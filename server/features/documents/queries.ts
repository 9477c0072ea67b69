import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { CollegeDocument, DocumentQuery, DocumentSummary } from '@domain/contract/documents';
import { fileUrl } from '@domain/rules/addresses';
import { documentSections } from '@domain/rules/documents';
import { isStaff } from '@domain/rules/roles';
import type { Db } from '@server/platform/database/connection';
import { bestFirst, pageLimit } from '@server/platform/database/paging';
import { arg, prepared, type RowOf } from '@server/platform/database/prepared';
import { forEveryWord } from '@server/platform/database/search';
import { found } from '@server/platform/http/refusal';
import type { Call } from '@server/platform/scope';
import { files } from '../files/tables';
import { documents } from './tables';

const { sortTitle } = documents;

const summaryColumns = {
  id: documents.id,
  section: documents.section,
  title: documents.title,
  fileId: documents.fileId,
  fileName: files.name,
  fileSize: files.size,
  version: documents.version,
  updatedAt: documents.updatedAt,
};

const selectDocument = prepared(db =>
  db
    .select({ ...summaryColumns, body: documents.body })
    .from(documents)
    .leftJoin(files, eq(files.id, documents.fileId))
    .where(eq(documents.id, arg('id')))
);

const listing = (db: Db, rank: SQL<number>, ...conditions: SQL[]) =>
  db
    .select({ ...summaryColumns, sortTitle, rank })
    .from(documents)
    .leftJoin(files, eq(files.id, documents.fileId))
    .where(and(sql`${documents.section} = any(${arg('sections')})`, ...conditions))
    .limit(pageLimit);

const selectAll = prepared(db =>
  listing(db, sql`0`, bestFirst.afterName(sortTitle, documents.id)).orderBy(sortTitle, documents.id)
);

const selectMatches = prepared(db => {
  const typed = forEveryWord(sql`word || ':*'`);
  const rank = sql<number>`(not ${documents.titleKeys} @@ ${typed})::int`;
  const matches = sql`${documents.searchKeys} @@ ${typed}`;
  return listing(db, rank, matches, bestFirst.after(rank, sortTitle, documents.id)).orderBy(
    rank,
    sortTitle,
    documents.id
  );
});

const presentSummary = (row: Omit<RowOf<typeof selectDocument>, 'body'>): DocumentSummary => ({
  id: row.id,
  section: row.section,
  title: row.title,
  fileId: row.fileId,
  fileUrl: row.fileId && fileUrl(row.fileId),
  fileName: row.fileName,
  fileSize: row.fileSize,
  version: row.version,
  updatedAt: row.updatedAt.toISOString(),
});

export async function loadDocument({ db, member }: Call, id: string): Promise<CollegeDocument> {
  const row = found(await selectDocument(db, { id }), 'document');
  return { ...presentSummary(row), body: row.body, can: { edit: isStaff(member.role) } };
}

export async function listDocuments({ db }: Call, query: DocumentQuery) {
  const { q, section: sections = documentSections } = query;
  const rows = await (q ? selectMatches : selectAll)(db, { q, sections, ...bestFirst.args(query) });
  return bestFirst.page(
    rows,
    query,
    row => ({ rank: row.rank, name: row.sortTitle, id: row.id }),
    presentSummary
  );
}
