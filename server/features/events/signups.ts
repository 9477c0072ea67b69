// Taking and giving up places.

import { and, eq, gt, inArray } from 'drizzle-orm';
import { hasPassed, signupProblem } from '@domain/rules/events';
import { arg, prepared } from '@server/platform/database/prepared';
import type { StandingChange } from '@server/platform/feature';
import { conflict, found } from '@server/platform/http/refusal';
import type { SystemTx, Tx } from '@server/platform/scope';
import { isHeld } from './queries';
import { lockEvent, lockEvents, lockSeries, settleSeats, takePlace } from './seats';
import { events, signups, type EventRow } from './tables';

export const heldPlace = and(
  eq(signups.eventId, arg('eventId')),
  eq(signups.userId, arg('userId')),
  isHeld
);

const selectHeld = prepared(db =>
  db.select({ id: signups.id, state: signups.state }).from(signups).where(heldPlace)
);

const cancelHeld = prepared(db =>
  db.update(signups).set({ state: 'cancelled', attended: false }).where(heldPlace)
);

/** Someone who already holds a place keeps it. A refusal rolls the new place back. */
export async function join(tx: Tx, eventId: string, userId: string, problemWith = signupProblem) {
  const { event, signup } = found(await takePlace(tx, { eventId, userId }), 'event');
  const problem = problemWith(event, tx.now);
  if (problem) throw conflict(problem.code, problem.message);
  if (signup) tx.emit('everyone', 'seats:updated', { eventId });
  const place = signup ?? found(await selectHeld(tx, { eventId, userId }), 'member');
  return { ...place, event, isNew: Boolean(signup) };
}

export const signUp = async (tx: Tx, eventId: string) => (await join(tx, eventId, tx.member.id)).id;

export async function signUpForSeries(tx: Tx, eventId: string) {
  const { event, sessions } = await lockSeries(tx, eventId);
  if (!event.seriesId) throw conflict('no_series', "This doesn't repeat");
  for (const session of sessions) if (!signupProblem(session, tx.now)) await signUp(tx, session.id);
  return eventId;
}

/** Takes a locked event, and tells whether the member held a place in it. */
export async function release(tx: SystemTx, event: EventRow, userId: string) {
  const { rowCount } = await cancelHeld(tx, { eventId: event.id, userId });
  if (rowCount) await settleSeats(tx, event);
  return Boolean(rowCount);
}

export async function leave(tx: Tx, eventId: string) {
  const event = await lockEvent(tx, eventId);
  if (hasPassed(event.endsAt, tx.now)) throw conflict('finished', 'This has already finished');
  await release(tx, event, tx.member.id);
}

export async function freeFutureSeats(tx: SystemTx, { memberId, after }: StandingChange) {
  if (after.active) return;
  const held = tx.db
    .select({ id: signups.eventId })
    .from(signups)
    .where(and(eq(signups.userId, memberId), isHeld));
  const coming = and(inArray(events.id, held), gt(events.startsAt, tx.now));
  for (const event of await lockEvents(tx, coming)) await release(tx, event, memberId);
}
