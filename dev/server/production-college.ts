// A college of its own: the production build on a new database, with a real OpenID Connect
// provider and a stand-in push relay.

import { users } from '@server/features/accounts/tables';
import { seedDemoCollege } from '../demo';
import { createScratchDatabase, openMigrated } from './databases';
import { memberAt } from './dev-server';
import { enrolTestLogins } from './email-sign-in';
import { startLoginProvider } from './login-provider';
import { freePort } from './loopback';
import { productionEnv, startProcess } from './production-process';
import { startPushRelay } from './push-relay';

export async function startCollege({ demo = false } = {}) {
  const scratch = await createScratchDatabase();
  const { db, close } = await openMigrated(scratch.url);
  await enrolTestLogins(db);
  if (demo) await seedDemoCollege(scratch.url);
  const relay = await startPushRelay();
  const provider = await startLoginProvider(`http://127.0.0.1:${await freePort()}`);
  const env = {
    ...productionEnv(scratch.url, provider.settings),
    PUSH_RELAY_URL: relay.origin,
    // A script moves between screens faster than anyone may.
    RATE_LIMIT_PER_MINUTE: '100000',
  };
  const server = await startProcess(env);

  /** A REST client, to set a scene. `login` is the part of the address before the @. */
  const member = (login: string) => memberAt(server.origin, db, `${login}@college.example`);

  async function enrol(login: string, fields?: Partial<typeof users.$inferInsert>) {
    await db
      .insert(users)
      .values({ name: login, email: `${login}@college.example`, role: 'resident', ...fields });
    return member(login);
  }

  async function stop() {
    await Promise.all([server.stop(), provider.stop(), relay.stop(), close()]);
    await scratch.drop();
  }

  const { origin } = server;
  return { origin, databaseUrl: scratch.url, db, env, server, relay, member, enrol, stop };
}
