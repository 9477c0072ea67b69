// A photo picked in a browser is sent as it is.

import type { ImagePickerAsset } from 'expo-image-picker';
import { checkSize } from './upload.service';

export async function asUploadable(asset: ImagePickerAsset) {
  const { uri, fileName, mimeType = 'image/jpeg', fileSize } = asset;
  return checkSize({ uri, name: fileName ?? 'photo', mediaType: mimeType, size: fileSize });
}
