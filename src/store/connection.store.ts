// Whether the server can be reached, be it the network or the server that is down.

import { create } from 'zustand';

export const useConnection = create(() => ({
  offline: false,
  /** Whether the socket is connected. */
  live: false,
}));

export function setOffline(offline: boolean) {
  if (useConnection.getState().offline !== offline) useConnection.setState({ offline });
}
