// The Socket.IO connection, which reconnects with backoff for as long as it is wanted.

import { io } from 'socket.io-client';
import type { ConnectLive } from '@/lib/parts';
import { apiUrl } from '@/lib/settings';

const LONGEST_WAIT_MS = 10_000;

export const connectSocket: ConnectLive = (token, listener) => {
  const socket = io(apiUrl || undefined, {
    auth: { token },
    // Polling would need every request to reach the same server process.
    transports: ['websocket'],
    reconnectionDelayMax: LONGEST_WAIT_MS,
    forceNew: true,
  });
  let retry: ReturnType<typeof setTimeout> | undefined;

  function lost() {
    listener.onDisconnect();
    // Socket.IO gives up when the server turns it away, as that does while its database is down.
    if (!socket.active) retry = setTimeout(() => socket.connect(), LONGEST_WAIT_MS);
  }
  socket.on('connect', listener.onConnect).on('disconnect', lost).on('connect_error', lost);
  socket.onAny(listener.onEvent);

  return () => {
    clearTimeout(retry);
    socket.off().offAny().disconnect();
  };
};
