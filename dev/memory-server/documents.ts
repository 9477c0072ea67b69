import type { CollegeDocument, DocumentInput } from '@domain/contract/documents';
import { fileUrl } from '@domain/rules/addresses';
import { contentProblem, withContent } from '@domain/rules/documents';
import { isStaff } from '@domain/rules/roles';
import {
  byId,
  MemoryRefusal,
  newId,
  now,
  pageOf,
  removeById,
  type MemoryHandlers,
} from './handlers';

function contentAfter(before: Parameters<typeof withContent>[0], change: Partial<DocumentInput>) {
  const content = withContent(before, change);
  const message = contentProblem(content);
  if (message)
    throw new MemoryRefusal(422, { code: 'invalid', message, fields: { body: message } });
  const { fileId } = content;
  const file = {
    fileUrl: fileId && fileUrl(fileId),
    fileName: fileId && 'document.pdf',
    fileSize: fileId ? 1 : null,
  };
  return { ...content, ...file, updatedAt: now() };
}

export function documentsInMemory() {
  const documents: CollegeDocument[] = [];

  const handlers: MemoryHandlers = {
    'GET /documents': ({ query }) =>
      pageOf(
        documents
          .filter(item => query.section?.includes(item.section) ?? true)
          .filter(item =>
            [item.title, item.body].join(' ').toLowerCase().includes(query.q.toLowerCase())
          )
          .map(({ body: _body, can: _can, ...summary }) => summary),
        query
      ),
    'POST /documents': ({ body }) => {
      const content = contentAfter({ fileId: null, body: null, version: 0 }, body);
      const item = { ...body, ...content, id: newId(), can: { edit: true } };
      documents.push(item);
      return item;
    },
    'GET /documents/:id': ({ member, params }) => ({
      ...byId(documents, params.id),
      can: { edit: isStaff(member.role) },
    }),
    'PATCH /documents/:id': ({ params, body }) => {
      const item = byId(documents, params.id);
      return Object.assign(item, body, contentAfter(item, body));
    },
    'DELETE /documents/:id': ({ params }) => removeById(documents, params.id),
  };
  return { handlers, documents };
}
