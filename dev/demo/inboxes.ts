// Members have read all but the last day's notifications.

import { DAY } from '@domain/rules/college-time';
import type { Stage } from './stage';

export async function readOldNotifications({ cast, rewind }: Stage) {
  rewind({});
  for (const member of Object.values(cast)) {
    const { items } = await member.call('GET /notifications', { query: { limit: 100 } });
    const recent = items.filter(({ createdAt }) => Date.now() - Date.parse(createdAt) < DAY);
    for (const link of new Set(items.map(item => item.link))) {
      if (recent.some(item => item.link === link)) continue;
      await member.call('PUT /notifications/read', { body: { link } });
    }
  }
}
