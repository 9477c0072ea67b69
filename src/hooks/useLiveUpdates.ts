// Keeps the socket open while signed in, and refetches whatever may have been missed.

import { useEffect } from 'react';
import { useParts } from '@/lib/parts';
import { hearEvent, queryClient } from '@/services/queries.service';
import { useConnection } from '@/store/connection.store';
import { useSession } from '@/store/session.store';
import { useForegroundCount } from './useForeground';
import { refreshReads } from './useWrite';

const setLive = (live: boolean) => useConnection.setState({ live });

export function useLiveUpdates() {
  const { connectLive } = useParts();
  const token = useSession(state => state.token);
  const offline = useConnection(state => state.offline);
  // After time in the background a dead socket can still look connected.
  const foregroundCount = useForegroundCount();

  useEffect(() => {
    if (!token || offline) return;
    const disconnect = connectLive(token, {
      onEvent: hearEvent,
      onConnect() {
        setLive(true);
        void queryClient.invalidateQueries();
      },
      onDisconnect() {
        setLive(false);
        // The answer tells an ended session from a server that is down.
        void refreshReads(['GET /me']);
      },
    });
    return () => {
      disconnect();
      setLive(false);
    };
  }, [connectLive, token, offline, foregroundCount]);
}
