// News, announcements and threads in one list.

import { feedRoutes } from '@domain/contract/feed';
import type { Feature } from '@server/platform/feature';
import { implement } from '@server/platform/http/handlers';
import { listFeed } from './queries';

export const feedFeature: Feature = {
  routes: implement(feedRoutes, { 'GET /feed': call => listFeed(call, call.query) }),
};
