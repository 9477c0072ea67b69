// Turns a picked photo into a JPEG: phones hand over HEIC, which the server can't read.

import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { ImagePickerAsset } from 'expo-image-picker';
import type { LocalFile } from './upload.service';

// More than the server keeps. At full size, a 48-megapixel photo can pass the limit on a file.
const LONGEST_EDGE = 4096;

export async function asUploadable(asset: ImagePickerAsset): Promise<LocalFile> {
  const editing = ImageManipulator.manipulate(asset.uri);
  const longer = asset.width > asset.height ? 'width' : 'height';
  if (asset[longer] > LONGEST_EDGE) editing.resize({ [longer]: LONGEST_EDGE });
  const image = await editing.renderAsync();
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.8 });
  editing.release();
  image.release();
  return { uri, name: 'photo.jpg', mediaType: 'image/jpeg' };
}
