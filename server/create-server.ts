// Builds and starts the server from its outside parts.

import { once } from 'node:events';
import { createServer as createHttpServer } from 'node:http';
import { createServer as createHttpsServer } from 'node:https';
import type { AddressInfo } from 'node:net';
import express, { type RequestHandler } from 'express';
import helmet from 'helmet';
import { MINUTE } from '@domain/rules/college-time';
import { features } from './features';
import { createAuthenticator } from './features/accounts/sessions';
import type { Database } from './platform/database/connection';
import type { Feature } from './platform/feature';
import { answerErrors, bindRoutes } from './platform/http/binder';
import { drainConnections } from './platform/http/drain';
import { createGate } from './platform/http/gate';
import { messageClassesFor } from './platform/http/message-classes';
import { cameOverTls, tlsOnly, type TlsProxy } from './platform/http/tls-only';
import { webApp } from './platform/http/web-app';
import { startJobs } from './platform/jobs';
import type { Log } from './platform/log';
import type { PushSender } from './platform/push';
import { createRealtime } from './platform/realtime';
import type { Runtime } from './platform/runtime';
import type { CollegeSettings } from './platform/scope';

export interface ServerParts {
  college: CollegeSettings;
  /** Already migrated. The server closes it when it stops. */
  database: Database;
  signIn: Feature;
  push: PushSender | null;
  log: Log;
  clock(): Date;
  host: string;
  port: number;
  rateLimitPerMinute: number;
  tls?: { cert: Buffer; key: Buffer };
  proxy?: TlsProxy;
  webFolder?: string;
  /** Runs before everything else. */
  middleware?: RequestHandler[];
}

export async function createServer(parts: ServerParts) {
  const { college, database, push, log, clock } = parts;
  const authenticate = createAuthenticator(database.db, clock);
  const realtime = createRealtime(database.pool, authenticate, log);
  const runtime: Runtime = {
    college,
    database,
    push,
    log,
    clock,
    realtime,
    features: [...features, parts.signIn],
    wakeJob: name => jobs.wake(name),
  };
  const jobs = startJobs(runtime);

  const app = express().disable('x-powered-by').disable('etag');
  app.set('trust proxy', parts.proxy?.addresses ?? false);
  const tlsProxy = parts.tls ? undefined : parts.proxy;
  if (tlsProxy) app.use(tlsOnly(tlsProxy));
  app.use(...(parts.middleware ?? []), helmet.strictTransportSecurity(), helmet.noSniff());
  bindRoutes(app, runtime, createGate(authenticate, parts.rateLimitPerMinute));
  if (parts.webFolder) app.use(webApp(parts.webFolder));
  app.use(answerErrors(log));

  const options = { ...messageClassesFor(app), ...parts.tls };
  const server = parts.tls ? createHttpsServer(options, app) : createHttpServer(options, app);
  // Longer than proxies keep theirs, so that none sends a request down a closing connection.
  server.keepAliveTimeout = 125_000;
  // Node's five minutes would cut off a 10 MB upload on a weak signal.
  server.requestTimeout = 20 * MINUTE;
  realtime.attach(server, tlsProxy && cameOverTls(tlsProxy));
  await once(server.listen({ port: parts.port, host: parts.host, backlog: 2048 }), 'listening');

  return {
    runtime,
    jobs,
    catchEveryoneUp: realtime.catchEveryoneUp,
    port: (server.address() as AddressInfo).port,
    /** Finishes the requests and jobs in flight. */
    async stop() {
      drainConnections(server);
      await realtime.close();
      await jobs.stop();
      await database.close();
    },
  };
}
