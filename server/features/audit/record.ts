// The trail of staff actions. Admins read it, so counselling and cases never go in.

import { args, callerId, callTime, prepared } from '@server/platform/database/prepared';
import type { SystemTx } from '@server/platform/scope';
import { auditEntries } from './tables';

const insertEntry = prepared(db =>
  db
    .insert(auditEntries)
    .values({ ...args('action', 'recordId', 'summary'), actorId: callerId, at: callTime })
);

/** `action` reads like 'news.published'; `summary` says it in words, without the actor. */
export async function audit(
  tx: SystemTx,
  action: `${string}.${string}`,
  recordId: string | null,
  summary: string
) {
  await insertEntry(tx, { action, recordId, summary });
}

/** For an action that its summary's verb names: 'place' and 'Added' make 'place.added'. */
export const auditVerb = (
  tx: SystemTx,
  kind: string,
  recordId: string,
  verb: string,
  object: string
) => audit(tx, `${kind}.${verb.toLowerCase()}`, recordId, `${verb} ${object}`);
