import type { AppointmentQuery, Booking, SlotRunInput } from '@domain/contract/counselling';
import type { AppointmentState } from '@domain/rules/counselling';
import { hasPassed } from '@domain/rules/events';
import { usePages, type ReadKey } from './useRead';
import { useWrite } from './useWrite';

const reads: ReadKey[] = [
  'GET /slots',
  'GET /appointments',
  'GET /queues/appointments',
  'GET /manage/counts',
];

export const useOpenSlots = (counsellorId?: string) =>
  usePages('GET /slots', { query: { counsellorId } }, { refetchOn: ['slots:updated'] });

/** Never kept on the device. `coming` runs earliest first, and `earlier` latest first. */
export function useMyAppointments() {
  const read = usePages(
    'GET /appointments',
    {},
    { whole: true, refetchOn: ['appointments:updated'] }
  );
  const coming =
    read.data
      ?.filter(({ state, startsAt }) => state === 'booked' && !hasPassed(startsAt, new Date()))
      .reverse() ?? [];
  return {
    ...read,
    coming,
    earlier: read.data?.filter(appointment => !coming.includes(appointment)) ?? [],
  };
}

export const useBookingsWithMe = (view: AppointmentQuery['view']) =>
  usePages(
    'GET /queues/appointments',
    { query: { view } },
    { refetchOn: ['appointments:updated'] }
  );

export function useCounsellingActions() {
  const book = useWrite('POST /appointments', reads);
  const change = useWrite('PATCH /appointments/:id', reads);
  const publish = useWrite('POST /slots', ['GET /slots']);
  const close = useWrite('PATCH /slots/:id', reads);
  return {
    book: (body: Booking) => book({ body }),
    mark: (id: string, state: AppointmentState) => change({ params: { id }, body: { state } }),
    publish: (body: SlotRunInput) => publish({ body }),
    close: (id: string) => close({ params: { id }, body: { state: 'closed' } }),
  };
}
