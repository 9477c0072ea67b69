// Creating, changing and cancelling events.

import { randomUUID } from 'node:crypto';
import { and, eq } from 'drizzle-orm';
import type { EventChange, NewEvent } from '@domain/contract/events';
import { daysBetween, type Span } from '@domain/rules/calendar';
import { dayIn } from '@domain/rules/college-time';
import { hasPassed } from '@domain/rules/events';
import { counted } from '@domain/rules/text';
import { onBreach } from '@server/platform/database/faults';
import { only } from '@server/platform/database/prepared';
import { invalid } from '@server/platform/http/refusal';
import type { Tx } from '@server/platform/scope';
import { checkedSpan, repeatedAfter, weeklySpans } from '@server/platform/spans';
import { auditVerb } from '../audit/record';
import { loadPlace } from '../places/queries';
import { isHeld } from './queries';
import { lockEvent, lockSeries, settleSeats, tell } from './seats';
import { events, signups, type EventRow } from './tables';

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

/** Also gives who held a place before the change. */
async function changeSession(tx: Tx, before: EventRow, change: Omit<EventChange, 'scope'>) {
  const held = and(eq(signups.eventId, before.id), isHeld);
  const holders = await tx.db.select({ userId: signups.userId }).from(signups).where(held);
  if (change.needsSignup === false && holders.length) {
    throw invalid('needsSignup', 'People have signed up already. Remove them first.');
  }
  const span = checkedSpan(tx.college.timeZone, { ...before, ...change });
  const after = only(
    await tx.db
      .update(events)
      .set({ ...change, ...span, revision: before.revision + 1 })
      .where(eq(events.id, before.id))
      .returning()
      .catch(refuseUnknownPlace)
  );
  if (after.status === 'cancelled')
    await tx.db.update(signups).set({ state: 'cancelled' }).where(held);
  await settleSeats(tx, after);
  return { after, userIds: holders.map(({ userId }) => userId) };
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
    const { after, userIds } = await changeSession(tx, before, { ...change, ...times });
    const news = newsOf(before, after);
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
