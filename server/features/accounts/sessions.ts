// Sessions. A token reads `<user id>.<role>.<secret>`, and counts only while its digest has a row.

import DataLoader from 'dataloader';
import { and, eq, gt, inArray, lt, sql, type SQL } from 'drizzle-orm';
import type { Session } from '@domain/contract/accounts';
import { DAY, HOUR, MINUTE } from '@domain/rules/college-time';
import type { Role } from '@domain/rules/roles';
import type { Db } from '@server/platform/database/connection';
import { anyOf, arg, callTime } from '@server/platform/database/prepared';
import { presented } from '@server/platform/database/presented';
import type { Job } from '@server/platform/jobs';
import type { Authenticate } from '@server/platform/realtime';
import type { Actor, Scope, SystemTx } from '@server/platform/scope';
import { digestOf, newSecret } from '@server/platform/secrets';
import { loadMe } from './queries';
import { sessions, users } from './tables';

// Longer than the summer break, and renewed by use.
const LIFETIME = 120 * DAY;

const sessionFields = {
  id: users.id,
  name: users.name,
  role: users.role,
  sessionId: sessions.id,
  digest: sessions.tokenDigest,
  needsRenewal: sql<boolean>`${sessions.expiresAt} < ${arg('renewBefore')}`,
};

const selectLiveSessions = presented(sessionFields, select =>
  select
    .from(sessions)
    .innerJoin(
      users,
      and(eq(users.id, sessions.userId), eq(users.role, sessions.role), users.active)
    )
    .where(and(eq(sessions.tokenDigest, anyOf('digests')), gt(sessions.expiresAt, callTime)))
);

/** Checks every token against the database. Those that arrive together share one query. */
export function createAuthenticator(db: Db, clock: () => Date): Authenticate {
  async function lookUp(digests: readonly string[]) {
    const now = clock();
    const expiresAt = new Date(+now + LIFETIME);
    const renewBefore = new Date(+expiresAt - DAY);
    const rows = await selectLiveSessions({ db, now }, { digests, renewBefore });
    const due = rows.filter(row => row.needsRenewal).map(row => row.sessionId);
    if (due.length) await db.update(sessions).set({ expiresAt }).where(inArray(sessions.id, due));
    const byDigest = new Map(rows.map(row => [row.digest, row]));
    return digests.map(digest => byDigest.get(digest) ?? null);
  }
  const loader = new DataLoader<string, Actor | null>(lookUp, {
    cache: false,
    batchScheduleFn: setImmediate,
  });
  return token => loader.load(digestOf(token));
}

export async function openSession(
  scope: Scope,
  { id, role }: { id: string; role: Role },
  secret = newSecret()
): Promise<Session> {
  const { db, now } = scope;
  const token = `${id}.${role}.${secret}`;
  const expiresAt = new Date(+now + LIFETIME);
  await db
    .update(users)
    .set({ firstSignInAt: sql`coalesce(${users.firstSignInAt}, ${now})` })
    .where(eq(users.id, id));
  await db
    .insert(sessions)
    .values({ tokenDigest: digestOf(token), userId: id, role, expiresAt })
    .onConflictDoUpdate({ target: sessions.tokenDigest, set: { expiresAt } });
  return { token, user: await loadMe(scope, id) };
}

/** Their sockets and push tokens go with them. */
async function endSessions(tx: SystemTx, which: SQL) {
  const ended = await tx.db.delete(sessions).where(which).returning({ id: sessions.id });
  tx.disconnect(ended.map(session => session.id));
}

export const endSession = (tx: SystemTx, id: string) => endSessions(tx, eq(sessions.id, id));

export const endSessionsOf = (tx: SystemTx, userId: string) =>
  endSessions(tx, eq(sessions.userId, userId));

export const endEverySession = (tx: SystemTx) => endSessions(tx, sql`true`);

export const clearExpiredSessions: Job = {
  name: 'clear expired sessions',
  everyMs: HOUR,
  run: ({ database, clock }) => database.db.delete(sessions).where(lt(sessions.expiresAt, clock())),
};

/** Word of an ended session can be lost between processes, like any event. */
export const closeStaleSockets: Job = {
  name: 'close stale sockets',
  everyMs: MINUTE,
  run: ({ realtime }) => realtime.checkSessions(),
};
