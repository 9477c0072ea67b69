// Takes photos and documents from the camera, the photo library or the device's files.

import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { openSettings } from 'expo-linking';
import { Platform } from 'react-native';
import { Problem } from '@/lib/failure';
import { ask } from '@/store/feedback.store';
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

async function asUploadable(asset: ImagePicker.ImagePickerAsset): Promise<LocalFile> {
  if (Platform.OS === 'web') {
    const { uri, fileName, mimeType = 'image/jpeg', fileSize } = asset;
    return checkSize({ uri, name: fileName ?? 'photo', mediaType: mimeType, size: fileSize });
  }
  // Phones hand over HEIC, which the server can't read.
  const image = await ImageManipulator.manipulate(asset.uri).renderAsync();
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.8 });
  return { uri, name: 'photo.jpg', mediaType: 'image/jpeg' };
}

/** Gives nothing when the member backs out. A browser can't limit how many are chosen. */
export async function pickPhotos(source: PhotoSource, most = 1): Promise<LocalFile[]> {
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
    return await Promise.all((assets ?? []).map(asUploadable));
  } catch (error) {
    if (error instanceof Problem) throw error;
    if (/permission/i.test(String(error))) return explainDenial(source);
    throw new Problem("That isn't a picture. Choose a JPEG or PNG photo.");
  }
}

/** What was being picked when Android killed the app behind the camera or the library. */
export async function recoverPhotos(): Promise<LocalFile[]> {
  const result = await ImagePicker.getPendingResultAsync();
  const assets = result && 'assets' in result ? result.assets : null;
  return Promise.all((assets ?? []).map(asUploadable));
}

export async function pickDocument(mediaTypes: string[]): Promise<LocalFile | undefined> {
  const asset = (await getDocumentAsync({ type: mediaTypes, base64: false })).assets?.[0];
  if (!asset) return undefined;
  const { uri, name, mimeType, size } = asset;
  return checkSize({ uri, name, mediaType: mimeType || 'application/octet-stream', size });
}
