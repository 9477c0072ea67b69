// Whether pushes are getting through, for admins.

import { inArray } from 'drizzle-orm';
import type { PushHealth } from '@domain/contract/notifications';
import type { Db } from '@server/platform/database/connection';
import type { PushMessage } from '@server/platform/push';
import type { Runtime } from '@server/platform/runtime';
import { pushOutages } from './tables';

/** A platform is failing from when none of its pushes gets through until one does. */
export async function noteOutcome(db: Db, now: Date, tried: PushMessage[], failedTokens: string[]) {
  const working = tried
    .filter(({ token }) => !failedTokens.includes(token))
    .map(({ platform }) => platform);
  const failing = tried
    .map(({ platform }) => platform)
    .filter(platform => !working.includes(platform));
  if (working.length)
    await db.delete(pushOutages).where(inArray(pushOutages.platform, [...new Set(working)]));
  for (const platform of new Set(failing)) {
    await db.insert(pushOutages).values({ platform, since: now }).onConflictDoNothing();
  }
}

export async function loadPushHealth({ database, push }: Runtime): Promise<PushHealth> {
  const outages = await database.db.select().from(pushOutages).orderBy(pushOutages.since);
  return {
    isSetUp: push !== null,
    outages: outages.map(({ platform, since }) => ({ platform, since: since.toISOString() })),
  };
}
