// Adding and exporting files.

import { useState } from 'react';
import type { RouteInput } from '@domain/contract';
import type { StoredFile } from '@domain/contract/files';
import { counted } from '@domain/rules/text';
import { Problem } from '@/lib/failure';
import { callRoute } from '@/services/api.service';
import { offerFile } from '@/services/export.service';
import { pickPhotos, type PhotoSource } from '@/services/picker.service';
import { uploadFile } from '@/services/upload.service';
import type { ReadKey } from './useRead';

export type PhotoUploads = ReturnType<typeof usePhotoUploads>;

export function usePhotoUploads() {
  /** From 0 to 1 while photos are being sent. */
  const [progress, setProgress] = useState<number>();

  /** Reports each photo as it lands, so that a later failure loses none. */
  async function addPhotos(
    source: PhotoSource,
    room: number,
    onStored: (file: StoredFile) => unknown
  ) {
    const picked = await pickPhotos(source, room);
    const taken = picked.slice(0, room);
    try {
      for (const [index, photo] of taken.entries()) {
        await onStored(
          await uploadFile(photo, share => setProgress((index + share) / taken.length))
        );
      }
    } finally {
      setProgress(undefined);
    }
    if (picked.length > room) {
      throw new Problem(
        `There was room for only ${counted(room, 'photo')}, so the rest were left out`
      );
    }
  }
  return { uploading: progress !== undefined, progress: progress ?? 0, addPhotos };
}

/** Saves or shares what a route produces, such as a CSV. */
export async function exportFrom<Key extends ReadKey>(
  key: Key,
  input: RouteInput<Key>,
  fileName: string
) {
  const bytes: unknown = await callRoute(key, input, { responseType: 'arraybuffer' });
  await offerFile(fileName.replace(/[\\/:*?"<>|#%]/g, '-'), bytes as ArrayBuffer);
}
