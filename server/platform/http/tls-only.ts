// Behind a proxy, turns away whatever crossed a network without TLS.

import type { IncomingMessage } from 'node:http';
import { BlockList, isIPv6 } from 'node:net';
import type { RequestHandler } from 'express';
import { forbidden } from './refusal';

export interface TlsProxy {
  /** IP addresses or ranges. */
  addresses: string[];
  publicUrl: string;
}

const loopback = /^(::1$|(::ffff:)?127\.)/;
const familyOf = (address: string) => (isIPv6(address) ? 'ipv6' : 'ipv4');

/** Takes Node's own request, because a socket's handshake never reaches Express. */
export function cameOverTls({ addresses }: TlsProxy) {
  const proxies = new BlockList();
  for (const [address = '', prefix] of addresses.map(range => range.split('/'))) {
    if (prefix) proxies.addSubnet(address, Number(prefix), familyOf(address));
    else proxies.addAddress(address, familyOf(address));
  }
  return ({ headers, socket: { remoteAddress = '' } }: IncomingMessage) => {
    const protocol = headers['x-forwarded-proto'];
    if (!protocol && !headers['x-forwarded-for']) return loopback.test(remoteAddress);
    // Some proxies say wss for an upgrade.
    return (
      /^(https|wss)\b/.test(String(protocol)) &&
      proxies.check(remoteAddress, familyOf(remoteAddress))
    );
  };
}

export function tlsOnly(proxy: TlsProxy): RequestHandler {
  const isSecure = cameOverTls(proxy);
  return (request, response, next) => {
    if (isSecure(request)) return next();
    if (request.get('X-Forwarded-Proto') === 'http' && !request.path.startsWith('/api')) {
      return response.redirect(308, `${proxy.publicUrl}/${request.url.slice(1)}`);
    }
    next(
      forbidden(
        `Use ${proxy.publicUrl}. A proxy must be listed in TLS_PROXY and send X-Forwarded-Proto.`
      )
    );
  };
}
