// Fails a build that holds a stand-in or a test login.

import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const devOnlyWords = [
  'college.example',
  'test-login',
  'TestLoginChooser',
  'stand-in-secret',
  'createFakePush',
  'fakePushSender',
];

export function assertNoStandIns(folder: string) {
  for (const name of readdirSync(folder, { recursive: true, encoding: 'utf8' })) {
    if (!/\.(js|hbc|html)$/.test(name)) continue;
    const bytes = readFileSync(join(folder, name));
    const word = devOnlyWords.find(candidate => bytes.includes(candidate));
    if (word) throw new Error(`${join(folder, name)} holds "${word}", which belongs in dev/ alone`);
  }
}
