// Uploads and downloads. The bytes live in PostgreSQL, so one backup holds everything.

import pLimit from 'p-limit';
import { fileRoutes } from '@domain/contract/files';
import type { Feature } from '@server/platform/feature';
import { implement } from '@server/platform/http/handlers';
import { cleanFile } from './clean';
import { clearUnattachedFiles, storeFile } from './commands';
import { loadFile, sendFile } from './queries';

// A decoded photo takes far more memory than its file, so the rest wait on disk.
const twoAtATime = pLimit(2);

export const filesFeature: Feature = {
  routes: implement(fileRoutes, {
    'POST /files': call =>
      twoAtATime(async () => {
        const file = await cleanFile(call.file.path);
        return loadFile(call, await call.write(tx => storeFile(tx, call.file.name, file)));
      }),
    'GET /files/:id': async call =>
      sendFile(call, await loadFile(call, call.params.id), call.query.size),
  }),
  jobs: [clearUnattachedFiles],
};
