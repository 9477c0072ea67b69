import type { PlaceInput } from '@domain/contract/places';
import { usePages, useRead, type ReadKey } from './useRead';
import { useWrite } from './useWrite';

const lists: ReadKey[] = ['GET /places', 'GET /manage/counts'];

/** Every place, which is also kept for offline use, or those that match. */
export const usePlaces = (q = '') =>
  usePages(
    'GET /places',
    { query: { q } },
    { whole: true, keepOffline: !q, keepPrevious: true, refetchOn: ['places:updated'] }
  );

export const usePlaceToEdit = (id: string) =>
  useRead('GET /places/:id', { params: { id } }, { fresh: true });

export function usePlaceActions() {
  const create = useWrite('POST /places', lists);
  const change = useWrite('PATCH /places/:id', lists);
  const remove = useWrite('DELETE /places/:id', lists);
  return {
    create: (body: PlaceInput) => create({ body }),
    change: (id: string, body: PlaceInput) => change({ params: { id }, body }),
    remove: (id: string) => remove({ params: { id } }),
  };
}
