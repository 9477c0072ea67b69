// Members, their inbox, their devices and their uploads.

import type { Me } from '@domain/contract/accounts';
import type { InboxItem } from '@domain/contract/notifications';
import { fileUrl } from '@domain/rules/addresses';
import { allCategoriesOn } from '@domain/rules/notifications';
import { devCollege, testLogins } from '../college';
import { newId, now, pageOf, type MemoryHandlers } from './handlers';

export function accountsInMemory() {
  const college = { name: devCollege.name, timeZone: devCollege.timeZone };
  const members = testLogins.map((login): Me => ({
    room: null,
    photoUrl: null,
    directoryVisible: true,
    showEmail: false,
    roomNoteDismissed: false,
    notifyPrefs: allCategoriesOn,
    college,
    ...login,
  }));
  const inbox: InboxItem[] = [];
  const pushTokens = new Map<string, string>();

  const handlers: MemoryHandlers = {
    'GET /health': () => ({ status: 'ok' }),
    'GET /college': () => college,
    'GET /manage/counts': () => ({}),
    'GET /manage/push': () => ({ isSetUp: true, outages: [] }),
    'DELETE /auth/session': ({ member }) =>
      pushTokens.forEach((owner, token) => owner === member.id && pushTokens.delete(token)),
    'GET /me': ({ member }) => member,
    'PATCH /me': ({ member, body: { notifyPrefs, photoId, ...change } }) =>
      Object.assign(member, change, {
        notifyPrefs: { ...member.notifyPrefs, ...notifyPrefs },
        ...(photoId !== undefined && { photoUrl: photoId && fileUrl(photoId) }),
      }),
    'PUT /me/push-token': ({ member, body }) => void pushTokens.set(body.token, member.id),
    'DELETE /me/push-token': ({ body }) => void pushTokens.delete(body.token),
    'GET /notifications': ({ query }) => pageOf(inbox, query),
    'GET /notifications/unread': () => ({ count: inbox.filter(item => !item.readAt).length }),
    'PUT /notifications/read': ({ body }) => {
      for (const item of inbox) if (item.link === (body.link ?? item.link)) item.readAt ??= now();
    },
    'POST /files': () => {
      const id = newId();
      return { id, url: fileUrl(id), name: 'photo.jpg', mediaType: 'image/jpeg', size: 1 };
    },
  };
  return { handlers, members, inbox, pushTokens };
}
