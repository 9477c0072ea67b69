// What must be ready before the first screen, and the watch on the connection.

import { useFonts } from 'expo-font';
import { useEffect } from 'react';
import { callRoute } from '@/services/api.service';
import { watchNetwork } from '@/services/network.service';
import { queryClient } from '@/services/queries.service';
import { restoreSession, revokeOldToken } from '@/services/session.service';
import { setOffline, useConnection } from '@/store/connection.store';
import { useSession } from '@/store/session.store';
import { fontFiles } from '@/theme';
import { useForegroundCount } from './useForeground';

const PROBE_EVERY_MS = 3000;

/** The HTTP client notes the outcome. */
const probeServer = () => void callRoute('GET /health', {}).catch(() => {});

function useConnectionWatch() {
  const offline = useConnection(state => state.offline);

  useEffect(
    () =>
      watchNetwork(connected => {
        if (!connected) setOffline(true);
        else if (useConnection.getState().offline) probeServer();
      }),
    []
  );

  useEffect(() => {
    // The keychain can be locked, and this runs again at the next sign-in or reconnection.
    if (!offline) return void revokeOldToken().catch(() => {});
    const probing = setInterval(probeServer, PROBE_EVERY_MS);
    return () => {
      clearInterval(probing);
      void queryClient.invalidateQueries();
    };
  }, [offline]);
}

export function useStartup() {
  const [fontsLoaded, fontError] = useFonts(fontFiles);
  const restored = useSession(state => state.restored);
  const foregroundCount = useForegroundCount();
  useConnectionWatch();

  // Again in the foreground, since a locked phone refuses the first read.
  useEffect(() => void restoreSession(), [foregroundCount]);

  return { ready: restored && (fontsLoaded || fontError !== null), queryClient };
}
