import { and, eq, sql } from 'drizzle-orm';
import type { CollegeDocument, DocumentQuery } from '@domain/contract/documents';
import { documentSections } from '@domain/rules/documents';
import { isStaff } from '@domain/rules/roles';
import { ascending, paged } from '@server/platform/database/paging';
import { anyOf, arg } from '@server/platform/database/prepared';
import { lookUp, presented } from '@server/platform/database/presented';
import { forEveryWord } from '@server/platform/database/search';
import { found } from '@server/platform/http/refusal';
import type { Call } from '@server/platform/scope';
import { files } from '../files/tables';
import { urlOfFile } from '../files/urls';
import { documents } from './tables';

const itsFile = eq(files.id, documents.fileId);

const summaryFields = {
  id: documents.id,
  section: documents.section,
  title: documents.title,
  fileId: documents.fileId,
  fileUrl: urlOfFile(documents.fileId),
  fileName: lookUp(files.name, files, itsFile),
  fileSize: lookUp(files.size, files, itsFile),
  version: documents.version,
  updatedAt: documents.updatedAt,
};

const selectDocument = presented({ ...summaryFields, body: documents.body }, select =>
  select.from(documents).where(eq(documents.id, arg('id')))
);

const inSections = eq(documents.section, anyOf('sections'));
const byTitle = { name: documents.sortTitle, id: documents.id };
const typed = forEveryWord(sql`word || ':*'`);
const rank = sql`(not ${documents.titleKeys} @@ ${typed})::int`;

const pageOfAll = paged(summaryFields, ascending(byTitle), (select, after) =>
  select.from(documents).where(and(inSections, after))
);

const pageOfMatches = paged(summaryFields, ascending({ rank, ...byTitle }), (select, after) =>
  select.from(documents).where(and(inSections, sql`${documents.searchKeys} @@ ${typed}`, after))
);

export const loadDocument = async (call: Call, id: string): Promise<CollegeDocument> => ({
  ...found(await selectDocument(call, { id }), 'document'),
  can: { edit: isStaff(call.member.role) },
});

export const listDocuments = (call: Call, query: DocumentQuery) =>
  (query.q ? pageOfMatches : pageOfAll)(call, {
    sections: query.section ?? documentSections,
    ...query,
  });
