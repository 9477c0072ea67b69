// A picture from the server or the device.

import { Image, type ImageProps } from 'expo-image';
import { useImageSource } from '@/hooks/useImageSource';

interface Props extends Pick<ImageProps, 'style' | 'contentFit' | 'onLoad'> {
  url: string;
  /** Empty for a picture that only decorates. */
  label: string;
  size?: 'full' | 'thumb';
}

export function Photo({ url, label, size = 'thumb', ...rest }: Props) {
  // Without the key, a recycled list row shows its previous photo while this one loads.
  return (
    <Image
      source={useImageSource(url, size)}
      recyclingKey={url}
      accessibilityLabel={label}
      {...rest}
    />
  );
}
