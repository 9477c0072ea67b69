// Opens, saves and shares documents.

import { useEffect } from 'react';
import { isGone } from '@/lib/failure';
import {
  contentsOf,
  extensionOf,
  followPublished,
  type OpenableDocument,
} from '@/services/documents.service';
import { offerFile } from '@/services/export.service';
import { useConnection } from '@/store/connection.store';
import { useSavedDocuments } from '@/store/saved-documents.store';
import { useContents } from './useContents';
import { useAllDocuments } from './useDocuments';
import { useForegroundCount } from './useForeground';
import { useRead, type Read } from './useRead';

export { removeSavedCopy, saveDocument } from '@/services/documents.service';

export const useSavedCopy = (id: string) =>
  useSavedDocuments(({ documents }) => documents.find(saved => saved.id === id));

export function useSavedDocumentUpkeep() {
  const published = useAllDocuments().data;
  const offline = useConnection(state => state.offline);
  const foregroundCount = useForegroundCount();
  useEffect(() => {
    if (published && !offline) void followPublished(published);
  }, [published, offline, foregroundCount]);
}

/** The saved copy if there is one, so that it opens at once, whatever the connection. */
export function useDocument(id: string): Read<OpenableDocument> & { canEdit?: boolean } {
  const read = useRead(
    'GET /documents/:id',
    { params: { id } },
    { refetchOn: ['documents:updated'] }
  );
  const saved = useSavedCopy(id);
  return {
    ...read,
    data: isGone(read.error) ? undefined : (saved ?? read.data),
    canEdit: read.data?.can.edit,
  };
}

export const useDocumentContents = (item: OpenableDocument) =>
  useContents(onProgress => contentsOf(item, onProgress));

export async function shareDocument(item: OpenableDocument) {
  const contents = await contentsOf(item);
  const name = Array.from(item.title.replace(/[^\p{L}\p{N}]+/gu, ' '))
    .slice(0, 60)
    .join('')
    .trim();
  await offerFile(`${name || 'Document'}.${extensionOf(item)}`, contents);
}
