import type { InfiniteData } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { CollegeEvent, EventChangeInput, NewEventInput } from '@domain/contract/events';
import { daysOf, weeksOf, wholeDays } from '@domain/rules/calendar';
import { matchesFilter, type EventFilter } from '@domain/rules/events';
import { isGone, Refused } from '@/lib/failure';
import { queryClient } from '@/services/queries.service';
import { usePages, useRead, type ReadKey } from './useRead';
import { useMe } from './useMe';
import { useWrite } from './useWrite';

export const eventReads: ReadKey[] = [
  'GET /events',
  'GET /events/:id',
  'GET /events/:id/series',
  'GET /events/:id/attendees',
];

export interface CalendarDay {
  day: string;
  events: CollegeEvent[];
}

const useEventList = (
  query: { filter?: EventFilter; from?: string; to?: string },
  options: { whole: boolean; enabled?: boolean }
) =>
  usePages(
    'GET /events',
    { query },
    {
      ...options,
      keepOffline: true,
      // Not on others' sign-ups, which come in rushes. Any change to my own place notifies me.
      refetchOn: ['events:updated', 'places:updated', 'signup:promoted', 'inbox:updated'],
    }
  );

/** From now on. It names no time, so the kept copy is still found tomorrow. */
export const useAgenda = (filter: EventFilter) =>
  useEventList({ filter }, { whole: filter === 'mine' });

/** A month's weeks. It is filtered here, so that one kept answer serves every filter offline. */
export function useMonth(month: string, filter: EventFilter) {
  const zone = useMe().college.timeZone;
  const days = useMemo(() => weeksOf(month), [month]);
  const { startsAt, endsAt } = wholeDays(zone, {
    first: days[0]?.[0] ?? '',
    last: days.at(-1)?.[6] ?? '',
  });
  const read = useEventList(
    { from: startsAt.toISOString(), to: endsAt.toISOString() },
    { whole: true }
  );

  const weeks = useMemo(() => {
    const shown = (read.data ?? [])
      .filter(event => matchesFilter(event, filter))
      .map(event => ({ event, ...daysOf(zone, event) }));
    const on = (day: string) =>
      shown.filter(({ first, last }) => first <= day && day <= last).map(({ event }) => event);
    return days.map(week => week.map((day): CalendarDay => ({ day, events: on(day) })));
  }, [read.data, days, filter, zone]);
  return { ...read, weeks };
}

const listedEvent = (id: string) =>
  queryClient
    .getQueriesData<InfiniteData<{ items: CollegeEvent[] }>>({ queryKey: ['GET /events'] })
    .sort(([a], [b]) => updatedAt(b) - updatedAt(a))
    .flatMap(([, list]) => list?.pages.flatMap(page => page.items) ?? [])
    .find(event => event.id === id);

const updatedAt = (key: readonly unknown[]) => queryClient.getQueryState(key)?.dataUpdatedAt ?? 0;

/** Until its own answer comes, and offline, it shows the schedule's copy. */
export function useEvent(id: string) {
  const read = useRead(
    'GET /events/:id',
    { params: { id } },
    {
      keepOffline: true,
      refetchOn: ['events:updated', 'seats:updated', 'signup:promoted', 'places:updated'],
    }
  );
  return { ...read, data: read.data ?? (isGone(read.error) ? undefined : listedEvent(id)) };
}

export const useEventToEdit = (id: string) =>
  useRead('GET /events/:id', { params: { id } }, { fresh: true });

export const useSeries = ({ id, seriesId }: CollegeEvent) =>
  useRead(
    'GET /events/:id/series',
    { params: { id } },
    { enabled: seriesId !== null, refetchOn: ['events:updated', 'inbox:updated'] }
  ).data;

export function useSignupActions(id: string) {
  const signUp = useWrite('POST /events/:id/signup', eventReads);
  const leave = useWrite('DELETE /events/:id/signup', eventReads);
  const signUpForSeries = useWrite('POST /events/:id/series/signup', eventReads);
  const input = { params: { id } };
  return {
    /** Gives the outcome in words. A waitlist place arrives as a refusal, but it is saved. */
    async signUp() {
      try {
        await signUp(input);
        return "You're going";
      } catch (error) {
        if (error instanceof Refused && error.code === 'waitlisted') return error.message;
        throw error;
      }
    },
    leave: () => leave(input),
    signUpForSeries: () => signUpForSeries(input),
  };
}

export function useEventActions() {
  const create = useWrite('POST /events', ['GET /events', 'GET /manage/counts']);
  const change = useWrite('PATCH /events/:id', [...eventReads, 'GET /manage/counts']);
  return {
    create: (body: NewEventInput) => create({ body }),
    change: (id: string, body: EventChangeInput) => change({ params: { id }, body }),
  };
}
