// A member's sign-ups as a private iCalendar subscription. It reads no counselling table.

import { and, eq, gt, sql } from 'drizzle-orm';
import { ICalCalendar, ICalEventStatus } from 'ical-generator';
import { apiBase } from '@domain/rules/addresses';
import { DAY, dayIn, HOUR } from '@domain/rules/college-time';
import { arg, prepared } from '@server/platform/database/prepared';
import type { RawAnswer } from '@server/platform/http/handlers';
import { found } from '@server/platform/http/refusal';
import type { Call, Scope, Tx } from '@server/platform/scope';
import { users } from '../accounts/tables';
import { places } from '../places/tables';
import { isHeld } from './queries';
import { calendarLinks, events, signups } from './tables';

const HISTORY = 90 * DAY;

const selectOwner = prepared(db =>
  db
    .select({ id: users.id })
    .from(calendarLinks)
    .innerJoin(users, and(eq(users.id, calendarLinks.userId), users.active))
    .where(eq(calendarLinks.secret, arg('secret')))
);

const selectEntries = prepared(db =>
  db
    .select({ event: events, state: signups.state, location: places.name })
    .from(signups)
    .innerJoin(events, eq(events.id, signups.eventId))
    .leftJoin(places, eq(places.id, events.placeId))
    .where(and(eq(signups.userId, arg('id')), isHeld, gt(events.endsAt, arg('since'))))
    .orderBy(events.startsAt)
);

export async function loadCalendarLink({ db, member }: Call) {
  const [link] = await db.select().from(calendarLinks).where(eq(calendarLinks.userId, member.id));
  return { url: link ? `${apiBase}/calendars/${link.secret}/signups.ics` : null };
}

export async function resetCalendarLink({ db, member }: Tx) {
  await db
    .insert(calendarLinks)
    .values({ userId: member.id })
    .onConflictDoUpdate({ target: calendarLinks.userId, set: { secret: sql`excluded.secret` } });
}

export async function serveCalendar(
  { db, now, college }: Scope,
  secret: string
): Promise<RawAnswer> {
  const { id } = found(await selectOwner(db, { secret }), 'calendar');
  const calendar = new ICalCalendar({
    name: college.name,
    prodId: '//Verandah//Sign-ups//EN',
    ttl: HOUR / 1000,
  });
  for (const { event, state, location } of await selectEntries(db, {
    id,
    since: new Date(+now - HISTORY),
  })) {
    // The library writes a whole day as its date in UTC.
    const written = (at: Date) => (event.allDay ? new Date(dayIn(college.timeZone, at)) : at);
    const waiting = state === 'waitlisted';
    calendar.createEvent({
      id: event.id,
      sequence: event.revision,
      stamp: now,
      start: written(event.startsAt),
      end: written(event.endsAt),
      allDay: event.allDay,
      summary: waiting ? `Waitlist: ${event.title}` : event.title,
      description: event.description || null,
      location,
      status: waiting ? ICalEventStatus.TENTATIVE : ICalEventStatus.CONFIRMED,
    });
  }
  return response => void response.type('text/calendar').send(calendar.toString());
}
