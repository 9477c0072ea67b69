// Opens the database for a production entry, and brings it up to date.

import { join } from 'node:path';
import { openDatabase } from './platform/database/connection';
import { describeUnreachable } from './platform/database/faults';
import type { Log } from './platform/log';

export async function openMigrated(url: string, log: Log) {
  const database = openDatabase(url, log);
  await database.applyMigrations(join(import.meta.dirname, 'migrations')).catch(error => {
    throw new Error(describeUnreachable(url, error));
  });
  return database;
}
