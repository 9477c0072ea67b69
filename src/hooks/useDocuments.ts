import type { DocumentInput } from '@domain/contract/documents';
import { usePages, useRead, type ReadKey } from './useRead';
import { useWrite } from './useWrite';

const lists: ReadKey[] = ['GET /documents', 'GET /manage/counts'];

/** Every document's title and version. Shelves are cut from it, so that each opens offline. */
export const useAllDocuments = () =>
  usePages(
    'GET /documents',
    {},
    { whole: true, keepOffline: true, refetchOn: ['documents:updated'] }
  );

export const useDocumentSearch = (query: { q: string; section?: string }, enabled = true) =>
  usePages(
    'GET /documents',
    { query },
    { enabled, keepPrevious: true, refetchOn: ['documents:updated'] }
  );

export const useDocumentToEdit = (id: string) =>
  useRead('GET /documents/:id', { params: { id } }, { fresh: true });

export function useDocumentActions() {
  const create = useWrite('POST /documents', lists);
  const change = useWrite('PATCH /documents/:id', [...lists, 'GET /documents/:id']);
  const remove = useWrite('DELETE /documents/:id', lists);
  return {
    create: (body: DocumentInput) => create({ body }),
    change: (id: string, body: Partial<DocumentInput>) => change({ params: { id }, body }),
    remove: (id: string) => remove({ params: { id } }),
  };
}
