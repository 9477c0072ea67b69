// Takes, chooses or removes one's own photo.

import { useState } from 'react';
import { ActionSheet, Button } from '@/components/ui';
import { usePhotoUploads } from '@/hooks/useFiles';
import { useChangeMe, useMe } from '@/hooks/useMe';
import { askToRemove } from '@/lib/questions';
import type { PhotoSource } from '@/services/picker.service';

export function PhotoControl() {
  const hasPhoto = useMe().photoUrl !== null;
  const changeMe = useChangeMe();
  const { addPhotos, uploading } = usePhotoUploads();
  const [choosing, setChoosing] = useState(false);
  const from = (source: PhotoSource) => () =>
    addPhotos(source, 1, ({ id }) => changeMe({ photoId: id }));

  return (
    <>
      <Button
        variant="plain"
        icon="camera-outline"
        label={hasPhoto ? 'Change photo' : 'Add a photo'}
        busy={uploading}
        onPress={() => setChoosing(true)}
      />
      {choosing && (
        <ActionSheet
          title="Your photo"
          onClose={() => setChoosing(false)}
          actions={[
            { label: 'Take a photo', icon: 'camera-outline', run: from('camera') },
            { label: 'Choose from library', icon: 'images-outline', run: from('library') },
            hasPhoto && {
              label: 'Remove photo',
              icon: 'trash-outline',
              tone: 'danger',
              run: async () =>
                (await askToRemove('your photo', 'Your initials show in its place.')) &&
                changeMe({ photoId: null }),
            },
          ]}
        />
      )}
    </>
  );
}
