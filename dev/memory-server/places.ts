import type { Place } from '@domain/contract/places';
import { byId, newId, pageOf, removeById, type MemoryHandlers } from './handlers';

export function placesInMemory() {
  const places: Place[] = [];
  const handlers: MemoryHandlers = {
    'GET /places': ({ query }) =>
      pageOf(
        places.filter(({ name }) => name.toLowerCase().includes(query.q.toLowerCase())),
        query
      ),
    'POST /places': ({ body }) => {
      const place = { id: newId(), description: '', ...body };
      places.push(place);
      return place;
    },
    'GET /places/:id': ({ params }) => byId(places, params.id),
    'PATCH /places/:id': ({ params, body }) => Object.assign(byId(places, params.id), body),
    'DELETE /places/:id': ({ params }) => removeById(places, params.id),
  };
  return { handlers, places };
}
