// Pushes the notifications that are due. Their rows stay locked while the relay is asked, so two
// processes never send the same one, and a killed process frees them at once.

import { desc, inArray, lte } from 'drizzle-orm';
import { DAY } from '@domain/rules/college-time';
import { excerptOf } from '@domain/rules/text';
import type { Db } from '@server/platform/database/connection';
import type { Job } from '@server/platform/jobs';
import type { PushMessage, PushSender } from '@server/platform/push';
import type { Runtime } from '@server/platform/runtime';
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

async function deliver(db: Db, push: PushSender, due: Notification[]) {
  const userIds = due.map(notification => notification.userId);
  const devices = await db.select().from(pushTokens).where(inArray(pushTokens.userId, userIds));
  const messages = due.flatMap(notification =>
    devices
      .filter(device => device.userId === notification.userId)
      .map(({ token, platform }): PushMessage => ({
        token,
        platform,
        channel: notification.isSafety ? 'safety' : notification.category,
        ...wordsFor(notification),
      }))
  );
  const { deadTokens } = await push.send(messages);
  if (deadTokens.length) await db.delete(pushTokens).where(inArray(pushTokens.token, deadTokens));
}

/** Tells whether to carry on with another batch. */
async function sendBatch(db: Db, { push, clock, log }: Runtime) {
  const now = clock();
  const due = await db
    .select()
    .from(notifications)
    .where(lte(notifications.pushDueAt, now))
    .orderBy(desc(notifications.isSafety), notifications.pushDueAt)
    .limit(BATCH)
    .for('update', { skipLocked: true });
  if (!due.length) return false;

  let pushDueAt: Date | null = null;
  try {
    const fresh = due.filter(({ createdAt }) => +now - +createdAt < STALE_AFTER);
    if (push) await deliver(db, push, fresh);
  } catch (err) {
    log.warn({ err }, 'Pushes failed and will be tried again');
    pushDueAt = new Date(+now + RETRY_MS);
  }
  const ids = due.map(notification => notification.id);
  await db.update(notifications).set({ pushDueAt }).where(inArray(notifications.id, ids));
  return !pushDueAt && due.length === BATCH;
}

export const sendPushes: Job = {
  name: 'send pushes',
  everyMs: RETRY_MS,
  async run(runtime) {
    while (await runtime.database.transaction(db => sendBatch(db, runtime)));
  },
};
