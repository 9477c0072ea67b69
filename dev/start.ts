// `npm run dev`: the server with its stand-ins and, with --app, Expo beside it.

import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';
import cors from 'cors';
import { users } from '@server/features/accounts/tables';
import { createLog } from '@server/platform/log';
import { onShutdown, runProgram } from '@server/platform/program';
import { commonSettings, readSettings } from '@server/settings';
import { expoCli, expoEnv } from '../scripts/expo';
import { seedDemoCollege } from './demo';
import { devDatabaseUrl, ensureDevDatabase, openMigrated } from './server/databases';
import { startDevServer } from './server/dev-server';
import { enrolTestLogins } from './server/email-sign-in';
import { fakePushSender } from './server/fake-push';

const appPort = process.env.APP_PORT || '8081';

async function seedOnce(withDemo: boolean) {
  const { db, close } = await openMigrated(devDatabaseUrl);
  const isNew = (await db.$count(users)) === 0;
  if (isNew) await enrolTestLogins(db);
  await close();
  if (!isNew || !withDemo) return;
  console.log('Filling the demo college…');
  await seedDemoCollege(devDatabaseUrl);
}

function lanAddress() {
  const outward = Object.values(networkInterfaces())
    .flat()
    .find(net => net?.family === 'IPv4' && !net.internal);
  if (!outward) throw new Error('This computer is not on a network that a phone could reach');
  return outward.address;
}

function startExpo(apiUrl: string, lan: boolean) {
  const args = [expoCli, 'start', 'dev', '--port', appPort, lan ? '--lan' : '--localhost'];
  return spawn(process.execPath, args, {
    stdio: ['ignore', 'inherit', 'inherit'],
    env: {
      ...expoEnv,
      API_URL: apiUrl,
      EXPO_UNSTABLE_HEADLESS: '1',
      EXPO_NO_TYPESCRIPT_SETUP: '1',
    },
  });
}

runProgram(async () => {
  const flag = { type: 'boolean', default: false } as const;
  const { app, empty, lan } = parseArgs({ options: { app: flag, empty: flag, lan: flag } }).values;
  const settings = readSettings(commonSettings, { ...process.env, DATABASE_URL: devDatabaseUrl });
  await ensureDevDatabase();
  await seedOnce(!empty);

  const host = lan ? lanAddress() : 'localhost';
  const appOrigins = [host, 'localhost', '127.0.0.1'].map(name => `http://${name}:${appPort}`);
  const server = await startDevServer(devDatabaseUrl, {
    host: lan ? '0.0.0.0' : '127.0.0.1',
    port: settings.PORT,
    rateLimitPerMinute: settings.RATE_LIMIT_PER_MINUTE,
    log: createLog(settings.LOG_LEVEL),
    push: fakePushSender(push =>
      console.log(`Push to ${push.token} [${push.channel}] ${push.title}: ${push.body}`)
    ),
    middleware: [cors({ origin: appOrigins, maxAge: 600 })],
  });

  const apiUrl = `http://${host}:${server.port}`;
  const expo = app ? startExpo(apiUrl, lan) : undefined;
  const expoEnded = expo && once(expo, 'exit');
  onShutdown(() => {
    expo?.kill();
    return Promise.all([server.stop(), expoEnded]);
  });
  void expoEnded?.then(() => process.emit('SIGTERM'));

  console.log(`The API is at ${apiUrl}/api/v1`);
  if (app) console.log(`Open ${appOrigins[0]}`);
  if (lan) console.log('Anyone on this network can use the test logins.');
});
