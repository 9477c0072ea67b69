// A socket whose events a test sends.

import type { LiveEvent, LiveIds } from '@domain/contract/live';
import type { ConnectLive, LiveListener } from '@/lib/parts';

export function createFakeLive() {
  const listeners = new Set<LiveListener>();
  const connect: ConnectLive = (_token, listener) => {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  };
  return {
    connect,
    emit: (event: LiveEvent, ids: LiveIds = {}) =>
      listeners.forEach(({ onEvent }) => onEvent(event, ids)),
    drop: () => listeners.forEach(({ onDisconnect }) => onDisconnect()),
    reconnect: () => listeners.forEach(({ onConnect }) => onConnect()),
  };
}
