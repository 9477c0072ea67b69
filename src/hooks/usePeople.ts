import type { Enrolment, UserChange, UserQuery } from '@domain/contract/people';
import { usePages, useRead, type ReadKey } from './useRead';
import { useWrite } from './useWrite';

export const peopleReads: ReadKey[] = [
  'GET /users',
  'GET /users/:id',
  'GET /me',
  'GET /manage/counts',
];

export const usePeople = (query: Pick<UserQuery, 'q' | 'filter'>) =>
  usePages('GET /users', { query }, { keepPrevious: true, refetchOn: ['people:updated'] });

export const useUser = (id: string) =>
  useRead('GET /users/:id', { params: { id } }, { refetchOn: ['people:updated'] });

export const useAuditTrail = (memberId?: string) => usePages('GET /audit', { query: { memberId } });

export function usePeopleActions() {
  const enrol = useWrite('POST /users', peopleReads);
  const change = useWrite('PATCH /users/:id', peopleReads);
  const retire = useWrite('POST /users/:id/retire', peopleReads);
  const setActive = useWrite('POST /users/standing', peopleReads);
  return {
    enrol: (body: Enrolment) => enrol({ body }),
    change: (id: string, body: UserChange) => change({ params: { id }, body }),
    retire: (id: string) => retire({ params: { id } }),
    setActive: (ids: string[], active: boolean) => setActive({ body: { ids, active } }),
  };
}
