// Hands a file made by the server, such as a CSV, to the phone's share sheet.

import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export async function offerFile(name: string, bytes: ArrayBuffer) {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  await file.write(new Uint8Array(bytes));
  await shareAsync(file.uri);
}
