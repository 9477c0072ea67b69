// Opens, saves and shares documents.

import { useEffect, useEffectEvent, useState } from 'react';
import { isGone } from '@/lib/failure';
import {
  contentsOf,
  extensionOf,
  followPublished,
  type OpenableDocument,
} from '@/services/documents.service';
import { offerFile } from '@/services/export.service';
import { scratchFile } from '@/services/scratch-files.service';
import { useConnection } from '@/store/connection.store';
import { useSavedDocuments } from '@/store/saved-documents.store';
import { useAllDocuments } from './useDocuments';
import { useForegroundCount } from './useForeground';
import { useRead, type Read } from './useRead';

export { removeSavedCopy, saveDocument } from '@/services/documents.service';

type Contents = { markdown: string } | { uri: string };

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

/** Loads once, so give each version a component of its own. */
export function useContents(item: OpenableDocument): Read<Contents> & { progress?: number } {
  const [{ data, error }, setOutcome] = useState<{ data?: Contents; error?: Error }>({});
  const [progress, setProgress] = useState<number>();
  const [attempt, setAttempt] = useState(0);
  const load = useEffectEvent(() => contentsOf(item, setProgress));

  useEffect(() => {
    const opening = load().then(async contents =>
      typeof contents === 'string' ? { markdown: contents } : await scratchFile('pdf', contents)
    );
    opening.then(
      opened => setOutcome({ data: opened }),
      failure => setOutcome({ error: failure })
    );
    return () =>
      void opening.then(
        opened => 'discard' in opened && opened.discard(),
        () => {}
      );
  }, [attempt]);

  useEffect(
    () =>
      error && useConnection.subscribe(({ offline }) => offline || setAttempt(count => count + 1)),
    [error]
  );

  async function refetch() {
    setOutcome({});
    setAttempt(attempt + 1);
  }
  return { data, error: error ?? null, refetch, progress: data || error ? undefined : progress };
}

export async function shareDocument(item: OpenableDocument) {
  const contents = await contentsOf(item);
  const name = Array.from(item.title.replace(/[^\p{L}\p{N}]+/gu, ' '))
    .slice(0, 60)
    .join('')
    .trim();
  await offerFile(
    `${name || 'Document'}.${extensionOf(item)}`,
    typeof contents === 'string' ? new TextEncoder().encode(contents).buffer : contents
  );
}
