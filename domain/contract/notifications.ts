// The inbox, and the devices that pushes go to.

import { z } from 'zod';
import { notifyCategories, pushPlatforms } from '../rules/notifications';
import { id, instant, page, pageQuery, text } from './fields';
import type { RouteTable } from './route';

const notification = z.object({
  id,
  category: z.enum(notifyCategories),
  title: z.string(),
  body: z.string(),
  link: z.string(),
  isSafety: z.boolean(),
  createdAt: instant,
  readAt: instant.nullable(),
});
export type InboxItem = z.infer<typeof notification>;

const device = z.object({
  token: text(512, 'Give the device token'),
  platform: z.enum(pushPlatforms),
});
export type PushDevice = z.infer<typeof device>;

const pushHealth = z.object({
  isSetUp: z.boolean(),
  outages: z.array(z.object({ platform: device.shape.platform, since: instant })),
});
export type PushHealth = z.infer<typeof pushHealth>;

export const notificationRoutes = {
  'GET /notifications': {
    summary: 'My inbox, newest first',
    access: 'member',
    query: pageQuery,
    response: page(notification),
  },
  'GET /notifications/unread': {
    summary: 'How many I have not read',
    access: 'member',
    response: z.object({ count: z.int() }),
  },
  'PUT /notifications/read': {
    summary: 'Marks those that lead to a link as read, or all without one',
    access: 'member',
    body: z.object({ link: text(200, 'Give a link').optional() }),
  },
  'PUT /me/push-token': { summary: 'Sends my pushes to a device', access: 'member', body: device },
  'DELETE /me/push-token': {
    summary: 'Stops pushes to a device',
    access: 'member',
    body: device.pick({ token: true }),
  },
  'GET /manage/push': {
    summary: 'Whether pushes are set up and getting through',
    access: 'admin',
    response: pushHealth,
  },
} satisfies RouteTable;
