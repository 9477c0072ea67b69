// Pushes on a phone, with Apple's and Google's own device tokens.

import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { categoryLabels } from '@/lib/notification-labels';
import type { PushGateway, PushNotice } from '@/lib/parts';
import { callRoute } from './api.service';

const TOKEN_TIMEOUT_MS = 15_000;

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Android asks for permission only once a channel exists. */
function createChannels() {
  const { DEFAULT, MAX } = Notifications.AndroidImportance;
  return Promise.all([
    Notifications.setNotificationChannelAsync('safety', { name: 'Safety', importance: MAX }),
    ...Object.entries(categoryLabels).map(([id, { name }]) =>
      Notifications.setNotificationChannelAsync(id, { name, importance: DEFAULT })
    ),
  ]);
}

function noticeOf({ request }: Notifications.Notification): PushNotice {
  const link = request.content.data?.link;
  return { link: typeof link === 'string' && /^\/(?!\/)/.test(link) ? link : '/inbox' };
}

let hasAsked = false;

async function isAllowed() {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  // Android reports "denied" before it has ever asked, so the status can't tell whether to.
  if (granted || !canAskAgain || hasAsked) return granted;
  // Closing Android's prompt is itself a return to the foreground, which comes here again.
  hasAsked = true;
  return (await Notifications.requestPermissionsAsync()).granted;
}

export const pushGateway: PushGateway | null = {
  async obtainToken() {
    if (Platform.OS === 'android') await createChannels();
    if (!(await isAllowed())) return null;
    // It hangs without a network, and throws in an Android build without google-services.json.
    return Promise.race([
      Notifications.getDevicePushTokenAsync().then(
        ({ data }) => String(data),
        () => null
      ),
      new Promise<null>(resolve => setTimeout(resolve, TOKEN_TIMEOUT_MS, null)),
    ]);
  },

  isDenied: async () => (await Notifications.getPermissionsAsync()).status === 'denied',

  register: token =>
    callRoute('PUT /me/push-token', {
      body: { token, platform: Platform.OS === 'ios' ? 'ios' : 'android' },
    }),

  async unregister(token) {
    await Notifications.dismissAllNotificationsAsync();
    await callRoute('DELETE /me/push-token', { body: { token } });
  },

  onReceived(handler) {
    const listener = Notifications.addNotificationReceivedListener(received =>
      handler(noticeOf(received))
    );
    return () => listener.remove();
  },

  onTapped(handler) {
    function open(response: Notifications.NotificationResponse | null) {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      handler(noticeOf(response.notification));
    }
    // The tap that launched the app came before any listener.
    open(Notifications.getLastNotificationResponse());
    const listener = Notifications.addNotificationResponseReceivedListener(open);
    return () => listener.remove();
  },
};
