// The production entry: reads the settings and hands the real parts to the server.

import { join } from 'node:path';
import { createServer } from './create-server';
import { collegeSignIn } from './features/sign-in';
import { openMigrated } from './open-migrated';
import { createLog } from './platform/log';
import { onShutdown, runProgram } from './platform/program';
import { relaySender } from './platform/push';
import { collegeFrom, productionSettings, readSettings } from './settings';

runProgram(async () => {
  const settings = readSettings(productionSettings, process.env);
  const { TLS_CERT_FILE: cert, TLS_KEY_FILE: key, PUSH_RELAY_URL: relayUrl } = settings;
  const tls = cert && key && { cert, key };
  const log = createLog(settings.LOG_LEVEL);

  const server = await createServer({
    college: collegeFrom(settings),
    database: await openMigrated(settings.DATABASE_URL, log),
    signIn: collegeSignIn({
      publicUrl: settings.PUBLIC_URL,
      issuer: settings.OIDC_ISSUER,
      clientId: settings.OIDC_CLIENT_ID,
      clientSecret: settings.OIDC_CLIENT_SECRET,
    }),
    push: relayUrl ? relaySender(relayUrl, settings.APP_ID) : null,
    log,
    clock: () => new Date(),
    // Plain HTTP is for the proxy alone, so by default it stays on this host.
    host: settings.HOST ?? (tls ? '0.0.0.0' : '127.0.0.1'),
    port: settings.PORT,
    rateLimitPerMinute: settings.RATE_LIMIT_PER_MINUTE,
    tls,
    proxy: settings.TLS_PROXY && { addresses: settings.TLS_PROXY, publicUrl: settings.PUBLIC_URL },
    webFolder: join(import.meta.dirname, '../web'),
  });
  onShutdown(server.stop);
  // This process may replace one that was killed between a commit and its events.
  server.catchEveryoneUp();
  // Said at any log level: whatever starts the server may be waiting for it.
  createLog('info').info({ port: server.port }, 'Verandah is listening');
});
