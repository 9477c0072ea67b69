// The documents saved on this device. Their contents are kept files.

import { create } from 'zustand';
import type { DocumentSummary } from '@domain/contract/documents';
import { createMemberStore } from './member-storage';

interface SavedDocument extends DocumentSummary {
  /** Above `version` while a newer one is known but isn't here yet. */
  latestVersion: number;
}

export const useSavedDocuments = createMemberStore<{ documents: SavedDocument[] }>(
  'saved-documents',
  { documents: [] }
);

/** From 0 to 1, for each document that is being saved. */
export const useSaveProgress = create<Record<string, number | undefined>>(() => ({}));

export const savedCopyOf = (id: string) =>
  useSavedDocuments.getState().documents.find(saved => saved.id === id);

/** Without a copy, forgets the document. */
export const setSavedCopy = (id: string, copy?: SavedDocument) =>
  useSavedDocuments.setState(({ documents }) => ({
    documents: documents
      .filter(saved => saved.id !== id)
      .concat(copy ?? [])
      .sort((a, b) => a.title.localeCompare(b.title)),
  }));
