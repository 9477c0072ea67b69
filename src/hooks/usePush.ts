// Registers this device for pushes, and follows their links.

import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { useParts } from '@/lib/parts';
import { hearEvent } from '@/services/queries.service';
import { useConnection } from '@/store/connection.store';
import { useAccount } from '@/store/session.store';
import { useForegroundCount } from './useForeground';

/** A push can arrive while the socket has died unnoticed. */
function hearPush() {
  hearEvent('inbox:updated');
  hearEvent('roll-call:updated');
}

export function usePushDelivery() {
  const { pushGateway } = useParts();
  const offline = useConnection(state => state.offline);
  const foregroundCount = useForegroundCount();

  useEffect(() => {
    if (offline) return;
    pushGateway
      ?.obtainToken()
      .then(async pushToken => {
        if (!pushToken) return;
        await pushGateway.register(pushToken);
        useAccount.setState({ pushToken });
      })
      // The inbox still works, and the next foreground or reconnection tries again.
      .catch(() => {});
  }, [pushGateway, offline, foregroundCount]);

  useEffect(() => pushGateway?.onReceived(hearPush), [pushGateway]);
  useEffect(() => pushGateway?.onTapped(({ link }) => router.push(link)), [pushGateway]);
}

export function usePushDenied() {
  const { pushGateway } = useParts();
  const [denied, setDenied] = useState(false);
  const foregroundCount = useForegroundCount();
  useEffect(() => void pushGateway?.isDenied().then(setDenied), [pushGateway, foregroundCount]);
  return denied;
}
