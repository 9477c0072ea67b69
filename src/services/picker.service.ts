// Takes photos and documents from the camera, the photo library or the device's files.

import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { openSettings } from 'expo-linking';
import { Platform } from 'react-native';
import { Problem } from '@/lib/failure';
import { ask, sheetsSettled } from '@/store/feedback.store';
import { checkSize, type LocalFile } from './upload.service';

export type PhotoSource = 'camera' | 'library';

// More than the server keeps. At full size, a 48-megapixel photo can pass the limit on a file.
const LONGEST_EDGE = 4096;

async function explainDenial(source: PhotoSource) {
  const thing = source === 'camera' ? 'camera' : 'photos';
  const accepted = await ask({
    title: `Verandah can't use your ${thing}`,
    message: `To add a photo this way, allow access to your ${thing} in Settings.`,
    accept: 'Open Settings',
    decline: 'Not now',
  });
  if (accepted) await openSettings();
  return [];
}

async function asUploadable(asset: ImagePicker.ImagePickerAsset): Promise<LocalFile> {
  if (Platform.OS === 'web') {
    const { uri, fileName, mimeType = 'image/jpeg', fileSize } = asset;
    return checkSize({ uri, name: fileName ?? 'photo', mediaType: mimeType, size: fileSize });
  }
  const editing = ImageManipulator.manipulate(asset.uri);
  const longer = asset.width > asset.height ? 'width' : 'height';
  if (asset[longer] > LONGEST_EDGE) editing.resize({ [longer]: LONGEST_EDGE });
  const image = await editing.renderAsync();
  // Phones hand over HEIC, which the server can't read.
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.8 });
  editing.release();
  image.release();
  return { uri, name: 'photo.jpg', mediaType: 'image/jpeg' };
}

/** One at a time, since each is held in memory uncompressed. */
async function allUploadable(assets: ImagePicker.ImagePickerAsset[] | null) {
  const files: LocalFile[] = [];
  for (const asset of assets ?? []) files.push(await asUploadable(asset));
  return files;
}

/** Gives nothing when the member backs out. A browser can't limit how many are chosen. */
export async function pickPhotos(source: PhotoSource, most = 1): Promise<LocalFile[]> {
  await sheetsSettled();
  if (source === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted) {
    return explainDenial(source);
  }
  const launch =
    source === 'camera' ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
  try {
    const { assets } = await launch({
      mediaTypes: 'images',
      allowsMultipleSelection: most > 1,
      selectionLimit: most,
    });
    return await allUploadable(assets);
  } catch (error) {
    if (error instanceof Problem) throw error;
    if (/permission/i.test(String(error))) return explainDenial(source);
    throw new Problem("That isn't a picture. Choose a JPEG or PNG photo.");
  }
}

/** What was being picked when Android killed the app behind the camera or the library. */
export async function recoverPhotos(): Promise<LocalFile[]> {
  const result = await ImagePicker.getPendingResultAsync();
  return allUploadable(result && 'assets' in result ? result.assets : null);
}

export async function pickDocument(mediaTypes: string[]): Promise<LocalFile | undefined> {
  const asset = (await getDocumentAsync({ type: mediaTypes, base64: false })).assets?.[0];
  if (!asset) return undefined;
  const { uri, name, mimeType, size } = asset;
  return checkSize({ uri, name, mediaType: mimeType || 'application/octet-stream', size });
}
