// Picks a PDF and sends it.

import { useState } from 'react';
import { Problem } from '@/lib/failure';
import { pickDocument } from '@/services/picker.service';
import { uploadFile } from '@/services/upload.service';

export type PdfUpload = ReturnType<typeof usePdfUpload>;

export function usePdfUpload() {
  /** From 0 to 1 while it is being sent. */
  const [progress, setProgress] = useState<number>();

  async function choose() {
    const picked = await pickDocument(['application/pdf']);
    if (!picked) return undefined;
    const file = await uploadFile(picked, setProgress).finally(() => setProgress(undefined));
    if (file.mediaType !== 'application/pdf') throw new Problem(`${picked.name} isn't a PDF`);
    return file;
  }
  return { progress, choose };
}
