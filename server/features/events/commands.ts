// Creating, changing and cancelling events.

import { randomUUID } from 'node:crypto';
import { and, eq } from 'drizzle-orm';
import type { EventChange, NewEvent } from '@domain/contract/events';
import { daysBetween, type Span } from '@domain/rules/calendar';
import { dayIn } from '@domain/rules/college-time';
import { hasPassed } from '@domain/rules/events';
import { counted } from '@domain/rules/text';
import { onBreach } from '@server/platform/database/faults';
import { arg, args, only, prepared } from '@server/platform/database/prepared';
import { invalid } from '@server/platform/http/refusal';
import type { Tx } from '@server/platform/scope';
import { checkedSpan, repeatedAfter, weeklySpans } from '@server/platform/spans';
import { auditVerb } from '../audit/record';
import { loadPlace } from '../places/queries';
import { isHeld } from './queries';
import { lockEvent, lockSeries, settleSeats } from './seats';
import { events, signups, type EventRow } from './tables';
import { tell } from './telling';

const held = and(eq(signups.eventId, arg('id')), isHeld);

const selectHolders = prepared(db => db.select({ id: signups.userId }).from(signups).where(held));
const cancelEveryPlace = prepared(db => db.update(signups).set({ state: 'cancelled' }).where(held));

const updateEvent = prepared(db =>
  db
    .update(events)
    .set({
      ...args('kind', 'title', 'description', 'startsAt', 'endsAt', 'allDay', 'placeId'),
      ...args('needsSignup', 'capacity', 'status', 'revision'),
    })
    .where(eq(events.id, arg('id')))
);

const refuseUnknownPlace = onBreach('events_place_id_places_id_fk', () =>
  invalid('placeId', "That place isn't on the map")
);

async function record(tx: Tx, verb: string, { id, title }: EventRow, sessions: number) {
  const extent = sessions > 1 ? ` (${counted(sessions, 'session')})` : '';
  await auditVerb(tx, 'event', id, verb, `“${title}”${extent}`);
  tx.emit('everyone', 'events:updated');
  return id;
}

export async function createEvent(tx: Tx, { repeat, ...details }: NewEvent) {
  const zone = tx.college.timeZone;
  const span = checkedSpan(zone, details);
  const spans = repeat ? weeklySpans(zone, span, { ...repeat, field: 'repeat' }) : [span];
  const seriesId = spans.length > 1 ? randomUUID() : null;
  const created = await tx.db
    .insert(events)
    .values(spans.map(times => ({ ...details, ...times, seriesId })))
    .returning()
    .catch(refuseUnknownPlace);
  return record(tx, 'Created', only(created), created.length);
}

const isMoved = (before: Span<Date>, after: Span<Date>) =>
  +before.startsAt !== +after.startsAt || +before.endsAt !== +after.endsAt;

function newsOf(before: EventRow, after: EventRow) {
  if (after.status === 'cancelled') return 'Cancelled';
  const changed = [
    isMoved(before, after) && 'time',
    before.placeId !== after.placeId && 'place',
  ].filter(Boolean);
  return changed.length ? `New ${changed.join(' and ')}` : null;
}

/** Also gives the news, if there is any, and who held a place before it. */
async function changeSession(tx: Tx, before: EventRow, change: Omit<EventChange, 'scope'>) {
  const changed = { ...before, ...change, revision: before.revision + 1 };
  const after = { ...changed, ...checkedSpan(tx.college.timeZone, changed) };
  const news = newsOf(before, after);
  const endsSignup = change.needsSignup === false;
  const holders = news || endsSignup ? await selectHolders(tx, before) : [];
  if (endsSignup && holders.length) {
    throw invalid('needsSignup', 'People have signed up already. Remove them first.');
  }
  await updateEvent(tx, after).catch(refuseUnknownPlace);
  const isCancelled = after.status === 'cancelled';
  if (isCancelled) await cancelEveryPlace(tx, after);
  const seatsMayMove = isCancelled || after.waitlistCount || after.capacity !== before.capacity;
  if (seatsMayMove) await settleSeats(tx, after);
  return { after, news, userIds: holders.map(({ id }) => id) };
}

async function lockScope(tx: Tx, id: string, scope: EventChange['scope']) {
  if (scope !== 'following') return [await lockEvent(tx, id)];
  const { event, sessions } = await lockSeries(tx, id);
  const later = sessions.filter(session => session.startsAt > event.startsAt);
  return [event, ...later.sort((a, b) => +a.startsAt - +b.startsAt)];
}

export async function changeEvent(
  tx: Tx,
  id: string,
  { scope, startsAt, endsAt, ...change }: EventChange
) {
  const zone = tx.college.timeZone;
  const sessions = await lockScope(tx, id, scope);
  const first = only(sessions);
  const span = checkedSpan(zone, {
    startsAt: startsAt ?? first.startsAt,
    endsAt: endsAt ?? first.endsAt,
  });
  // Each member hears once, about the first of their sessions that changed.
  const told = new Set<string>();

  for (const before of sessions) {
    const daysOn = daysBetween(dayIn(zone, first.startsAt), dayIn(zone, before.startsAt));
    const times = isMoved(first, span) && repeatedAfter(zone, span, daysOn);
    const { after, news, userIds } = await changeSession(tx, before, { ...change, ...times });
    const untold = userIds.filter(userId => !told.has(userId));
    const isHistory = [before, after].every(version => hasPassed(version.endsAt, tx.now));
    if (!news || !untold.length || isHistory) continue;
    const place = after.placeId && (await loadPlace(tx, after.placeId)).name;
    const extent = before !== sessions.at(-1) && 'Also the following weeks';
    await tell(tx, untold, after, news, [place, extent].filter(Boolean).join(' · '));
    for (const userId of untold) told.add(userId);
  }
  return record(
    tx,
    change.status === 'cancelled' ? 'Cancelled' : 'Changed',
    first,
    sessions.length
  );
}
