// Lends the pool to the Socket.IO adapter. Left alone, the adapter never gives back a listening
// connection that drops, or one that arrives as it closes, and the pool would run dry or never end.

import type { Pool } from 'pg';

export function poolForAdapter(pool: Pool, onListeningAgain: () => void) {
  let giveBack: (() => void) | undefined;
  let attempts = 0;
  let closed = false;

  async function connect() {
    const isRetry = attempts++ > 0;
    const client = await pool.connect();
    const { release } = client;
    // The adapter asks twice after a connection drops during its LISTEN.
    if (closed || giveBack) {
      release();
      // A rejection would make the adapter try again.
      return new Promise<never>(() => {});
    }
    const releaseOnce = () => {
      if (giveBack !== releaseOnce) return;
      giveBack = undefined;
      release(true);
    };
    giveBack = client.release = releaseOnce;
    if (isRetry) onListeningAgain();
    return client.once('end', releaseOnce);
  }

  function close() {
    closed = true;
    giveBack?.();
  }
  return { pool: { query: pool.query.bind(pool), connect } as Pool, close };
}
