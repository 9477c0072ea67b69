import type { Me } from '@domain/contract/accounts';
import type { Attendee, CollegeEvent } from '@domain/contract/events';
import type { Place } from '@domain/contract/places';
import { apiBase } from '@domain/rules/addresses';
import { daysBetween, daysFrom, daysLater, type Span } from '@domain/rules/calendar';
import { dayIn } from '@domain/rules/college-time';
import {
  eventAbilities,
  matchesFilter,
  seatsLeft,
  signupProblem,
  waitlistedAt,
  type SignupState,
} from '@domain/rules/events';
import { devCollege } from '../college';
import { byId, MemoryRefusal, newId, now, pageOf, personOf, type MemoryHandlers } from './handlers';

type Derived = 'placeName' | 'signedUpCount' | 'waitlistCount' | 'mySignup' | 'myPosition' | 'can';
type Stored = Omit<CollegeEvent, Derived | keyof Span> & Span<Date> & { list: Attendee[] };

const zone = devCollege.timeZone;
const blank = {
  description: '',
  allDay: false,
  needsSignup: true,
  placeId: null,
  capacity: null,
  status: 'scheduled',
} as const;

const countOf = ({ list }: Stored, state: SignupState) =>
  list.filter(row => row.state === state).length;
const placeOf = ({ list }: Stored, userId: string) => list.find(row => row.userId === userId);

function settle(event: Stored) {
  let position = 0;
  for (const row of event.list.filter(({ state }) => state === 'waitlisted')) {
    const seated = seatsLeft({ ...event, signedUpCount: countOf(event, 'confirmed') });
    Object.assign(row, seated ? { state: 'confirmed', position: null } : { position: ++position });
  }
}

function join(event: Stored, member: Me) {
  const row = placeOf(event, member.id) ?? {
    id: newId(),
    eventId: event.id,
    userId: member.id,
    member: personOf(member),
    room: member.room,
    state: 'waitlisted',
    position: null,
    attended: false,
    createdAt: now(),
  };
  if (!event.list.includes(row)) event.list.push(row);
  settle(event);
  return row;
}

function release(event: Stored, userId: string) {
  event.list = event.list.filter(row => row.userId !== userId);
  settle(event);
}

export function eventsInMemory(members: Me[], places: Place[]): MemoryHandlers {
  const events: Stored[] = [];
  const link = { url: null as string | null };

  function present(event: Stored, member: Me): CollegeEvent {
    const mine = placeOf(event, member.id) ?? null;
    return {
      ...event,
      startsAt: event.startsAt.toISOString(),
      endsAt: event.endsAt.toISOString(),
      placeName: event.placeId && byId(places, event.placeId).name,
      signedUpCount: countOf(event, 'confirmed'),
      waitlistCount: countOf(event, 'waitlisted'),
      mySignup: mine,
      myPosition: mine && mine.position,
      can: eventAbilities(member.role, event, mine, new Date()),
    };
  }

  const seriesOf = ({ seriesId }: Stored) =>
    events.filter(other => seriesId && other.seriesId === seriesId);
  const remainingWith = (id: string) =>
    seriesOf(byId(events, id)).filter(session => !signupProblem(session, new Date()));

  function summary(id: string, member: Me) {
    const states = remainingWith(id).map(session => placeOf(session, member.id)?.state);
    const count = (wanted: SignupState) => states.filter(state => state === wanted).length;
    return {
      remaining: states.length,
      confirmed: count('confirmed'),
      waitlisted: count('waitlisted'),
    };
  }

  return {
    'GET /events': ({ member, query }) => {
      const { from = new Date(), to = Infinity, filter } = query;
      const shown = events
        .filter(event => event.endsAt > from && +event.startsAt < +to)
        .sort((a, b) => +a.startsAt - +b.startsAt)
        .map(event => present(event, member));
      return pageOf(
        shown.filter(event => matchesFilter(event, filter)),
        query
      );
    },
    'POST /events': ({ member, body: { repeat, ...details } }) => {
      const [id, seriesId] = [newId(), repeat ? newId() : null];
      const first = dayIn(zone, details.startsAt);
      const days = daysFrom(first, repeat?.until ?? first, 7).filter(
        day => !repeat?.skip.includes(day)
      );
      days.forEach((day, index) => {
        const times = daysLater(zone, details, daysBetween(first, day));
        events.push({
          ...blank,
          ...details,
          ...times,
          id: index ? newId() : id,
          seriesId,
          list: [],
        });
      });
      return present(byId(events, id), member);
    },
    'GET /events/:id': ({ member, params }) => present(byId(events, params.id), member),
    'PATCH /events/:id': ({ member, params, body: { scope, ...change } }) => {
      const event = { ...byId(events, params.id) };
      const sessions = scope === 'following' ? seriesOf(event) : [byId(events, event.id)];
      for (const session of sessions.filter(({ startsAt }) => startsAt >= event.startsAt)) {
        const daysOn = daysBetween(dayIn(zone, event.startsAt), dayIn(zone, session.startsAt));
        Object.assign(session, change, daysLater(zone, { ...event, ...change }, daysOn));
        if (session.status === 'cancelled') session.list = [];
        settle(session);
      }
      return present(byId(events, event.id), member);
    },
    'POST /events/:id/signup': ({ member, params }) => {
      const event = byId(events, params.id);
      const problem = signupProblem(event, new Date());
      if (problem) throw new MemoryRefusal(409, problem);
      const row = join(event, member);
      if (!row.position) return row;
      throw new MemoryRefusal(409, { code: 'waitlisted', message: waitlistedAt(row.position) });
    },
    'DELETE /events/:id/signup': ({ member, params }) =>
      release(byId(events, params.id), member.id),
    'GET /events/:id/series': ({ member, params }) => summary(params.id, member),
    'POST /events/:id/series/signup': ({ member, params }) => {
      for (const session of remainingWith(params.id)) join(session, member);
      return summary(params.id, member);
    },
    'GET /events/:id/attendees': ({ params, query }) => pageOf(byId(events, params.id).list, query),
    'POST /events/:id/attendees': ({ params, body }) =>
      join(byId(events, params.id), byId(members, body.userId)),
    'PATCH /events/:id/attendees/:userId': ({ params, body }) =>
      void Object.assign(placeOf(byId(events, params.id), params.userId) ?? {}, body),
    'DELETE /events/:id/attendees/:userId': ({ params }) =>
      release(byId(events, params.id), params.userId),
    'GET /me/calendar': () => link,
    'POST /me/calendar': () =>
      Object.assign(link, { url: `${apiBase}/calendars/${newId()}/signups.ics` }),
  };
}
