import { and, eq, gt, lt, ne, sql, type SQL } from 'drizzle-orm';
import type { CollegeEvent, EventQuery, Series, Signup } from '@domain/contract/events';
import {
  eventAbilities,
  kindsShownBy,
  signupProblem,
  type SignupState,
} from '@domain/rules/events';
import { ascending, cursorPart, mapPage, paged } from '@server/platform/database/paging';
import { anyOf, arg, callerId, callTime, only } from '@server/platform/database/prepared';
import {
  anyIn,
  countOf,
  jsonOf,
  lookUp,
  presented,
  type Presented,
} from '@server/platform/database/presented';
import { found } from '@server/platform/http/refusal';
import type { Call } from '@server/platform/scope';
import { places } from '../places/tables';
import { events, signups } from './tables';

export const isHeld = ne(signups.state, sql`'cancelled'`);

const waitlistPosition = sql<number | null>`case when ${signups.state} = 'waitlisted' then (
  select count(*)::int from ${signups} as ahead
  where ahead.event_id = ${signups.eventId} and ahead.state = 'waitlisted' and ahead.turn <= ${signups.turn}
) end`;

export const signupFields = {
  id: signups.id,
  eventId: signups.eventId,
  userId: signups.userId,
  state: signups.state,
  position: waitlistPosition,
  createdAt: signups.createdAt,
};

const mySignup = and(eq(signups.eventId, events.id), eq(signups.userId, callerId));

const eventFields = {
  id: events.id,
  kind: events.kind,
  title: events.title,
  description: events.description,
  startsAt: events.startsAt,
  endsAt: events.endsAt,
  allDay: events.allDay,
  placeId: events.placeId,
  placeName: lookUp(places.name, places, eq(places.id, events.placeId)),
  needsSignup: events.needsSignup,
  capacity: events.capacity,
  signedUpCount: events.signedUpCount,
  waitlistCount: events.waitlistCount,
  status: events.status,
  seriesId: events.seriesId,
  mySignup: lookUp(jsonOf({ state: signups.state }), signups, mySignup),
  myPosition: lookUp(waitlistPosition, signups, and(sql`${events.waitlistCount} > 0`, mySignup)),
};

// Nothing that began before this can still be running, so the scan passes over the history.
const earliestStart = sql`${arg('from')}::timestamptz - (select max(ends_at - starts_at) from ${events})`;

const restOfPeriod = and(
  sql`(${events.startsAt}, ${events.id}) > (greatest(${cursorPart('at')}, ${earliestStart}), ${cursorPart('id')})`,
  lt(events.startsAt, arg('to')),
  gt(events.endsAt, arg('from'))
);

const pageWhere = (which: SQL) =>
  paged(eventFields, ascending({ at: events.startsAt, id: events.id }), select =>
    select.from(events).where(and(which, restOfPeriod))
  );

const pageOfKinds = pageWhere(eq(events.kind, anyOf('kinds')));
const pageOfMine = pageWhere(
  eq(events.id, anyIn(signups.eventId, signups, and(eq(signups.userId, callerId), isHeld)))
);

const selectEvent = presented(eventFields, select =>
  select.from(events).where(eq(events.id, arg('id')))
);

const selectSeries = presented(eventFields, select =>
  select.from(events).where(eq(events.seriesId, arg('seriesId')))
);

const selectSignup = presented(signupFields, select =>
  select.from(signups).where(eq(signups.id, arg('id')))
);

const present = ({ member, now }: Call, event: Presented<typeof eventFields>): CollegeEvent => ({
  can: eventAbilities(member.role, event, event.mySignup, now),
  ...event,
});

export const loadEvent = async (call: Call, id: string) =>
  present(call, found(await selectEvent(call, { id }), 'event'));

export async function listEvents(call: Call, query: EventQuery) {
  const { filter, cursor, limit, from = call.now, to = 'infinity' } = query;
  const pageOf = filter === 'mine' ? pageOfMine : pageOfKinds;
  const page = await pageOf(call, { cursor, limit, from, to, kinds: kindsShownBy[filter] });
  return mapPage(page, event => present(call, event));
}

export async function loadSeries(call: Call, eventId: string): Promise<Series> {
  const { seriesId } = await loadEvent(call, eventId);
  const sessions = await selectSeries(call, { seriesId });
  const open = sessions.filter(session => !signupProblem(session, call.now));
  const mine = (state: SignupState) =>
    open.filter(({ mySignup }) => mySignup?.state === state).length;
  return { remaining: open.length, confirmed: mine('confirmed'), waitlisted: mine('waitlisted') };
}

export const loadSignup = async (call: Call, id: string): Promise<Signup> =>
  only(await selectSignup(call, { id }));

export const countThisWeek = countOf(
  events,
  sql`${events.status} = 'scheduled'
    and ${events.startsAt} between ${callTime} and ${callTime}::timestamptz + interval '7 days'`
);
