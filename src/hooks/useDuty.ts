import { useEffect, useState } from 'react';
import type { RouteInput } from '@domain/contract';
import type { ContactInput } from '@domain/contract/duty';
import { emergencyNumber, isOnAt } from '@domain/rules/duty';
import { usePages, useRead, type ReadKey } from './useRead';
import { useWrite } from './useWrite';

type ShiftInput = RouteInput<'POST /shifts'>['body'];

const TICK_MS = 5000;
const roster: ReadKey[] = ['GET /shifts', 'GET /emergency'];

export const useEmergency = () =>
  useRead('GET /emergency', {}, { keepOffline: true, refetchOn: ['duty:updated'] });

/** There is a number here even before the college's list has ever loaded. */
export function useEmergencyContacts() {
  const contacts = useEmergency().data?.contacts;
  return contacts?.length
    ? contacts
    : [{ id: '', name: 'Emergency', phone: emergencyNumber, note: '' }];
}

/** Worked out on the device, so that it follows the roster through a handover while offline. */
export function useOnDuty() {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const ticking = setInterval(() => setNow(Date.now()), TICK_MS);
    return () => clearInterval(ticking);
  }, []);
  const shifts = useEmergency().data?.shifts;
  return {
    current: shifts?.filter(shift => isOnAt(shift, now)),
    next: shifts?.find(shift => Date.parse(shift.startsAt) > now),
  };
}

export const useShifts = () => usePages('GET /shifts', {}, { refetchOn: ['duty:updated'] });

export function useShiftActions() {
  const create = useWrite('POST /shifts', roster);
  const change = useWrite('PATCH /shifts/:id', roster);
  const remove = useWrite('DELETE /shifts/:id', roster);
  return {
    create: (body: ShiftInput) => create({ body }),
    change: (id: string, body: ShiftInput) => change({ params: { id }, body }),
    remove: (id: string, scope: 'one' | 'following') =>
      remove({ params: { id }, query: { scope } }),
  };
}

export function useContactActions() {
  const create = useWrite('POST /emergency-contacts', ['GET /emergency']);
  const change = useWrite('PUT /emergency-contacts/:id', ['GET /emergency']);
  const remove = useWrite('DELETE /emergency-contacts/:id', ['GET /emergency']);
  return {
    create: (body: ContactInput) => create({ body }),
    change: (id: string, body: ContactInput) => change({ params: { id }, body }),
    remove: (id: string) => remove({ params: { id } }),
  };
}
