// Bundles the server into dist/server, with its migrations and a list of its own dependencies.

import { cpSync, rmSync, writeFileSync } from 'node:fs';
import { buildSync } from 'esbuild';
import { dependencies, engines, name, version } from '../server/package.json';
import { assertNoStandIns } from './release-check';

const outdir = 'dist/server';

rmSync(outdir, { recursive: true, force: true });
buildSync({
  entryPoints: ['server/main.ts', 'server/admin.ts'],
  outdir,
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  external: Object.keys(dependencies),
  logLevel: 'warning',
});
cpSync('server/migrations', `${outdir}/migrations`, { recursive: true });
// Installing from the copy keeps these tested versions, and drops what the server doesn't need.
cpSync('package-lock.json', `${outdir}/package-lock.json`);
writeFileSync(
  `${outdir}/package.json`,
  JSON.stringify({ name, version, private: true, type: 'module', engines, dependencies }, null, 2)
);
assertNoStandIns(outdir);
