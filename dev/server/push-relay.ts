// Stands in for a gorush relay, from its documented API.

import express from 'express';
import { listenOnLoopback } from './loopback';

export async function startPushRelay() {
  const received: { tokens: string[]; title?: string; message?: string }[] = [];
  /** The error to report for a token. */
  const tokenErrors = new Map<string, string>();
  const behaviour = { mode: 'working' as 'working' | 'failing' | 'hanging', faulted: 0 };

  const app = express().post('/api/push', express.json({ limit: '1mb' }), (request, response) => {
    const notifications: typeof received = request.body.notifications;
    if (behaviour.mode !== 'working') behaviour.faulted++;
    if (behaviour.mode === 'hanging') return;
    if (behaviour.mode === 'failing') return void response.sendStatus(503);
    if (!notifications.length || notifications.length > 100) return void response.sendStatus(400);
    received.push(...notifications);
    const logs = notifications
      .flatMap(({ tokens }) => tokens.filter(token => tokenErrors.has(token)))
      .map(token => ({ type: 'failed-push', token, error: tokenErrors.get(token) }));
    response.json({ counts: notifications.length, logs, success: 'ok' });
  });

  const { origin, stop } = await listenOnLoopback(app);
  return { origin, received, tokenErrors, behaviour, stop };
}
