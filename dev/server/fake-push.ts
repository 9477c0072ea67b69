// Stands in for the relay: reports each push instead of sending it.

import type { PushMessage, PushSender } from '@server/platform/push';

export const fakePushSender = (report: (push: PushMessage) => void): PushSender => ({
  async send(messages) {
    messages.forEach(message => report(message));
    return [];
  },
});
