import { and, eq, isNull, sql } from 'drizzle-orm';
import { counted } from '@domain/rules/text';
import { arg, prepared } from '@server/platform/database/prepared';
import { conflict, found } from '@server/platform/http/refusal';
import type { Tx } from '@server/platform/scope';
import { users } from '../accounts/tables';
import { audit } from '../audit/record';
import { notify } from '../notifications/notify';
import { dropUnsentPushes } from '../notifications/outbox';
import { rollCallEntries as entries, rollCalls } from './tables';

type RollCall = typeof rollCalls.$inferSelect;

const holdRollCall = prepared(db =>
  db
    .select()
    .from(rollCalls)
    .where(eq(rollCalls.id, arg('id')))
    .for('key share')
);

/** Answers hold it together, and ending waits for them, so no answer lands after the end. */
export async function holdRunning(tx: Tx, id: string) {
  const rollCall = found(await holdRollCall(tx, { id }), 'roll call');
  if (rollCall.endedAt) throw conflict('ended', 'This roll call has ended');
  return rollCall;
}

const askToAnswer = (tx: Tx, userIds: string[], { id, message }: RollCall, title: string) =>
  notify(tx, userIds, {
    category: 'announcements',
    isSafety: true,
    title,
    body: message,
    link: '/roll-call',
    sourceId: id,
  });

async function listWhoLivesIn({ db }: Tx, rollCallId: string) {
  const { rows } = await db.execute<{ id: string }>(sql`
    insert into ${entries} (roll_call_id, user_id, room, position)
    select ${rollCallId}, id, room, row_number() over (order by room collate room_order, name)
    from ${users} where active and (role = 'resident' or room is not null)
    returning user_id as id`);
  return rows.map(row => row.id);
}

export async function startRollCall(tx: Tx, message: string) {
  const [rollCall] = await tx.db
    .insert(rollCalls)
    .values({ message, startedById: tx.member.id, startedAt: tx.now })
    .onConflictDoNothing()
    .returning();
  if (!rollCall) throw conflict('already_running', 'A roll call is already running');
  const { id } = rollCall;
  tx.emit('everyone', 'roll-call:updated', { rollCallId: id });
  await askToAnswer(tx, await listWhoLivesIn(tx, id), rollCall, 'Roll call: are you safe?');
  await audit(tx, 'roll_call.started', id, 'Started a roll call');
  return id;
}

export async function remindUnanswered(tx: Tx, id: string) {
  const rollCall = await holdRunning(tx, id);
  await tx.db.update(rollCalls).set({ remindedAt: tx.now }).where(eq(rollCalls.id, id));
  const silent = await tx.db
    .select({ id: entries.userId })
    .from(entries)
    .where(and(eq(entries.rollCallId, id), isNull(entries.answer)));
  tx.emit('everyone', 'roll-call:updated', { rollCallId: id });
  await askToAnswer(
    tx,
    silent.map(member => member.id),
    rollCall,
    'Roll call: we still need your answer'
  );
  await audit(
    tx,
    'roll_call.reminded',
    id,
    `Reminded ${counted(silent.length, 'member')} of the roll call`
  );
}

export async function endRollCall(tx: Tx, id: string) {
  await tx.db.select().from(rollCalls).where(eq(rollCalls.id, id)).for('update');
  await holdRunning(tx, id);
  await tx.db.update(rollCalls).set({ endedAt: tx.now }).where(eq(rollCalls.id, id));
  await dropUnsentPushes(tx, id);
  await audit(tx, 'roll_call.ended', id, 'Ended the roll call');
  tx.emit('everyone', 'roll-call:updated', { rollCallId: id });
  return id;
}
