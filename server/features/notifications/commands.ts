import { and, eq, isNull, like, lt, ne, sql } from 'drizzle-orm';
import type { PushDevice } from '@domain/contract/notifications';
import { DAY, HOUR } from '@domain/rules/college-time';
import { isStaff } from '@domain/rules/roles';
import { onBreach } from '@server/platform/database/faults';
import { arg, args, callerId, callTime, prepared } from '@server/platform/database/prepared';
import type { StandingChange } from '@server/platform/feature';
import { signedOut } from '@server/platform/http/refusal';
import type { Job } from '@server/platform/jobs';
import type { SystemTx, Tx } from '@server/platform/scope';
import { notifications, pushTokens } from './tables';

const KEPT_FOR = 180 * DAY;

const updateUnread = prepared(db =>
  db
    .update(notifications)
    .set({ readAt: callTime })
    .where(
      and(
        eq(notifications.userId, callerId),
        isNull(notifications.readAt),
        eq(notifications.link, sql`coalesce(${arg('link')}, ${notifications.link})`)
      )
    )
);

export async function markRead(tx: Tx, link: string | undefined) {
  const { rowCount } = await updateUnread(tx, { link });
  if (rowCount) tx.emit([tx.member.id], 'inbox:updated');
}

const deleteFormerTokens = prepared(db =>
  db
    .delete(pushTokens)
    .where(
      and(
        eq(pushTokens.sessionId, arg('sessionId')),
        eq(pushTokens.platform, arg('platform')),
        ne(pushTokens.token, arg('token'))
      )
    )
);

const saveToken = prepared(db => {
  const owner = { ...args('platform', 'sessionId'), userId: callerId };
  return db
    .insert(pushTokens)
    .values({ ...args('token'), ...owner })
    .onConflictDoUpdate({ target: pushTokens.token, set: owner });
});

export async function registerDevice(tx: Tx, given: PushDevice) {
  const device = { ...given, sessionId: tx.member.sessionId };
  // A phone's token can change while it stays signed in.
  await deleteFormerTokens(tx, device);
  await saveToken(tx, device).catch(onBreach('push_tokens_session_id_sessions_id_fk', signedOut));
}

export async function unregisterDevice({ db, member }: Tx, token: string) {
  await db
    .delete(pushTokens)
    .where(and(eq(pushTokens.token, token), eq(pushTokens.userId, member.id)));
}

/** An inbox must not go on telling of records that its member's new role can't see. */
export async function forgetFormerWork({ db }: SystemTx, { memberId, after }: StandingChange) {
  if (after.role === 'counsellor') return;
  const closedOff = isStaff(after.role) ? '/manage/counselling' : '/manage/%';
  await db
    .delete(notifications)
    .where(and(eq(notifications.userId, memberId), like(notifications.link, closedOff)));
}

export const clearOldNotifications: Job = {
  name: 'clear old notifications',
  everyMs: 6 * HOUR,
  run: ({ database, clock }) =>
    database.db
      .delete(notifications)
      .where(lt(notifications.createdAt, new Date(+clock() - KEPT_FOR))),
};
