// Short-lived files in the phone's cache folder, for what only takes a file's address.

import { Directory, File, Paths } from 'expo-file-system';
import { randomUUID } from '@/lib/ids';

const OWN_FOLDER = 'scratch';
/** Where Expo's libraries leave their copies of what was picked. */
const pickerFolders = ['ImagePicker', 'ImageManipulator', 'DocumentPicker'];

const remove = (folder: Directory) => void (folder.exists && folder.delete());

export async function scratchFile(name: string, contents: ArrayBuffer | string) {
  const folder = new Directory(Paths.cache, OWN_FOLDER, randomUUID());
  folder.create({ intermediates: true });
  const file = new File(folder, name);
  file.create();
  file.write(typeof contents === 'string' ? contents : new Uint8Array(contents));
  return { uri: file.uri, discard: () => remove(folder) };
}

export const openFile = (uri: string): Promise<Pick<Blob, 'text' | 'arrayBuffer'>> =>
  Promise.resolve(new File(uri));

export function eraseScratchFiles() {
  for (const name of [OWN_FOLDER, ...pickerFolders]) remove(new Directory(Paths.cache, name));
}
