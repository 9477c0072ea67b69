// The trail of staff actions. Admins read it, so counselling and cases never go in.

import { arg, prepared } from '@server/platform/database/prepared';
import type { SystemTx } from '@server/platform/scope';
import { auditEntries } from './tables';

const insertEntry = prepared(db =>
  db.insert(auditEntries).values({
    actorId: arg('actorId'),
    action: arg('action'),
    recordId: arg('recordId'),
    summary: arg('summary'),
    at: arg('now'),
  })
);

/** `action` reads like 'news.published'; `summary` says it in words, without the actor. */
export async function audit(
  { db, member, now }: SystemTx,
  action: `${string}.${string}`,
  recordId: string | null,
  summary: string
) {
  await insertEntry(db, { actorId: member?.id, action, recordId, summary, now });
}

/** For an action that its summary's verb names: 'place' and 'Added' make 'place.added'. */
export const auditVerb = (
  tx: SystemTx,
  kind: string,
  recordId: string,
  verb: string,
  object: string
) => audit(tx, `${kind}.${verb.toLowerCase()}`, recordId, `${verb} ${object}`);
