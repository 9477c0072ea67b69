// Lends the pool to the Socket.IO adapter. Left alone, the adapter never gives back a listening
// connection that drops, or one that arrives as it closes, and the pool would run dry or never end.

import { setImmediate as nextTurn } from 'node:timers/promises';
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

  const unanswered = new Set<Promise<unknown>>();
  function query(text: string, values?: unknown[]) {
    const answer = pool.query(text, values).finally(() => unanswered.delete(answer));
    unanswered.add(answer);
    return answer;
  }

  /** Waits for the last events to go, since a pool that ends drops the queries still queued. */
  async function close() {
    closed = true;
    giveBack?.();
    // A large event's second query follows its first.
    for (await nextTurn(); unanswered.size; await nextTurn()) await Promise.allSettled(unanswered);
  }
  return { pool: { query, connect } as Pool, close };
}
