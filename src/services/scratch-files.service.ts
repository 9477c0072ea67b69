// Short-lived files in the phone's cache folder, for what only takes a file's address.

import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';

export async function scratchFile(extension: string, contents: ArrayBuffer | string) {
  const file = new File(Paths.cache, `${randomUUID()}.${extension}`);
  file.create();
  await file.write(typeof contents === 'string' ? contents : new Uint8Array(contents));
  return { uri: file.uri, discard: () => void (file.exists && file.delete()) };
}

export const openFile = (uri: string): Promise<Pick<Blob, 'text' | 'arrayBuffer'>> =>
  Promise.resolve(new File(uri));
