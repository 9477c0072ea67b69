// The inbox and pushes.

import { notificationRoutes } from '@domain/contract/notifications';
import type { Feature } from '@server/platform/feature';
import { implement } from '@server/platform/http/handlers';
import {
  clearOldNotifications,
  forgetFormerWork,
  markRead,
  registerDevice,
  unregisterDevice,
} from './commands';
import { sendPushes } from './outbox';
import { loadPushHealth } from './push-health';
import { countUnread, listInbox } from './queries';

export const notificationsFeature: Feature = {
  routes: implement(notificationRoutes, {
    'GET /notifications': call => listInbox(call, call.query),
    'GET /notifications/unread': countUnread,
    'PUT /notifications/read': call => call.write(tx => markRead(tx, call.body.link)),
    'PUT /me/push-token': call => call.write(tx => registerDevice(tx, call.body)),
    'DELETE /me/push-token': call => call.write(tx => unregisterDevice(tx, call.body.token)),
    'GET /manage/push': call => loadPushHealth(call.runtime),
  }),
  jobs: [sendPushes, clearOldNotifications],
  onStandingChange: forgetFormerWork,
};
