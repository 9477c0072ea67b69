// The steps that every request shares: gate, validate, handle, answer.

import type { ErrorRequestHandler, Express, Request, Response } from 'express';
import { apiBase, splitRouteKey } from '@domain/rules/addresses';
import { isOutage } from '../database/faults';
import type { Log } from '../log';
import { transact, type Runtime } from '../runtime';
import type { Actor, Tx } from '../scope';
import type { Gate } from './gate';
import type { RawAnswer, Route } from './handlers';
import { writeOnce } from './idempotency';
import { readBody, readParams, readQuery } from './input';
import { notFound, Refusal, unavailable } from './refusal';
import { discardUpload, receiveUpload } from './upload';

const SLOW_BODY_MS = 1000;

function writerFor(runtime: Runtime, member: Actor, request: Request) {
  return (command: (tx: Tx) => Promise<string | void>) => {
    const key = request.method === 'POST' && request.get('Idempotency-Key');
    return key
      ? writeOnce(runtime, member, { key, path: request.path }, command)
      : transact(runtime, member, command);
  };
}

function serve(runtime: Runtime, gate: Gate, { key, spec, handle }: Route) {
  return async (request: Request, response: Response) => {
    const startedAt = performance.now();
    response.locals.route = key;
    response.setHeader('Cache-Control', 'no-store');
    const member = await gate(spec.access, request, response);
    const admittedAt = performance.now();
    const call = {
      params: readParams(request),
      query: spec.query && readQuery(spec.query, request),
      body: spec.body && (await readBody(spec.body, request, response)),
      file: spec.upload && (await receiveUpload(request, response)),
      runtime,
      member,
      db: runtime.database.db,
      now: runtime.clock(),
      college: runtime.college,
      write: member && writerFor(runtime, member, request),
    };
    try {
      // The session may have ended while the body was arriving.
      if (performance.now() - admittedAt > SLOW_BODY_MS) await gate(spec.access, request, response);
      const answer = await handle(call);
      if (spec.response) response.status(spec.status ?? 200).json(answer);
      else if (spec.produces || spec.status === 302) await (answer as RawAnswer)(response);
      else response.status(204).end();
    } finally {
      if (call.file) await discardUpload(call.file);
    }
    runtime.log.debug({ route: key, ms: Math.round(performance.now() - startedAt) }, 'Answered');
  };
}

export function bindRoutes(app: Express, runtime: Runtime, gate: Gate) {
  const routes = runtime.features.flatMap(feature => feature.routes);
  // Fixed paths go first, or '/users/:id' would take '/users/import'.
  const paramCount = ({ key }: Route) => key.split(':').length;
  for (const route of routes.sort((a, b) => paramCount(a) - paramCount(b))) {
    const { method, path } = splitRouteKey(route.key);
    app[method](apiBase + path, serve(runtime, gate, route));
  }
  app.use('/api', (_request, _response, next) => next(notFound()));
}

export function answerErrors(log: Log): ErrorRequestHandler {
  function asRefusal(err: unknown, route: unknown) {
    if (err instanceof Refusal) return err;
    // Express throws this for a path with broken percent-encoding.
    if (err instanceof URIError) return notFound();
    log.error({ err, route }, 'A request failed');
    if (isOutage(err)) return unavailable();
    return new Refusal(500, 'server_error', 'Something went wrong on our side. Try again.');
  }

  return (error, _request, response, _next) => {
    const { route } = response.locals;
    const { status, code, message, details } = asRefusal(error, route);
    log.debug({ route, status }, 'Refused');
    if (response.headersSent) response.destroy();
    else response.status(status).json({ code, message, ...details });
  };
}
