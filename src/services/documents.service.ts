// Documents' contents, from the server or this device, and the upkeep of saved copies.

import type { DocumentSummary } from '@domain/contract/documents';
import { isAlwaysSaved } from '@domain/rules/documents';
import { isGone } from '@/lib/failure';
import {
  savedCopyOf,
  setSavedCopy,
  useSavedDocuments,
  useSaveProgress,
} from '@/store/saved-documents.store';
import { useSession } from '@/store/session.store';
import { callRoute } from './api.service';
import { download } from './http.service';
import { keepFile, keptFileUri, removeKeptFile } from './kept-files.service';
import { openFile, scratchFile } from './scratch-files.service';

/** A saved copy, or the server's record, which has a page's body. */
export type OpenableDocument = DocumentSummary & { body?: string | null };
type OnProgress = (share: number) => void;

export const extensionOf = ({ fileId }: DocumentSummary) => (fileId ? 'pdf' : 'txt');
const keptName = (item: DocumentSummary) =>
  `document-${item.id}-${item.version}.${extensionOf(item)}`;
const fetchDocument = (id: string) => callRoute('GET /documents/:id', { params: { id } });

/** A PDF's bytes or a page's Markdown. */
export async function contentsOf(item: OpenableDocument, onProgress?: OnProgress) {
  if (item.body) return item.body;
  const kept = await keptFileUri(keptName(item));
  if (kept) return (await openFile(kept))[item.fileId ? 'arrayBuffer' : 'text']();
  if (!item.fileId) return (await fetchDocument(item.id)).body ?? '';
  return download(`/files/${item.fileId}`, onProgress);
}

export async function removeSavedCopy(id: string) {
  const saved = savedCopyOf(id);
  await setSavedCopy(id);
  if (saved) await removeKeptFile(keptName(saved));
}

async function saveLatest(id: string, onProgress: OnProgress) {
  const { token } = useSession.getState();
  const previous = savedCopyOf(id);
  const { body, can: _notKept, ...latest } = await fetchDocument(id);
  const name = keptName(latest);
  if (previous?.version !== latest.version) {
    const file = await scratchFile(name, await contentsOf({ ...latest, body }, onProgress));
    await keepFile(name, file.uri)
      .catch(error => removeKeptFile(name).then(() => Promise.reject(error)))
      .finally(file.discard);
  }
  // Meanwhile the member may have signed out, or removed the copy.
  if (useSession.getState().token !== token || (previous && !savedCopyOf(id)))
    return removeKeptFile(name);
  await setSavedCopy(id, { ...latest, latestVersion: latest.version });
  // Last, so that a failure at any step leaves the old version readable.
  if (previous && keptName(previous) !== name) await removeKeptFile(keptName(previous));
}

const saving = new Map<string, Promise<unknown>>();

/** Saves the newest version. Saves of one document take turns. */
export function saveDocument(id: string) {
  const onProgress = (share?: number) => useSaveProgress.setState({ [id]: share });
  const outcome = Promise.resolve(saving.get(id))
    .then(() => saveLatest(id, onProgress))
    .finally(onProgress);
  saving.set(
    id,
    outcome.catch(() => {})
  );
  return outcome;
}

/** Updates saved copies, drops those of removed documents, and saves the safety documents. */
export async function followPublished(published: DocumentSummary[]) {
  const due = published.filter(({ id, section, version, updatedAt }) => {
    const saved = savedCopyOf(id);
    return saved ? saved.version < version || saved.updatedAt < updatedAt : isAlwaysSaved(section);
  });
  for (const { id, version } of due) {
    const saved = savedCopyOf(id);
    if (saved) void setSavedCopy(id, { ...saved, latestVersion: version });
  }
  // The list can be older than a copy, so only the server's word removes one.
  const unlisted = useSavedDocuments
    .getState()
    .documents.filter(saved => !published.some(({ id }) => id === saved.id));
  const { token } = useSession.getState();
  for (const { id, section } of [...due, ...unlisted]) {
    if (useSession.getState().token !== token) return;
    if (!savedCopyOf(id) && !isAlwaysSaved(section)) continue;
    await saveDocument(id).catch(error => (isGone(error) ? removeSavedCopy(id) : undefined));
  }
}
