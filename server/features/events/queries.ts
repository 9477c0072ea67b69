import { and, count, eq, getTableColumns, gt, lt, lte, ne, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { CollegeEvent, EventQuery, Series, Signup } from '@domain/contract/events';
import {
  eventAbilities,
  kindsShownBy,
  signupProblem,
  type SignupState,
} from '@domain/rules/events';
import type { Db } from '@server/platform/database/connection';
import { isoText, jsonOf } from '@server/platform/database/json';
import { oldestFirst, pageLimit } from '@server/platform/database/paging';
import { arg, only, prepared, type RowOf } from '@server/platform/database/prepared';
import { found } from '@server/platform/http/refusal';
import type { Call } from '@server/platform/scope';
import { places } from '../places/tables';
import { events, signups } from './tables';

const { revision: _revision, ...eventColumns } = getTableColumns(events);

export const isHeld = ne(signups.state, sql`'cancelled'`);

/** A sign-up's place on its waitlist. Only for a select with a join, where Drizzle names tables. */
function waitlistPosition(db: Db) {
  const ahead = alias(signups, 'ahead');
  const counting = db
    .select({ count: count() })
    .from(ahead)
    .where(
      and(
        eq(ahead.eventId, signups.eventId),
        eq(ahead.state, 'waitlisted'),
        lte(ahead.turn, signups.turn)
      )
    );
  return sql<number | null>`case when ${signups.state} = 'waitlisted' then ${counting}::int end`;
}

export const signupColumns = (db: Db) => ({
  id: signups.id,
  eventId: signups.eventId,
  userId: signups.userId,
  state: signups.state,
  position: waitlistPosition(db),
  createdAt: signups.createdAt,
});

const withMySignup = (db: Db) =>
  db
    .select({
      event: jsonOf({
        ...eventColumns,
        startsAt: isoText(events.startsAt),
        endsAt: isoText(events.endsAt),
        placeName: sql<string | null>`${places.name}`,
        mySignup: sql<CollegeEvent['mySignup']>`case when ${signups.id} is not null
        then ${jsonOf({ state: signups.state })} end`,
        myPosition: waitlistPosition(db),
      }),
    })
    .from(events)
    .leftJoin(places, eq(places.id, events.placeId))
    .leftJoin(signups, and(eq(signups.eventId, events.id), eq(signups.userId, arg('memberId'))));

// Nothing that began before this can still be running, so the scan passes over the history.
const earliestStart = sql`${arg('from')}::timestamptz - (select max(ends_at - starts_at) from ${events})`;

const periodOf = (which: SQL) =>
  prepared(db =>
    withMySignup(db)
      .where(
        and(
          which,
          sql`(${events.startsAt}, ${events.id}) > (greatest(${arg('at')}, ${earliestStart}), ${arg('id')})`,
          lt(events.startsAt, arg('to')),
          gt(events.endsAt, arg('from'))
        )
      )
      .orderBy(events.startsAt, events.id)
      .limit(pageLimit)
  );

const selectByKind = periodOf(sql`${events.kind} = any(${arg('kinds')})`);
const selectMine = periodOf(isHeld);
const selectEvent = prepared(db => withMySignup(db).where(eq(events.id, arg('id'))));
const selectSeries = prepared(db => withMySignup(db).where(eq(events.seriesId, arg('seriesId'))));

const selectSignup = prepared(db =>
  db
    .select(signupColumns(db))
    .from(signups)
    .innerJoin(events, eq(events.id, signups.eventId))
    .where(eq(signups.id, arg('id')))
);

const present = ({ member, now }: Call, { event }: RowOf<typeof selectEvent>): CollegeEvent =>
  Object.assign(event, { can: eventAbilities(member.role, event, event.mySignup, now) });

export async function loadEvent(call: Call, id: string) {
  return present(
    call,
    found(await selectEvent(call.db, { id, memberId: call.member.id }), 'event')
  );
}

export async function listEvents(call: Call, query: EventQuery) {
  const { filter, from = call.now, to = 'infinity' } = query;
  const rows = await (filter === 'mine' ? selectMine : selectByKind)(call.db, {
    from,
    to,
    kinds: kindsShownBy[filter],
    memberId: call.member.id,
    ...oldestFirst.args(query),
  });
  return oldestFirst.page(
    rows,
    query,
    ({ event }) => ({ at: new Date(event.startsAt), id: event.id }),
    row => present(call, row)
  );
}

export async function loadSeries(call: Call, eventId: string): Promise<Series> {
  const { seriesId } = await loadEvent(call, eventId);
  const sessions = await selectSeries(call.db, { seriesId, memberId: call.member.id });
  const open = sessions.filter(({ event }) => !signupProblem(event, call.now));
  const mine = (state: SignupState) =>
    open.filter(({ event }) => event.mySignup?.state === state).length;
  return { remaining: open.length, confirmed: mine('confirmed'), waitlisted: mine('waitlisted') };
}

export async function loadSignup({ db }: Call, id: string): Promise<Signup> {
  const row = only(await selectSignup(db, { id }));
  return { ...row, createdAt: row.createdAt.toISOString() };
}

export const countThisWeek = sql`select count(*) from ${events} where ${events.status} = 'scheduled'
  and ${events.startsAt} between ${arg('now')} and ${arg('now')}::timestamptz + interval '7 days'`;
