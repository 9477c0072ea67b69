// Pushes the notifications that are due. A process claims a batch by putting off its due time, so
// no other sends it, a killed process only delays it, and a slow relay holds no lock or connection.

import { and, desc, eq, inArray, lte, sql } from 'drizzle-orm';
import { DAY } from '@domain/rules/college-time';
import { excerptOf } from '@domain/rules/text';
import type { Db } from '@server/platform/database/connection';
import { anyOf, args, callTime, prepared } from '@server/platform/database/prepared';
import type { Job } from '@server/platform/jobs';
import { MOST_PUSHES_AT_ONCE, RELAY_TIMEOUT_MS, type PushMessage } from '@server/platform/push';
import type { Runtime } from '@server/platform/runtime';
import type { SystemTx } from '@server/platform/scope';
import { sessions } from '../accounts/tables';
import { noteOutcome } from './push-health';
import { notifications, pushTokens } from './tables';

type Notification = typeof notifications.$inferSelect;
type Batch = Awaited<ReturnType<typeof claimBatch>>;

const CLAIMED_FOR_MS = 2 * RELAY_TIMEOUT_MS;
const RETRY_MS = 15_000;
const STALE_AFTER = DAY;
const MOST_DEVICES = 20;

function wordsFor({ category, title, body, link }: Notification) {
  // Lock screens are public, and even a link would tell the relay that someone has an appointment.
  return category === 'cases'
    ? { title: 'Verandah', body: 'You have an update', link: '/inbox' }
    : { title: excerptOf(title), body: excerptOf(body), link };
}

/** The most recently used first. */
const selectDevices = prepared(db =>
  db
    .select({ userId: pushTokens.userId, token: pushTokens.token, platform: pushTokens.platform })
    .from(pushTokens)
    .innerJoin(sessions, eq(sessions.id, pushTokens.sessionId))
    .where(eq(pushTokens.userId, anyOf('userIds')))
    .orderBy(desc(sessions.expiresAt))
);

// A plain `is not null` would tempt the planner to walk the whole outbox.
const isUnsent = sql`(${notifications.pushDueAt} is null) is false`;

const lockDue = prepared(db =>
  db
    .select()
    .from(notifications)
    .where(lte(notifications.pushDueAt, callTime))
    .orderBy(desc(notifications.isSafety), notifications.pushDueAt)
    .limit(MOST_PUSHES_AT_ONCE)
    .for('update', { skipLocked: true })
);

/** A push that was dropped meanwhile stays dropped. */
const setDue = prepared(db =>
  db
    .update(notifications)
    .set(args('pushDueAt'))
    .where(and(eq(notifications.id, anyOf('ids')), isUnsent))
);

/** As many as fit in one request to the relay, so that a batch never half succeeds. */
async function claimBatch(db: Db, now: Date) {
  const batch = { ids: [] as string[], messages: [] as PushMessage[] };
  const due = await lockDue({ db, now });
  if (!due.length) return batch;

  const devices = await selectDevices({ db }, { userIds: due.map(({ userId }) => userId) });
  for (const notification of due) {
    const isFresh = +now - +notification.createdAt < STALE_AFTER;
    const messages = devices
      .filter(device => isFresh && device.userId === notification.userId)
      .slice(0, MOST_DEVICES)
      .map(({ token, platform }): PushMessage => ({
        token,
        platform,
        channel: notification.isSafety ? 'safety' : notification.category,
        ...wordsFor(notification),
      }));
    if (batch.messages.length + messages.length > MOST_PUSHES_AT_ONCE) break;
    batch.ids.push(notification.id);
    batch.messages.push(...messages);
  }
  await setDue({ db }, { ids: batch.ids, pushDueAt: new Date(+now + CLAIMED_FOR_MS) });
  return batch;
}

/** Tells whether the relay took it. */
async function deliver({ database, push, clock, log }: Runtime, { ids, messages }: Batch) {
  const retryAt = new Date(+clock() + RETRY_MS);
  const failures =
    push && messages.length
      ? await push
          .send(messages)
          .catch(err => void log.warn({ err }, 'Pushes failed and will be tried again'))
      : [];
  const refusal = failures?.find(({ isDead }) => !isDead);
  if (refusal)
    log.warn({ reason: refusal.error.replaceAll(refusal.token, '…') }, 'A push was refused');

  const tokensOf = (items: { token: string }[]) => items.map(({ token }) => token);
  const dead = tokensOf(failures?.filter(({ isDead }) => isDead) ?? []);
  const tried = messages.filter(({ token }) => !dead.includes(token));
  await database.transaction(async db => {
    await setDue({ db }, { ids, pushDueAt: failures ? null : retryAt });
    if (dead.length) await db.delete(pushTokens).where(inArray(pushTokens.token, dead));
    await noteOutcome(db, clock(), tried, tokensOf(failures ?? messages));
  });
  return failures !== undefined;
}

/** For news that has been overtaken. It stays in the inbox. */
export const dropUnsentPushes = ({ db }: SystemTx, sourceId: string) =>
  db
    .update(notifications)
    .set({ pushDueAt: null })
    .where(and(eq(notifications.sourceId, sourceId), isUnsent));

export const sendPushes: Job = {
  name: 'send pushes',
  everyMs: 5000,
  async run(runtime, stopping) {
    while (!stopping.aborted) {
      const batch = await runtime.database.transaction(db => claimBatch(db, runtime.clock()));
      if (!batch.ids.length || !(await deliver(runtime, batch))) return;
    }
  },
};
