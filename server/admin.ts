// The operator's commands: `npm run admin -- <command>`.

import { createServer } from 'node:http';
import { features } from './features';
import { forgetProvider, makeAdmin } from './features/sign-in/operator-commands';
import { openMigrated } from './open-migrated';
import { createLog } from './platform/log';
import { runProgram } from './platform/program';
import { createRealtime } from './platform/realtime';
import { transact } from './platform/runtime';
import type { SystemTx } from './platform/scope';
import { collegeFrom, collegeSettings, readSettings } from './settings';

const usage = `Commands:
  make-admin <address> <name>   Enrols an administrator, or makes a member one
  change-provider --yes         Signs everyone out, and unbinds every account from its login`;

function commandFrom([name, first, ...rest]: string[]): (tx: SystemTx) => Promise<string> {
  if (name === 'make-admin' && first) return tx => makeAdmin(tx, first, rest.join(' '));
  if (name === 'change-provider' && first === '--yes') return forgetProvider;
  throw new Error(usage);
}

runProgram(async () => {
  const command = commandFrom(process.argv.slice(2));
  const settings = readSettings(collegeSettings, process.env);
  const log = createLog('error');
  const database = await openMigrated(settings.DATABASE_URL, log);
  // It never listens. It only tells running servers which sockets to close.
  const realtime = createRealtime(database.pool, async () => null, log);
  realtime.attach(createServer());
  const runtime = {
    college: collegeFrom(settings),
    database,
    features,
    realtime,
    log,
    push: null,
    clock: () => new Date(),
    wakeJob() {},
  };

  console.log(await transact(runtime, null, command));
  await realtime.close();
  await database.close();
});
