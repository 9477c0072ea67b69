// Hands a file made by the server, such as a CSV, to the phone's share sheet.

import { shareAsync } from 'expo-sharing';
import { sheetsSettled } from '@/store/feedback.store';
import { scratchFile } from './scratch-files.service';

export async function offerFile(name: string, contents: ArrayBuffer | string) {
  // It stays until sign-out: on Android, the chosen app may read it after the sheet has closed.
  const { uri } = await scratchFile(name, contents);
  await sheetsSettled();
  await shareAsync(uri);
}
