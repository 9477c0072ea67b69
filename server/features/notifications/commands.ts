import { and, eq, isNull, like, lt, ne, sql } from 'drizzle-orm';
import type { PushDevice } from '@domain/contract/notifications';
import { DAY, HOUR } from '@domain/rules/college-time';
import { isStaff } from '@domain/rules/roles';
import { onBreach } from '@server/platform/database/faults';
import { arg, prepared } from '@server/platform/database/prepared';
import type { StandingChange } from '@server/platform/feature';
import { signedOut } from '@server/platform/http/refusal';
import type { Job } from '@server/platform/jobs';
import type { Tx } from '@server/platform/scope';
import { notifications, pushTokens } from './tables';

const KEPT_FOR = 180 * DAY;

const updateUnread = prepared(db =>
  db
    .update(notifications)
    .set({ readAt: arg('now') })
    .where(
      and(
        eq(notifications.userId, arg('userId')),
        isNull(notifications.readAt),
        eq(notifications.link, sql`coalesce(${arg('link')}, ${notifications.link})`)
      )
    )
);

export async function markRead(tx: Tx, link: string | undefined) {
  const { rowCount } = await updateUnread(tx.db, { userId: tx.member.id, link, now: tx.now });
  if (rowCount) tx.emit([tx.member.id], 'inbox:updated');
}

export async function registerDevice({ db, member }: Tx, { token, platform }: PushDevice) {
  const owner = { platform, userId: member.id, sessionId: member.sessionId };
  // A phone's token can change while it stays signed in.
  await db
    .delete(pushTokens)
    .where(
      and(
        eq(pushTokens.sessionId, member.sessionId),
        eq(pushTokens.platform, platform),
        ne(pushTokens.token, token)
      )
    );
  await db
    .insert(pushTokens)
    .values({ token, ...owner })
    .onConflictDoUpdate({ target: pushTokens.token, set: owner })
    .catch(onBreach('push_tokens_session_id_sessions_id_fk', signedOut));
}

export async function unregisterDevice({ db, member }: Tx, token: string) {
  await db
    .delete(pushTokens)
    .where(and(eq(pushTokens.token, token), eq(pushTokens.userId, member.id)));
}

/** An inbox must not go on telling of records that its member's new role can't see. */
export async function forgetFormerWork({ db }: Tx, { memberId, after }: StandingChange) {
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
