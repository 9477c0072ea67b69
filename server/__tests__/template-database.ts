// Migrates one database for the run. Each test gets its own copy.

import { createScratchDatabase, openMigrated } from '../../dev/server/databases';
import { enrolTestLogins } from '../../dev/server/email-sign-in';

export default async function setup({ provide }) {
  const template = await createScratchDatabase();
  const database = await openMigrated(template.url);
  await enrolTestLogins(database.db);
  await database.close();
  provide('templateUrl', template.url);
  return template.drop;
}
