// A form's photos. Each uploads as it is picked, so the form holds only ids and URLs.

import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import {
  Field,
  Icon,
  IconButton,
  Inline,
  ProgressBar,
  Text,
  Touchable,
  ZoomablePhoto,
  type IconName,
} from '@/components/ui';
import type { PhotoUploads } from '@/hooks/useFiles';
import { messageOf } from '@/lib/failure';
import { radius, space, themedStyles } from '@/theme';
import { useField, type FieldProps } from './useField';

interface AttachedPhoto {
  id: string;
  url: string;
}

const SIDE = 96;

export function AddTile({
  label,
  icon,
  onPress,
}: {
  label: string;
  icon: IconName;
  onPress: () => unknown;
}) {
  return (
    <Touchable onPress={onPress} style={useStyles().add}>
      <Icon name={icon} size={24} color="brand" />
      <Text variant="label" color="brand">
        {label}
      </Text>
    </Touchable>
  );
}

interface Props<Values extends FieldValues> extends FieldProps<Values, AttachedPhoto[]> {
  most: number;
  /** From `usePhotoUploads`. The form holds it, to keep from being sent while `uploading`. */
  uploads: PhotoUploads;
}

export function PhotosField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  most,
  uploads,
}: Props<Values>) {
  const styles = useStyles();
  const { value, onChange, error } = useField(control, name);
  const photos: AttachedPhoto[] = value;
  const [failure, setFailure] = useState<string>();
  const room = most - photos.length;

  function add(source: 'camera' | 'library') {
    let all = photos;
    setFailure(undefined);
    uploads
      .addPhotos(source, room, ({ id, url }) => onChange((all = [...all, { id, url }])))
      .catch(problem => setFailure(messageOf(problem)));
  }

  return (
    <Field
      label={`${label} (up to ${most})`}
      hint={room ? hint : `That's all ${most}. Remove one to add another.`}
      error={failure ?? error}
    >
      <Inline gap="md" wrap>
        {photos.map((photo, index) => (
          <View key={photo.id}>
            <ZoomablePhoto url={photo.url} label={`Photo ${index + 1}`} side={SIDE} />
            <View style={styles.remove}>
              <IconButton
                label={`Remove photo ${index + 1}`}
                icon="close"
                disabled={uploads.uploading}
                onPress={() => void onChange(photos.filter(other => other !== photo))}
              />
            </View>
          </View>
        ))}
        {room > 0 && !uploads.uploading && (
          <>
            <AddTile label="Camera" icon="camera-outline" onPress={() => add('camera')} />
            <AddTile label="Library" icon="images-outline" onPress={() => add('library')} />
          </>
        )}
      </Inline>
      {uploads.uploading && <ProgressBar label="Uploading" share={uploads.progress} />}
    </Field>
  );
}

const useStyles = themedStyles(colors => ({
  add: {
    minWidth: SIDE,
    minHeight: SIDE,
    padding: space.sm,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    borderRadius: radius.control,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.fieldLine,
  },
  remove: { position: 'absolute', top: -space.xs, right: -space.sm },
}));
