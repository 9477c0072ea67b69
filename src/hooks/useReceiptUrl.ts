// Where to show a draft's receipt from.

import { useQuery } from '@tanstack/react-query';
import { fileUrl } from '@domain/rules/addresses';
import { keptFileUri } from '@/services/kept-files.service';
import type { DraftReceipt } from '@/store/drafts.store';

export const useReceiptUrl = (receipt: DraftReceipt) =>
  useQuery({
    queryKey: ['receipt', receipt],
    queryFn: () =>
      receipt.keptAs === undefined ? fileUrl(receipt.fileId) : keptFileUri(receipt.keptAs),
  }).data;
