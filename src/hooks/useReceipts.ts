// Where to show a receipt from.

import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { fileUrl } from '@domain/rules/addresses';
import { transfer } from '@/services/http.service';
import { keptFileUri } from '@/services/kept-files.service';
import { scratchFile } from '@/services/scratch-files.service';
import type { DraftReceipt } from '@/store/drafts.store';
import { showFailure } from './useAction';
import type { Read } from './useRead';

export const useReceiptUrl = (receipt: DraftReceipt) =>
  useQuery({
    queryKey: ['receipt', receipt],
    queryFn: () =>
      receipt.keptAs === undefined ? fileUrl(receipt.fileId) : keptFileUri(receipt.keptAs),
  }).data;

/** The address of a copy on this device, which lasts as long as the component. */
export function usePdfReceipt(fileId: string): Read<string> {
  const download = useQuery({
    queryKey: ['receipt', fileId],
    queryFn: () =>
      transfer<ArrayBuffer>({
        method: 'get',
        url: `/files/${fileId}`,
        responseType: 'arraybuffer',
      }),
    staleTime: 'static',
    gcTime: 0,
  });
  const [uri, setUri] = useState<string>();
  useEffect(() => {
    if (!download.data) return;
    const copy = scratchFile('pdf', download.data).catch(showFailure);
    void copy.then(file => setUri(file?.uri));
    return () => void copy.then(file => file?.discard());
  }, [download.data]);
  return { data: uri, error: download.error, refetch: download.refetch };
}
