// Behind a proxy, turns away whatever crossed a network without TLS.

import type { RequestHandler } from 'express';
import { forbidden } from './refusal';

const loopback = /^(::1$|(::ffff:)?127\.)/;

export const tlsOnly =
  (publicUrl: string): RequestHandler =>
  (request, response, next) => {
    const { headers, socket } = request;
    const forwarded = headers['x-forwarded-proto'] ?? headers['x-forwarded-for'];
    if (forwarded ? request.secure : loopback.test(socket.remoteAddress ?? '')) return next();
    if (headers['x-forwarded-proto'] === 'http' && !request.path.startsWith('/api')) {
      return response.redirect(308, `${publicUrl}/${request.url.slice(1)}`);
    }
    next(
      forbidden(`Use ${publicUrl}. A proxy must be listed in TLS_PROXY and send X-Forwarded-Proto.`)
    );
  };
