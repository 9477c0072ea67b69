// Pushes the notifications that are due. Their rows stay locked while the relay is asked, so two
// processes never send the same one, and a killed process frees them at once.

import { desc, inArray, lte } from 'drizzle-orm';
import { DAY } from '@domain/rules/college-time';
import { excerptOf } from '@domain/rules/text';
import type { Db } from '@server/platform/database/connection';
import type { Job } from '@server/platform/jobs';
import type { PushMessage } from '@server/platform/push';
import type { Runtime } from '@server/platform/runtime';
import { noteOutcome } from './push-health';
import { notifications, pushTokens } from './tables';

type Notification = typeof notifications.$inferSelect;

const BATCH = 100;
const RETRY_MS = 15_000;
const STALE_AFTER = DAY;

function wordsFor({ category, title, body, link }: Notification) {
  // Lock screens are public, and even a link would tell the relay that someone has an appointment.
  return category === 'cases'
    ? { title: 'Verandah', body: 'You have an update', link: '/inbox' }
    : { title: excerptOf(title), body: excerptOf(body), link };
}

async function messagesFor(db: Db, due: Notification[]) {
  const userIds = due.map(notification => notification.userId);
  const devices = await db.select().from(pushTokens).where(inArray(pushTokens.userId, userIds));
  return due.flatMap(notification =>
    devices
      .filter(device => device.userId === notification.userId)
      .map(({ token, platform }): PushMessage => ({
        token,
        platform,
        channel: notification.isSafety ? 'safety' : notification.category,
        ...wordsFor(notification),
      }))
  );
}

/** Tells whether the relay took them. */
async function deliver(db: Db, { push, clock, log }: Runtime, messages: PushMessage[]) {
  if (!push || !messages.length) return true;
  const failures = await push
    .send(messages)
    .catch(err => log.warn({ err }, 'Pushes failed and will be tried again'));
  const tokensOf = (items: { token: string }[]) => items.map(({ token }) => token);
  const dead = tokensOf(failures?.filter(({ isDead }) => isDead) ?? []);
  if (dead.length) await db.delete(pushTokens).where(inArray(pushTokens.token, dead));

  const refusal = failures?.find(({ isDead }) => !isDead);
  if (refusal)
    log.warn({ reason: refusal.error.replaceAll(refusal.token, '…') }, 'A push was refused');
  await noteOutcome(
    db,
    clock(),
    messages.filter(({ token }) => !dead.includes(token)),
    tokensOf(failures ?? messages)
  );
  return failures !== undefined;
}

/** Tells whether to carry on with another batch. */
async function sendBatch(db: Db, runtime: Runtime) {
  const now = runtime.clock();
  const due = await db
    .select()
    .from(notifications)
    .where(lte(notifications.pushDueAt, now))
    .orderBy(desc(notifications.isSafety), notifications.pushDueAt)
    .limit(BATCH)
    .for('update', { skipLocked: true });
  if (!due.length) return false;

  const fresh = due.filter(({ createdAt }) => +now - +createdAt < STALE_AFTER);
  const taken = await deliver(db, runtime, await messagesFor(db, fresh));
  const pushDueAt = taken ? null : new Date(+now + RETRY_MS);
  const ids = due.map(notification => notification.id);
  await db.update(notifications).set({ pushDueAt }).where(inArray(notifications.id, ids));
  return taken && due.length === BATCH;
}

export const sendPushes: Job = {
  name: 'send pushes',
  everyMs: RETRY_MS,
  async run(runtime) {
    while (await runtime.database.transaction(db => sendBatch(db, runtime)));
  },
};
