// Sends pushes through the college's own gorush relay, which holds Apple's and Google's credentials.

import { z } from 'zod';
import type { PushDevice } from '@domain/contract/notifications';
import type { NotifyCategory } from '@domain/rules/notifications';

export interface PushMessage extends PushDevice {
  channel: NotifyCategory | 'safety';
  title: string;
  body: string;
  link: string;
}

interface PushFailure {
  token: string;
  error: string;
  /** The app has left that device. */
  isDead: boolean;
}

export interface PushSender {
  /** Takes up to `MOST_PUSHES_AT_ONCE`, and rejects when they should be tried again. */
  send(messages: PushMessage[]): Promise<PushFailure[]>;
}

export const MOST_PUSHES_AT_ONCE = 100;
export const RELAY_TIMEOUT_MS = 15_000;
// BadDeviceToken is left out: it may mean only that the relay uses the wrong Apple environment.
const deadTokenError = /Unregistered|Requested entity was not found/;

const relayAnswer = z.object({
  logs: z.array(z.object({ token: z.string(), error: z.string().default('') })).nullish(),
});

/** The shapes that expo-notifications reads on each platform. */
function toRelayNotification(push: PushMessage, iosBundleId: string) {
  const tokens = [push.token];
  const words = { title: push.title, message: push.body };
  const body = { link: push.link };
  if (push.platform === 'ios') {
    return { tokens, platform: 1, topic: iosBundleId, sound: 'default', ...words, data: { body } };
  }
  const data = { ...words, channelId: push.channel, body: JSON.stringify(body) };
  return { tokens, platform: 2, priority: 'high', data };
}

export function relaySender(relayUrl: string, iosBundleId: string): PushSender {
  async function send(messages: PushMessage[]) {
    const notifications = messages.map(message => toRelayNotification(message, iosBundleId));
    const response = await fetch(`${relayUrl.replace(/\/$/, '')}/api/push`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ notifications }),
      redirect: 'error',
      signal: AbortSignal.timeout(RELAY_TIMEOUT_MS),
    });
    if (!response.ok) throw new Error(`The push relay answered ${response.status}`);
    const { logs } = relayAnswer.parse(await response.json());
    return (logs ?? []).map(failure => ({
      ...failure,
      isDead: deadTokenError.test(failure.error),
    }));
  }
  return { send };
}
