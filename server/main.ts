// The production entry: reads the settings and hands the real parts to the server.

import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { createServer } from './create-server';
import { collegeSignIn } from './features/sign-in';
import { openDatabase } from './platform/database/connection';
import { describeUnreachable } from './platform/database/faults';
import { createLog } from './platform/log';
import { onShutdown, runProgram } from './platform/program';
import { relaySender } from './platform/push';
import { productionSettings, readSettings } from './settings';

runProgram(async () => {
  const settings = readSettings(productionSettings, process.env);
  const { TLS_CERT_FILE: certFile, TLS_KEY_FILE: keyFile, PUSH_RELAY_URL: relayUrl } = settings;
  const tls =
    certFile && keyFile ? { cert: readFileSync(certFile), key: readFileSync(keyFile) } : undefined;

  const log = createLog(settings.LOG_LEVEL);
  const database = openDatabase(settings.DATABASE_URL, log);
  await database.applyMigrations(join(import.meta.dirname, 'migrations')).catch(error => {
    throw new Error(describeUnreachable(settings.DATABASE_URL, error));
  });

  const server = await createServer({
    college: {
      name: settings.COLLEGE_NAME,
      domains: settings.COLLEGE_DOMAINS,
      timeZone: settings.COLLEGE_TIME_ZONE,
    },
    database,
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
    trustedProxies: settings.TLS_PROXY,
    webFolder: join(import.meta.dirname, '../web'),
  });
  onShutdown(server.stop);
  log.info({ port: server.port }, 'Verandah is listening');
});
