// A push gateway with a made-up device token, whose pushes a test delivers and taps.

import { randomUUID } from 'expo-crypto';
import type { PushGateway, PushNotice } from '@/lib/parts';
import { callRoute } from '@/services/api.service';

function channel() {
  const handlers = new Set<(notice: PushNotice) => void>();
  return {
    send: (notice: PushNotice) => handlers.forEach(handler => handler(notice)),
    listen(handler: (notice: PushNotice) => void) {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },
  };
}

export function createFakePush({
  denied = false,
  launchedBy,
}: { denied?: boolean; launchedBy?: PushNotice } = {}) {
  const deviceToken = `fake-${randomUUID()}`;
  const [received, tapped] = [channel(), channel()];
  const gateway: PushGateway = {
    obtainToken: async () => (denied ? null : deviceToken),
    isDenied: async () => denied,
    register: token => callRoute('PUT /me/push-token', { body: { token, platform: 'ios' } }),
    unregister: token => callRoute('DELETE /me/push-token', { body: { token } }),
    onReceived: received.listen,
    onTapped(handler) {
      if (launchedBy) handler(launchedBy);
      launchedBy = undefined;
      return tapped.listen(handler);
    },
  };
  return { ...gateway, deliver: received.send, tap: tapped.send };
}
