// Gathers socket events, so that a burst of writes sends a repeated event once, and costs the other
// processes one message. After a quiet spell, an event goes at once.

import type { LiveEvent, LiveIds } from '@domain/contract/live';

export interface Hint {
  rooms: string[];
  event: LiveEvent;
  ids: LiveIds;
}

const LEAST_GAP_MS = 50;

export function gatherHints(send: (hints: Hint[]) => void) {
  const waiting = new Map<string, Hint>();
  let timer: NodeJS.Timeout | undefined;
  let sentAt = -Infinity;

  function flush() {
    clearTimeout(timer);
    timer = undefined;
    const hints = [...waiting.values()];
    waiting.clear();
    if (hints.length) send(hints.map(hint => ({ ...hint, rooms: [...new Set(hint.rooms)] })));
    sentAt = performance.now();
  }

  function add(rooms: string[], event: LiveEvent, ids: LiveIds) {
    // To Socket.IO, an empty list of rooms means everyone.
    if (!rooms.length) return;
    const key = JSON.stringify([event, ids]);
    const earlier = waiting.get(key)?.rooms ?? [];
    waiting.set(key, { rooms: earlier.concat(rooms), event, ids });
    timer ??= setTimeout(flush, Math.max(0, sentAt + LEAST_GAP_MS - performance.now()));
  }

  return { add, flush };
}
