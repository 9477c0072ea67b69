// Keeps expense drafts and their receipts on this device.

import { fieldProblem, Refused } from '@/lib/failure';
import { randomUUID } from '@/lib/ids';
import { findDraft, useDrafts, type DraftReceipt, type ExpenseDraft } from '@/store/drafts.store';
import { keepFile, keptFileUri, removeKeptFile } from './kept-files.service';
import { uploadFile, type LocalFile } from './upload.service';

async function replaceDraft(id: string, next?: ExpenseDraft) {
  const formerFile = findDraft(id)?.values.receipt?.keptAs;
  const others = useDrafts.getState().expenses.filter(draft => draft.id !== id);
  await useDrafts.setState({ expenses: next ? [next, ...others] : others });
  if (formerFile && formerFile !== next?.values.receipt?.keptAs) await removeKeptFile(formerFile);
}

export const keepDraft = (draft: ExpenseDraft) => replaceDraft(draft.id, draft);
export const forgetDraft = (id: string) => replaceDraft(id);

/** Pickers leave their files in the cache, which the system may empty. */
export async function keepReceipt({ uri, name, mediaType }: LocalFile): Promise<DraftReceipt> {
  const keptAs = `receipt-${randomUUID()}.${mediaType === 'application/pdf' ? 'pdf' : 'jpg'}`;
  await keepFile(keptAs, uri);
  return { keptAs, name, mediaType };
}

/** Gives the receipt's id on the server. */
export async function uploadReceipt(receipt: DraftReceipt, onProgress: (share: number) => void) {
  if (receipt.keptAs === undefined) return receipt.fileId;
  const uri = await keptFileUri(receipt.keptAs);
  if (!uri) throw fieldProblem('receipt', 'The receipt is no longer on this device. Add it again.');
  try {
    return (await uploadFile({ ...receipt, uri }, onProgress)).id;
  } catch (error) {
    throw error instanceof Refused ? fieldProblem('receipt', error.message) : error;
  }
}
