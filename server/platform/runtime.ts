// The running server's parts, and the transactions that join them.

import type { Database } from './database/connection';
import type { Feature } from './feature';
import type { Log } from './log';
import type { PushSender } from './push';
import type { Realtime } from './realtime';
import type { Actor, CollegeSettings, Scope, SystemTx } from './scope';

export interface Runtime {
  college: CollegeSettings;
  database: Database;
  features: Feature[];
  realtime: Pick<Realtime, 'emit' | 'disconnect' | 'checkSessions'>;
  /** Null when the college has no relay. */
  push: PushSender | null;
  log: Log;
  clock(): Date;
  wakeJob(name: string): void;
}

export const scopeOf = ({ database, clock, college }: Runtime): Scope => ({
  db: database.db,
  now: clock(),
  college,
});

export async function transact<Member extends Actor | null, Result>(
  runtime: Runtime,
  member: Member,
  work: (tx: SystemTx & { member: Member }) => Promise<Result>
) {
  const { realtime } = runtime;
  let effects: (() => void)[] = [];
  const result = await runtime.database.transaction(db => {
    // A transaction that is retried starts afresh.
    effects = [];
    return work({
      db,
      member,
      now: runtime.clock(),
      college: runtime.college,
      emit: (audience, event, ids) => effects.push(() => realtime.emit(audience, event, ids)),
      disconnect: sessionIds => effects.push(() => realtime.disconnect(sessionIds)),
      wakeJob: name => effects.push(() => runtime.wakeJob(name)),
    });
  });
  for (const effect of effects) effect();
  return result;
}
