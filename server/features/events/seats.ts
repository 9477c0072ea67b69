// The statements that move seats. Each runs under its event's lock.

import { and, eq, inArray, sql, type SQL } from 'drizzle-orm';
import { signupProblem, type SignupState } from '@domain/rules/events';
import type { Db } from '@server/platform/database/connection';
import { arg, callTime, prepared } from '@server/platform/database/prepared';
import { countOf, named } from '@server/platform/database/presented';
import { found } from '@server/platform/http/refusal';
import type { SystemTx } from '@server/platform/scope';
import { users } from '../accounts/tables';
import { events, signups, type EventRow } from './tables';
import { tell } from './telling';

/** In one order, so that two transactions never wait for each other. */
const locking = (db: Db, which?: SQL) =>
  db.select().from(events).where(which).orderBy(events.id).for('no key update');

const selectLocked = prepared(db => locking(db, eq(events.id, arg('id'))));

export const lockEvent = async (tx: SystemTx, id: string) =>
  found(await selectLocked(tx, { id }), 'event');

export const lockEvents = ({ db }: SystemTx, which?: SQL) => locking(db, which);

/** The event itself, and every session of its series if it has one. */
export async function lockSeries(tx: SystemTx, id: string) {
  const { seriesId } = found(await tx.db.select().from(events).where(eq(events.id, id)), 'event');
  const sessions = await lockEvents(
    tx,
    seriesId ? eq(events.seriesId, seriesId) : eq(events.id, id)
  );
  return {
    event: found(
      sessions.filter(session => session.id === id),
      'event'
    ),
    sessions,
  };
}

/**
 * Locks the event, adds the member as confirmed or waiting, and counts them. It is one statement
 * because a rush queues for that lock. Gives no `signup` if they are inactive or already hold a place.
 */
export const takePlace = prepared(db => {
  const member = db.$with('member').as(
    db
      .select({ id: users.id })
      .from(users)
      .where(and(eq(users.id, arg('userId')), users.active))
      .for('share')
  );
  const event = db.$with('event').as(locking(db, eq(events.id, arg('eventId'))));
  const state = sql`case when ${event.signedUpCount} >= ${event.capacity} then 'waitlisted' else 'confirmed' end`;
  const place = named({
    id: sql`gen_random_uuid()`,
    eventId: event.id,
    userId: member.id,
    state: sql`(${state})::signup_state`,
    turn: sql`nextval('signups_turn_seq')`,
    createdAt: sql`${callTime}::timestamptz`,
    attended: sql`false`,
    remindedOf: sql`null`,
  });
  const signup = db.$with('signup').as(
    db
      .insert(signups)
      .select(db.select(place).from(member).crossJoin(event))
      .onConflictDoUpdate({
        target: [signups.userId, signups.eventId],
        set: {
          state: sql`excluded.state`,
          turn: sql`excluded.turn`,
          createdAt: sql`excluded.created_at`,
        },
        setWhere: eq(signups.state, 'cancelled'),
      })
      .returning({ id: signups.id, state: signups.state })
  );
  const added = (wanted: SignupState) =>
    sql`(select count(*) from ${signup} where ${signup.state} = ${wanted})`;
  const counted = db.$with('counted').as(
    db
      .update(events)
      .set({
        signedUpCount: sql`${events.signedUpCount} + ${added('confirmed')}`,
        waitlistCount: sql`${events.waitlistCount} + ${added('waitlisted')}`,
      })
      .where(eq(events.id, sql`(select ${event.id} from ${event})`))
      .returning({ id: events.id })
  );
  return db
    .with(member, event, signup, counted)
    .select()
    .from(event)
    .leftJoin(signup, sql`true`);
});

const inState = (state: SignupState) =>
  and(eq(signups.eventId, arg('id')), eq(signups.state, state));
const countIn = (state: SignupState) => countOf(signups, inState(state));

const promote = prepared(db => {
  const freeSeats = sql`greatest(0, ${arg('seats')} - ${countIn('confirmed')})`;
  const first = sql`(select ${signups.id} from ${signups} where ${inState('waitlisted')} order by ${signups.turn} limit ${freeSeats})`;
  return db
    .update(signups)
    .set({ state: 'confirmed' })
    .where(inArray(signups.id, first))
    .returning({ userId: signups.userId });
});

const recount = prepared(db =>
  db
    .update(events)
    .set({ signedUpCount: countIn('confirmed'), waitlistCount: countIn('waitlisted') })
    .where(eq(events.id, arg('id')))
);

/** After any change but a new sign-up: gives free seats to those waiting, and sets the counts. */
export async function settleSeats(tx: SystemTx, event: EventRow) {
  const { id, capacity, signedUpCount, waitlistCount } = event;
  if (waitlistCount && !signupProblem(event, tx.now)) {
    const promoted = await promote(tx, { id, seats: capacity ?? signedUpCount + waitlistCount });
    const userIds = promoted.map(({ userId }) => userId);
    await tell(tx, userIds, event, "You're in", 'A seat came free, and it is yours');
    tx.emit(userIds, 'signup:promoted', { eventId: id });
  }
  await recount(tx, { id });
  tx.emit('everyone', 'seats:updated', { eventId: id });
}
