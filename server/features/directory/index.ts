// The directory of residents and staff.

import { directoryRoutes } from '@domain/contract/directory';
import type { Feature } from '@server/platform/feature';
import { implement } from '@server/platform/http/handlers';
import { loadCard, searchDirectory } from './queries';

export const directoryFeature: Feature = {
  routes: implement(directoryRoutes, {
    'GET /directory': call => searchDirectory(call, call.query),
    'GET /directory/:id': call => loadCard(call, call.params.id),
  }),
};
