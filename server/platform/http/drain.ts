// Lets a closing server finish its requests without waiting on connections that are kept alive.

import type { Server } from 'node:http';

const LONGEST_WAIT_MS = 30_000;

export function drainConnections(server: Server) {
  server.prependListener('request', (_request, response) =>
    response.setHeader('Connection', 'close')
  );
  const sweeping = setInterval(() => server.closeIdleConnections(), 100);
  const deadline = setTimeout(() => server.closeAllConnections(), LONGEST_WAIT_MS);
  server.once('close', () => {
    clearInterval(sweeping);
    clearTimeout(deadline);
  });
}
