// Reminds those confirmed, an hour before the start.

import { and, eq, gt, lte, sql } from 'drizzle-orm';
import { MINUTE } from '@domain/rules/college-time';
import { REMINDER_LEAD } from '@domain/rules/events';
import type { Job } from '@server/platform/jobs';
import { transact } from '@server/platform/runtime';
import type { SystemTx } from '@server/platform/scope';
import { loadPlace } from '../places/queries';
import { lockEvents } from './seats';
import { events, signups } from './tables';
import { tell } from './telling';

async function remind(tx: SystemTx) {
  const soon = and(
    gt(events.startsAt, tx.now),
    lte(events.startsAt, new Date(+tx.now + REMINDER_LEAD))
  );
  for (const event of await lockEvents(tx, soon)) {
    const due = await tx.db
      .update(signups)
      .set({ remindedOf: event.startsAt })
      .where(
        and(
          eq(signups.eventId, event.id),
          eq(signups.state, 'confirmed'),
          sql`${signups.remindedOf} is distinct from ${event.startsAt}`
        )
      )
      .returning({ userId: signups.userId });
    if (!due.length) continue;
    const place = event.placeId ? await loadPlace(tx, event.placeId) : undefined;
    await tell(
      tx,
      due.map(({ userId }) => userId),
      event,
      'Starting soon',
      place?.name
    );
  }
}

export const remindOfEvents: Job = {
  name: 'remind of events',
  everyMs: MINUTE,
  run: runtime => transact(runtime, null, remind),
};
