// Sends a file from the device to the server.

import { Platform } from 'react-native';
import type { StoredFile } from '@domain/contract/files';
import { fileTooLarge, limits } from '@domain/rules/limits';
import { Problem } from '@/lib/failure';
import { transfer } from './http.service';

export interface LocalFile {
  uri: string;
  name: string;
  mediaType: string;
  size?: number;
}

/** Saves sending a file that the server would refuse. */
export function checkSize(file: LocalFile) {
  if (file.size && file.size > limits.fileBytes) throw new Problem(fileTooLarge);
  return file;
}

export async function formWith(file: LocalFile) {
  const { uri, name, mediaType } = checkSize(file);
  const form = new FormData();
  if (Platform.OS === 'web') form.append('file', await (await fetch(uri)).blob(), name);
  // React Native's XMLHttpRequest reads the file from its address.
  else form.append('file', { uri, name, type: mediaType } as unknown as Blob);
  return { method: 'post', data: form, headers: { 'Content-Type': 'multipart/form-data' } };
}

export const uploadFile = async (file: LocalFile, onProgress?: (share: number) => void) =>
  transfer<StoredFile>({ url: '/files', ...(await formWith(file)) }, onProgress);
