// Where to show a receipt from.

import { useQuery } from '@tanstack/react-query';
import { fileUrl } from '@domain/rules/addresses';
import { download } from '@/services/http.service';
import { keptFileUri } from '@/services/kept-files.service';
import type { DraftReceipt } from '@/store/drafts.store';
import { useContents } from './useContents';
import type { Read } from './useRead';

export const useReceiptUrl = (receipt: DraftReceipt) =>
  useQuery({
    queryKey: ['receipt', receipt],
    queryFn: () =>
      receipt.keptAs === undefined ? fileUrl(receipt.fileId) : keptFileUri(receipt.keptAs),
  }).data;

/** The address of a copy on this device, which lasts as long as the component. */
export function usePdfReceipt(fileId: string): Read<string> {
  const { data, ...read } = useContents(() => download(`/files/${fileId}`));
  return { ...read, data: data && 'uri' in data ? data.uri : undefined };
}
