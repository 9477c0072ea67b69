// Exports the web app into dist/web, with compressed copies for the server to send as they are.

import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { runProgram } from '@server/platform/program';
import { exportApp } from './expo';
import { addPdfViewer, addServiceWorker } from './offline-shell';
import { assertNoStandIns } from './release-check';

const folder = 'dist/web';
const compressible = /\.(m?js|css|html|ttf|wasm)$/;

async function compress(path: string) {
  const bytes = await readFile(path);
  const params = { [constants.BROTLI_PARAM_QUALITY]: 9 };
  await writeFile(`${path}.br`, await promisify(brotliCompress)(bytes, { params }));
  await writeFile(`${path}.gz`, await promisify(gzip)(bytes, { level: 9 }));
}

runProgram(async () => {
  exportApp(folder, { platforms: ['web'], apiUrl: '' });
  assertNoStandIns(folder);
  await addPdfViewer(folder);
  await addServiceWorker(folder);
  const names = await readdir(folder, { recursive: true });
  await Promise.all(
    names.filter(name => compressible.test(name)).map(name => compress(join(folder, name)))
  );
});
