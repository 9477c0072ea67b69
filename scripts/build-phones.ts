// Exports the iOS and Android bundles into dist/phones.

import { existsSync } from 'node:fs';
import { runProgram } from '@server/platform/program';
import { exportApp } from './expo';
import { assertNoStandIns } from './release-check';

// The Hermes compiler has no build for Linux on Arm.
const lacksCompiler = process.platform === 'linux' && process.arch !== 'x64';

runProgram(async () => {
  if (existsSync('.env')) process.loadEnvFile();
  const apiUrl = process.env.API_URL ?? '';
  // As in a store build, the debugging tables go into a source map rather than the bytecode.
  const flags = [lacksCompiler ? '--no-bytecode' : '--source-maps'];
  exportApp('dist/phones', { platforms: ['ios', 'android'], apiUrl, flags });
  assertNoStandIns('dist/phones');
  if (!apiUrl)
    console.warn(
      'API_URL is not set, so this shows only that the app bundles. A store build needs it: see docs/phones.md.'
    );
});
