// A member's sign-ups as a private iCalendar subscription. It reads no counselling table.

import { and, eq, gt, sql } from 'drizzle-orm';
import ICAL from 'ical.js';
import { apiBase } from '@domain/rules/addresses';
import { DAY, dayIn } from '@domain/rules/college-time';
import { arg, callerId, prepared } from '@server/platform/database/prepared';
import { lookUp, presented, type Presented } from '@server/platform/database/presented';
import type { RawAnswer } from '@server/platform/http/handlers';
import { found } from '@server/platform/http/refusal';
import type { Call, Scope, Tx } from '@server/platform/scope';
import { users } from '../accounts/tables';
import { places } from '../places/tables';
import { isHeld } from './queries';
import { calendarLinks, events, signups } from './tables';

const HISTORY = 90 * DAY;

// A line may hold 75 bytes, and the library doesn't count the space that continues one.
ICAL.foldLength = 74;

const selectOwner = prepared(db =>
  db
    .select({ id: users.id })
    .from(calendarLinks)
    .innerJoin(users, and(eq(users.id, calendarLinks.userId), users.active))
    .where(eq(calendarLinks.secret, arg('secret')))
);

const entryFields = {
  id: events.id,
  revision: events.revision,
  title: events.title,
  description: events.description,
  startsAt: events.startsAt,
  endsAt: events.endsAt,
  allDay: events.allDay,
  location: lookUp(places.name, places, eq(places.id, events.placeId)),
  state: signups.state,
};

const selectEntries = presented(entryFields, select =>
  select
    .from(signups)
    .innerJoin(events, eq(events.id, signups.eventId))
    .where(and(eq(signups.userId, arg('id')), isHeld, gt(events.endsAt, arg('since'))))
    .orderBy(events.startsAt)
);

const selectMyLink = prepared(db =>
  db.select().from(calendarLinks).where(eq(calendarLinks.userId, callerId))
);

export async function loadCalendarLink(call: Call) {
  const [link] = await selectMyLink(call);
  return { url: link ? `${apiBase}/calendars/${link.secret}/signups.ics` : null };
}

export async function resetCalendarLink({ db, member }: Tx) {
  await db
    .insert(calendarLinks)
    .values({ userId: member.id })
    .onConflictDoUpdate({ target: calendarLinks.userId, set: { secret: sql`excluded.secret` } });
}

// Properties are written as jCal (RFC 7265). The library escapes only one kind of line break.
const text = (name: string, value: string | null) =>
  value ? [name, {}, 'text', value.replace(/\r\n?/g, '\n')] : null;
const time = (name: string, instant: string) => [name, {}, 'date-time', `${instant.slice(0, 19)}Z`];

function componentOf({ now, college }: Scope, entry: Presented<typeof entryFields>) {
  const edge = (name: string, instant: string) =>
    entry.allDay ? [name, {}, 'date', dayIn(college.timeZone, instant)] : time(name, instant);
  const waiting = entry.state === 'waitlisted';
  const properties = [
    text('uid', entry.id),
    ['sequence', {}, 'integer', entry.revision],
    time('dtstamp', now.toISOString()),
    edge('dtstart', entry.startsAt),
    edge('dtend', entry.endsAt),
    text('summary', waiting ? `Waitlist: ${entry.title}` : entry.title),
    text('description', entry.description),
    text('location', entry.location),
    text('status', waiting ? 'TENTATIVE' : 'CONFIRMED'),
  ];
  return ['vevent', properties.filter(Boolean), []];
}

export async function serveCalendar(scope: Scope, secret: string): Promise<RawAnswer> {
  const { id } = found(await selectOwner(scope, { secret }), 'calendar');
  const entries = await selectEntries(scope, { id, since: new Date(+scope.now - HISTORY) });
  const properties = [
    text('version', '2.0'),
    text('prodid', '-//Verandah//Sign-ups//EN'),
    ['name', {}, 'unknown', scope.college.name],
    ['x-wr-calname', {}, 'unknown', scope.college.name],
    ['refresh-interval', {}, 'duration', 'PT1H'],
    ['x-published-ttl', {}, 'unknown', 'PT1H'],
  ];
  const calendar = ['vcalendar', properties, entries.map(entry => componentOf(scope, entry))];
  return response => void response.type('text/calendar').send(ICAL.stringify(calendar));
}
