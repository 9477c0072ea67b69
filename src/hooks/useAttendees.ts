import type { CollegeEvent } from '@domain/contract/events';
import { dayOf } from '@/lib/dates';
import { eventReads } from './useEvents';
import { exportFrom } from './useFiles';
import { usePages } from './useRead';
import { useWrite } from './useWrite';

/** Those confirmed by name, for ticking off at the door, and then the waitlist in order. */
export function useAttendees(id: string) {
  const read = usePages(
    'GET /events/:id/attendees',
    { params: { id } },
    { whole: true, refetchOn: ['seats:updated'] }
  );
  const data = read.data
    ?.slice()
    .sort(
      (a, b) => (a.position ?? 0) - (b.position ?? 0) || a.member.name.localeCompare(b.member.name)
    );
  return { ...read, data };
}

export const useMemberSearch = (q: string) =>
  usePages('GET /directory', { query: { q, limit: 6 } }, { keepPrevious: true });

export function useAttendeeActions({ id, title, startsAt }: CollegeEvent) {
  const add = useWrite('POST /events/:id/attendees', eventReads);
  const tick = useWrite('PATCH /events/:id/attendees/:userId', ['GET /events/:id/attendees']);
  const remove = useWrite('DELETE /events/:id/attendees/:userId', eventReads);
  return {
    add: (userId: string) => add({ params: { id }, body: { userId } }),
    tick: (userId: string, attended: boolean) =>
      tick({ params: { id, userId }, body: { attended } }),
    remove: (userId: string) => remove({ params: { id, userId } }),
    exportList: () =>
      exportFrom(
        'GET /events/:id/attendees.csv',
        { params: { id } },
        `${title} ${dayOf(startsAt)}.csv`
      ),
  };
}
