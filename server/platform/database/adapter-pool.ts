// Lends the pool to the Socket.IO adapter. Left alone, the adapter never gives back a listening
// connection that drops, or one that arrives as it closes, and the pool would run dry or never end.

import type { Pool } from 'pg';

export function poolForAdapter(pool: Pool, onListeningAgain: () => void) {
  let giveBack: (() => void) | undefined;
  let closed = false;

  async function connect() {
    const client = await pool.connect();
    const { release } = client;
    let held = true;
    if (giveBack) onListeningAgain();
    giveBack = client.release = () => {
      if (held) release(true);
      held = false;
    };
    client.once('end', giveBack);
    if (!closed) return client;
    giveBack();
    // A rejection would make the adapter try again.
    return new Promise<never>(() => {});
  }

  function close() {
    closed = true;
    giveBack?.();
  }
  return { pool: { query: pool.query.bind(pool), connect } as Pool, close };
}
