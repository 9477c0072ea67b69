// The statements that move seats. Each runs under its event's lock.

import { and, eq, inArray, sql, type SQL } from 'drizzle-orm';
import { signupProblem, startInWords, type SignupState } from '@domain/rules/events';
import type { Db } from '@server/platform/database/connection';
import { arg, prepared } from '@server/platform/database/prepared';
import { found } from '@server/platform/http/refusal';
import type { SystemTx } from '@server/platform/scope';
import { users } from '../accounts/tables';
import { notify } from '../notifications/notify';
import { events, signups, type EventRow } from './tables';

/** In one order, so that two transactions never wait for each other. */
const locking = (db: Db, which?: SQL) =>
  db.select().from(events).where(which).orderBy(events.id).for('no key update');

const selectLocked = prepared(db => locking(db, eq(events.id, arg('id'))));

export const lockEvent = async ({ db }: SystemTx, id: string) =>
  found(await selectLocked(db, { id }), 'event');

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
  const signup = db.$with('signup').as(
    db
      .insert(signups)
      // In the order of the table's columns.
      .select(
        sql`select gen_random_uuid(), ${event.id}, ${member.id}, (${state})::signup_state,
          nextval('signups_turn_seq'), ${arg('now')}::timestamptz, false, null from ${member}, ${event}`
      )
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
const countOf = (state: SignupState) =>
  sql`(select count(*) from ${signups} where ${inState(state)})`;

const promote = prepared(db => {
  const freeSeats = sql`greatest(0, ${arg('seats')} - ${countOf('confirmed')})`;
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
    .set({ signedUpCount: countOf('confirmed'), waitlistCount: countOf('waitlisted') })
    .where(eq(events.id, arg('id')))
);

export const tell = (
  tx: SystemTx,
  userIds: string[],
  event: EventRow,
  news: string,
  detail?: string
) =>
  notify(tx, userIds, {
    category: 'events',
    title: `${news}: ${event.title}`,
    body: [startInWords(tx.college.timeZone, event), detail].filter(Boolean).join(' · '),
    link: `/events/${event.id}`,
  });

/** After any change but a new sign-up: gives free seats to those waiting, and sets the counts. */
export async function settleSeats(tx: SystemTx, event: EventRow) {
  const { id, capacity, signedUpCount, waitlistCount } = event;
  if (waitlistCount && !signupProblem(event, tx.now)) {
    const promoted = await promote(tx.db, { id, seats: capacity ?? signedUpCount + waitlistCount });
    const userIds = promoted.map(({ userId }) => userId);
    await tell(tx, userIds, event, "You're in", 'A seat came free, and it is yours');
    tx.emit(userIds, 'signup:promoted', { eventId: id });
  }
  await recount(tx.db, { id });
  tx.emit('everyone', 'seats:updated', { eventId: id });
}
