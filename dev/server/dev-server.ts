// The real server, with stand-ins for its outside parts.

import { createServer, type ServerParts } from '@server/create-server';
import { createLog } from '@server/platform/log';
import { apiClient } from '../api-client';
import { devCollege } from '../college';
import { openMigrated } from './databases';
import { emailSignIn, sessionByEmail } from './email-sign-in';
import type { Db } from '@server/platform/database/connection';

export type Member = Awaited<ReturnType<typeof memberAt>>;

/** A member with a session and a client, on any server that uses this database. */
export async function memberAt(origin: string, db: Db, email: string, now = new Date()) {
  const { token, user } = await sessionByEmail({ db, now, college: devCollege }, email);
  return { ...user, token, ...apiClient(origin, token) };
}

export async function startDevServer(databaseUrl: string, parts: Partial<ServerParts> = {}) {
  const log = parts.log ?? createLog('warn');
  const server = await createServer({
    college: devCollege,
    database: await openMigrated(databaseUrl, log),
    signIn: emailSignIn,
    push: null,
    log,
    clock: () => new Date(),
    host: '127.0.0.1',
    port: 0,
    rateLimitPerMinute: 1_000_000,
    ...parts,
  });
  return { ...server, db: server.runtime.database.db, origin: `http://127.0.0.1:${server.port}` };
}
