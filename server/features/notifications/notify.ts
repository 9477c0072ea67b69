// How features tell members things, in the transaction of the cause.

import { and, inArray, sql } from 'drizzle-orm';
import type { NotifyCategory } from '@domain/rules/notifications';
import { arg, prepared } from '@server/platform/database/prepared';
import type { Audience, SystemTx } from '@server/platform/scope';
import { users } from '../accounts/tables';
import { hasDevice } from './devices';
import { sendPushes } from './outbox';
import { notifications } from './tables';

interface Notice {
  category: NotifyCategory;
  title: string;
  body: string;
  /** The app route that a tap opens. */
  link: string;
  /** The record that it tells of, for `retract`. */
  sourceId?: string;
  /** Pushed whatever the member's preferences. */
  isSafety?: boolean;
}

const insertNotifications = prepared(db => {
  const wanted = sql`coalesce((${users.notifyPrefs} ->> ${arg('category')}::text)::boolean, true)`;
  const recipients = and(
    users.active,
    sql`${users.id} = any(${arg('userIds')})`,
    sql`${users.id} is distinct from ${arg('actorId')}`
  );
  // In the order of the table's columns.
  return db
    .insert(notifications)
    .select(
      sql`select gen_random_uuid(), ${users.id}, ${arg('category')}::notify_category,
        ${arg('title')}, ${arg('body')}, ${arg('link')}, ${arg('isSafety')}::boolean,
        ${arg('sourceId')}::uuid, ${arg('now')}::timestamptz, null,
        case when (${arg('isSafety')} or ${wanted}) and ${hasDevice(db, users.id)}
          then ${arg('now')}::timestamptz end
      from ${users} where ${recipients}`
    )
    .returning({
      userId: notifications.userId,
      toPush: sql<boolean>`${notifications.pushDueAt} is not null`,
    });
});

const selectMembers = prepared(db =>
  db
    .select({ id: users.id })
    .from(users)
    .where(and(users.active, sql`(${arg('everyone')} or ${users.role} <> 'resident')`))
);

async function membersOf({ db }: SystemTx, audience: Audience) {
  if (Array.isArray(audience)) return audience;
  const members = await selectMembers(db, { everyone: audience === 'everyone' });
  return members.map(member => member.id);
}

/** Skips the member who acted, and anyone deactivated. */
export async function notify(tx: SystemTx, audience: Audience, notice: Notice) {
  const userIds = await membersOf(tx, audience);
  if (!userIds.length) return;
  const rows = await insertNotifications(tx.db, {
    ...notice,
    isSafety: notice.isSafety ?? false,
    sourceId: notice.sourceId,
    userIds,
    actorId: tx.member?.id,
    now: tx.now,
  });
  tx.emit(Array.isArray(audience) ? rows.map(row => row.userId) : audience, 'inbox:updated');
  if (rows.some(row => row.toPush)) tx.wakeJob(sendPushes.name);
}

/** Takes back what was said of records that these members, or anyone, may no longer see. */
export async function retract(tx: SystemTx, sourceIds: string[], userIds?: string[]) {
  const rows = await tx.db
    .delete(notifications)
    .where(
      and(
        inArray(notifications.sourceId, sourceIds),
        userIds && inArray(notifications.userId, userIds)
      )
    )
    .returning({ userId: notifications.userId });
  tx.emit([...new Set(rows.map(row => row.userId))], 'inbox:updated');
}
