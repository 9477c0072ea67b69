import DataLoader from 'dataloader';
import { and, eq, isNull, sql, type SQL } from 'drizzle-orm';
import type { MyRollCall, RollCallBoard } from '@domain/contract/roll-calls';
import type { Db } from '@server/platform/database/connection';
import { descending, paged } from '@server/platform/database/paging';
import { arg, callerId, oncePerDb } from '@server/platform/database/prepared';
import { countOf, jsonOf, presented } from '@server/platform/database/presented';
import { found } from '@server/platform/http/refusal';
import type { Runtime } from '@server/platform/runtime';
import type { Call } from '@server/platform/scope';
import { personOf } from '../accounts/person';
import { hasDevice } from '../notifications/devices';
import { rollCallEntries as entries, rollCalls } from './tables';

const { id, message, startedAt, remindedAt, endedAt } = rollCalls;
const startedBy = personOf(rollCalls.startedById);
const summaryFields = { id, message, startedAt, remindedAt, endedAt, startedBy };

const onTheList = eq(entries.rollCallId, arg('rollCallId'));
const tally = (which: SQL) => sql<number>`count(*) filter (where ${which})`;

const tallies = jsonOf({
  safe: tally(eq(entries.answer, 'safe')),
  needHelp: tally(eq(entries.answer, 'need_help')),
  away: tally(eq(entries.answer, 'away')),
  unanswered: tally(isNull(entries.answer)),
});

const boardFields = {
  ...summaryFields,
  counts: sql<RollCallBoard['counts']>`(select ${tallies} from ${entries} where ${onTheList})`,
  unreachable: countOf(
    entries,
    and(onTheList, isNull(entries.answer), sql`not ${hasDevice(entries.userId)}`)
  ),
};

const selectBoard = presented(boardFields, select =>
  select.from(rollCalls).where(eq(id, arg('rollCallId')))
);

const selectMine = presented(
  { id, message, startedAt, remindedAt, answer: entries.answer, note: entries.note },
  select =>
    select
      .from(rollCalls)
      .innerJoin(entries, and(eq(entries.rollCallId, id), eq(entries.userId, callerId)))
      .where(isNull(endedAt))
);

export const listRollCalls = paged(
  summaryFields,
  descending({ at: startedAt, id }),
  (select, after) => select.from(rollCalls).where(after)
);

/** Every answer makes all staff ask again. Those who ask together share a count that starts afterwards. */
function createBoardLoader(db: Db) {
  function countEach(ids: readonly string[]) {
    loader.clearAll();
    return Promise.all(ids.map(rollCallId => selectBoard({ db }, { rollCallId })));
  }
  const loader = new DataLoader(countEach, { batchScheduleFn: setImmediate });
  return loader;
}
const boardsOf = oncePerDb(createBoardLoader);

/** Without a relay, no device gets a push. */
export type BoardCall = Call & { runtime: Pick<Runtime, 'push'> };

export async function loadBoard(call: BoardCall, rollCallId: string): Promise<RollCallBoard> {
  const board = found(await boardsOf(call.db).load(rollCallId), 'roll call');
  return call.runtime.push ? board : { ...board, unreachable: board.counts.unanswered };
}

export const findMyRollCall = async (call: Call): Promise<MyRollCall | null> =>
  (await selectMine(call))[0] ?? null;
