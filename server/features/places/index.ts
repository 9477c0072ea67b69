// The pins on the college map.

import { placeRoutes } from '@domain/contract/places';
import { countOf } from '@server/platform/database/presented';
import type { Feature } from '@server/platform/feature';
import { implement } from '@server/platform/http/handlers';
import { changePlace, createPlace, deletePlace } from './commands';
import { listPlaces, loadPlace } from './queries';
import { places } from './tables';

export const placesFeature: Feature = {
  routes: implement(placeRoutes, {
    'GET /places': call => listPlaces(call, call.query),
    'POST /places': async call =>
      loadPlace(call, await call.write(tx => createPlace(tx, call.body))),
    'GET /places/:id': call => loadPlace(call, call.params.id),
    'PATCH /places/:id': async call =>
      loadPlace(call, await call.write(tx => changePlace(tx, call.params.id, call.body))),
    'DELETE /places/:id': call => call.write(tx => deletePlace(tx, call.params.id)),
  }),
  manageCounts: { places: countOf(places) },
};
