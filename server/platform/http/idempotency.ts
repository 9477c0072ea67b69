// Makes a repeated POST act once. The key is saved last in the command's transaction: a repeat is
// refused there, or sooner by the state that the first one left, and either way it rolls back.

import { and, eq, lt } from 'drizzle-orm';
import { DAY, HOUR } from '@domain/rules/college-time';
import { arg, args, callerId, callTime, prepared } from '../database/prepared';
import type { Job } from '../jobs';
import { transact, type Runtime } from '../runtime';
import type { Actor, Tx } from '../scope';
import { idempotencyKeys as keys } from '../tables';
import { invalid, keyReused, Refusal } from './refusal';

const LONGEST_KEY = 255;
const KEPT_FOR = 7 * DAY;

const saveKey = prepared(db =>
  db
    .insert(keys)
    .values({ ...args('key', 'path', 'recordId'), userId: callerId, createdAt: callTime })
    .onConflictDoNothing()
);

const selectKey = prepared(db =>
  db
    .select({ path: keys.path, recordId: keys.recordId })
    .from(keys)
    .where(and(eq(keys.userId, callerId), eq(keys.key, arg('key'))))
);

export async function writeOnce(
  runtime: Runtime,
  member: Actor,
  { key, path }: { key: string; path: string },
  command: (tx: Tx) => Promise<string | void>
) {
  if (key.length > LONGEST_KEY) {
    throw invalid('Idempotency-Key', `Use a key of at most ${LONGEST_KEY} characters`);
  }
  try {
    return await transact(runtime, member, async tx => {
      const recordId = await command(tx);
      const saved = await saveKey(tx, { key, path, recordId });
      if (!saved.rowCount) throw keyReused();
      return recordId;
    });
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    const [first] = await selectKey({ db: runtime.database.db, member }, { key });
    if (first?.path !== path) throw error;
    return first.recordId ?? undefined;
  }
}

export const clearOldKeys: Job = {
  name: 'clear old idempotency keys',
  everyMs: HOUR,
  run: ({ database, clock }) =>
    database.db.delete(keys).where(lt(keys.createdAt, new Date(+clock() - KEPT_FOR))),
};
