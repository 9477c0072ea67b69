// The form of a new service request, which comes back if the app was killed behind the camera.

import { useEffect, useState } from 'react';
import { uploadFile } from '@/services/upload.service';
import { useDrafts, type RequestValues } from '@/store/drafts.store';
import { useEntryForm } from './useEntryForm';
import { usePhotoUploads, type PhotoUploads } from './useFiles';
import { useMe } from './useMe';
import { usePickerGuard } from './usePickerGuard';
import { requestReads } from './useRequests';
import { useWrite } from './useWrite';

export function useRequestForm(onSubmitted: () => void) {
  const create = useWrite('POST /requests', requestReads);
  const { control, getValues, setValue, reset, submitWith } = useEntryForm<RequestValues>({
    category: 'maintenance',
    location: useMe().room ?? '',
    description: '',
    photoIds: [],
    urgent: false,
    mayEnter: false,
  });

  const [interrupted] = useState(() => useDrafts.getState().request);
  useEffect(() => {
    if (interrupted) reset(interrupted, { keepDefaultValues: true });
    // A killed app never gets to this.
    return () => void useDrafts.setState({ request: null });
  }, [interrupted, reset]);

  const whilePicking = usePickerGuard('request', async photo => {
    const { id, url } = await uploadFile(photo);
    setValue('photoIds', [...getValues('photoIds'), { id, url }], { shouldDirty: true });
  });
  const unguarded = usePhotoUploads();
  const uploads: PhotoUploads = {
    ...unguarded,
    addPhotos(...choice) {
      useDrafts.setState({ request: getValues() });
      return whilePicking(() => unguarded.addPhotos(...choice));
    },
  };

  const submit = submitWith(async ({ photoIds, ...fields }) => {
    await create({ body: { ...fields, photoIds: photoIds.map(photo => photo.id) } });
    onSubmitted();
  });
  return { control, uploads, submit };
}
