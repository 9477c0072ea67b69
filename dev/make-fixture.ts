// `npm run db:fixture`: dumps the demo college as this version stores it.

import { execFileSync } from 'node:child_process';
import { mkdirSync } from 'node:fs';
import { runProgram } from '@server/platform/program';
import { version } from '../package.json';
import { seedDemoCollege } from './demo';
import { dumpTo, fixtureFolder } from './server/backups';
import { createOwnedDatabase, openMigrated } from './server/databases';
import { enrolTestLogins } from './server/email-sign-in';

runProgram(async () => {
  if (!execFileSync('pg_dump', ['--version']).includes(') 15.')) {
    throw new Error(
      "Put PostgreSQL 15's pg_dump on the PATH: it can't restore a later one's dump."
    );
  }
  const file = `${fixtureFolder}/college-${version}.dump`;
  const { url, drop } = await createOwnedDatabase();
  try {
    const { db, close } = await openMigrated(url);
    await enrolTestLogins(db).finally(close);
    await seedDemoCollege(url);
    mkdirSync(fixtureFolder, { recursive: true });
    await dumpTo(file, url);
  } finally {
    await drop();
  }
  console.log(`Wrote ${file}`);
});
