// Small servers on this machine, for stand-ins.

import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

export async function listenOnLoopback(listener?: RequestListener) {
  const server = createServer(listener).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  async function stop() {
    server.close().closeAllConnections();
    await once(server, 'close');
  }
  return { server, port, origin: `http://127.0.0.1:${port}`, stop };
}

export async function freePort() {
  const { port, stop } = await listenOnLoopback();
  await stop();
  return port;
}
