// Backs up and restores with PostgreSQL's own tools, as the operator's page says to.

import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

const run = promisify(execFile);

/** A dump from each release, which every later one must open. */
export const fixtureFolder = 'dev/fixtures';

export const dumpTo = (file: string, databaseUrl: string) =>
  run('pg_dump', ['--format=custom', `--file=${file}`, databaseUrl]);

export const restoreFrom = (file: string, databaseUrl: string) =>
  run('pg_restore', ['--no-owner', '--exit-on-error', `--dbname=${databaseUrl}`, file]);
