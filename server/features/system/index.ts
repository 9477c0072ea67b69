// Routes about the server and the college as a whole.

import { systemRoutes } from '@domain/contract/system';
import type { Feature } from '@server/platform/feature';
import { implement } from '@server/platform/http/handlers';
import { clearOldKeys } from '@server/platform/http/idempotency';
import { loadManageCounts } from './manage-counts';
import { describeApi } from './openapi';

let apiDescription: ReturnType<typeof describeApi> | undefined;

export const systemFeature: Feature = {
  routes: implement(systemRoutes, {
    'GET /health': async ({ db }) => {
      await db.execute('select 1');
      return { status: 'ok' as const };
    },
    'GET /college': async ({ college }) => ({ name: college.name, timeZone: college.timeZone }),
    'GET /openapi.json': async () => (apiDescription ??= describeApi()),
    'GET /manage/counts': call => loadManageCounts(call, call.runtime.features),
  }),
  jobs: [clearOldKeys],
};
