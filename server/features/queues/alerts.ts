// Which staff hear of new work.

import { and, eq, sql } from 'drizzle-orm';
import type { QueueAlerts } from '@domain/contract/queues';
import { queueTopics, type QueueTopic } from '@domain/rules/queues';
import { arg, callerId, prepared } from '@server/platform/database/prepared';
import type { Call, Scope, Tx } from '@server/platform/scope';
import { onStaff } from '../accounts/staff';
import { users } from '../accounts/tables';
import { queueAlerts } from './tables';

const otherStaff = sql`${onStaff} and ${users.id} <> all(${arg('except')})`;

const selectChoosers = prepared(db =>
  db
    .select({ id: users.id })
    .from(queueAlerts)
    .innerJoin(users, eq(users.id, queueAlerts.userId))
    .where(and(eq(queueAlerts.topic, arg('topic')), otherStaff))
);

const selectAllStaff = prepared(db => db.select({ id: users.id }).from(users).where(otherStaff));

const selectChosen = prepared(db =>
  db.select({ topic: queueAlerts.topic }).from(queueAlerts).where(eq(queueAlerts.userId, callerId))
);

/** Those who chose the topic, or else all staff. `except` are those who can't take the work on. */
export async function watchersOf(scope: Scope, topic: QueueTopic, ...except: string[]) {
  const choosers = await selectChoosers(scope, { topic, except });
  return (choosers.length ? choosers : await selectAllStaff(scope, { except })).map(({ id }) => id);
}

export async function loadAlerts(call: Call) {
  const chosen = await selectChosen(call);
  const entries = queueTopics.map(topic => [topic, chosen.some(row => row.topic === topic)]);
  return Object.fromEntries(entries) as QueueAlerts;
}

export async function changeAlerts({ db, member }: Tx, change: Partial<QueueAlerts>) {
  for (const topic of queueTopics.filter(name => name in change)) {
    await (change[topic]
      ? db.insert(queueAlerts).values({ topic, userId: member.id }).onConflictDoNothing()
      : db
          .delete(queueAlerts)
          .where(and(eq(queueAlerts.topic, topic), eq(queueAlerts.userId, member.id))));
  }
}
