// The member's files on this phone, in the documents folder, which the system never empties.
// Callers store only names, because iOS moves that folder when the app is updated.

import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

const folder = () => new Directory(Paths.document, 'member-files');

export async function keepFile(name: string, sourceUri: string) {
  folder().create({ idempotent: true });
  await new File(sourceUri).copy(new File(folder(), name), { overwrite: true });
}

/** An address to show or upload the file by, for this run of the app. */
export async function keptFileUri(name: string) {
  const file = new File(folder(), name);
  return file.exists ? file.uri : null;
}

export async function removeKeptFile(name: string) {
  const file = new File(folder(), name);
  if (file.exists) file.delete();
}

export async function eraseKeptFiles() {
  if (folder().exists) folder().delete();
  await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
}
