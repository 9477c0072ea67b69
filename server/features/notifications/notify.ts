// How features tell members things, in the transaction of the cause.

import { and, eq, not, sql, type SQL } from 'drizzle-orm';
import type { NotifyCategory } from '@domain/rules/notifications';
import { anyOf, arg, args, callerId, callTime, prepared } from '@server/platform/database/prepared';
import { named } from '@server/platform/database/presented';
import type { Audience, SystemTx } from '@server/platform/scope';
import { onStaff } from '../accounts/staff';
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

const category = sql`${arg('category')}::notify_category`;
const isSafety = sql`${arg('isSafety')}::boolean`;
const now = sql`${callTime}::timestamptz`;
const isWanted = sql`coalesce((${users.notifyPrefs} ->> ${category}::text)::boolean, true)`;

const notificationOfMember = named({
  id: sql`gen_random_uuid()`,
  userId: users.id,
  category,
  ...args('title', 'body', 'link'),
  isSafety,
  sourceId: sql`${arg('sourceId')}::uuid`,
  createdAt: now,
  readAt: sql`null`,
  pushDueAt: sql`case when (${isSafety} or ${isWanted}) and ${hasDevice(users.id)} then ${now} end`,
});

const insertFor = (members?: SQL) =>
  prepared(db =>
    db.insert(notifications).select(
      db
        .select(notificationOfMember)
        .from(users)
        .where(and(members, users.active, sql`${users.id} is distinct from ${callerId}`))
    )
  );

const insertForGroup = { everyone: insertFor(), staff: insertFor(onStaff) };
const insertForMembers = insertFor(eq(users.id, anyOf('recipients')));

/** Skips the member who acted, and anyone deactivated. */
export async function notify(tx: SystemTx, audience: Audience, notice: Notice) {
  const isGroup = typeof audience === 'string';
  const recipients = isGroup ? audience : audience.filter(id => id !== tx.member?.id);
  if (!recipients.length) return;
  const insert = isGroup ? insertForGroup[audience] : insertForMembers;
  await insert(tx, { isSafety: false, sourceId: null, recipients, ...notice });
  tx.emit(recipients, 'inbox:updated');
  tx.wakeJob(sendPushes.name);
}

const deleteBySource = prepared(db =>
  db
    .delete(notifications)
    .where(
      and(
        eq(notifications.sourceId, anyOf('sourceIds')),
        not(eq(notifications.userId, anyOf('keepers')))
      )
    )
    .returning({ userId: notifications.userId })
);

/** Takes back what was said of these records, from all but those who may still see them. */
export async function retract(tx: SystemTx, sourceIds: string[], keepers: string[] = []) {
  const rows = await deleteBySource(tx, { sourceIds, keepers });
  tx.emit(
    rows.map(row => row.userId),
    'inbox:updated'
  );
}
