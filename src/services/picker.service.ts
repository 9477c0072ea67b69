// Takes photos and documents from the camera, the photo library or the device's files.

import { getDocumentAsync } from 'expo-document-picker';
import * as ImagePicker from 'expo-image-picker';
import { openSettings } from 'expo-linking';
import { Problem } from '@/lib/failure';
import { ask, sheetsSettled } from '@/store/feedback.store';
import { asUploadable } from './photo.service';
import { checkSize, type LocalFile } from './upload.service';

export type PhotoSource = 'camera' | 'library';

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
