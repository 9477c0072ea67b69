// Android may kill the app behind the camera. A form saves itself before a picker opens, and this
// hands it the photo when it is next opened.

import { useEffect, useEffectEvent } from 'react';
import { recoverPhotos } from '@/services/picker.service';
import type { LocalFile } from '@/services/upload.service';
import { useDrafts } from '@/store/drafts.store';
import { showFailure } from './useAction';

export function usePickerGuard(formId: string, onRecovered: (photo: LocalFile) => Promise<void>) {
  const recover = useEffectEvent(async () => {
    if (useDrafts.getState().pickingFor !== formId) return;
    useDrafts.setState({ pickingFor: null });
    for (const photo of await recoverPhotos()) await onRecovered(photo);
  });
  useEffect(() => void recover().catch(showFailure), []);

  return async function whilePicking<Picked>(pick: () => Promise<Picked>) {
    // This resolves once the whole store is on the disk.
    await useDrafts.setState({ pickingFor: formId });
    return pick().finally(() => useDrafts.setState({ pickingFor: null }));
  };
}
