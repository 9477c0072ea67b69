import { and, count, desc, eq, isNull, not, sql, type SQL } from 'drizzle-orm';
import type { PageQuery } from '@domain/contract/fields';
import type { MyRollCall, RollCallBoard, RollCallSummary } from '@domain/contract/roll-calls';
import type { Db } from '@server/platform/database/connection';
import { newestFirst, pageLimit } from '@server/platform/database/paging';
import { arg, only, prepared, type RowOf } from '@server/platform/database/prepared';
import { found } from '@server/platform/http/refusal';
import type { Call } from '@server/platform/scope';
import { personColumns, presentPerson } from '../accounts/person';
import { users } from '../accounts/tables';
import { hasDevice } from '../notifications/devices';
import { rollCallEntries as entries, rollCalls } from './tables';

const { id, message, startedAt, remindedAt, endedAt } = rollCalls;

const rollCallRows = (db: Db) =>
  db
    .select({ id, message, startedAt, remindedAt, endedAt, startedBy: personColumns(users) })
    .from(rollCalls)
    .innerJoin(users, eq(users.id, rollCalls.startedById));

const selectRollCall = prepared(db => rollCallRows(db).where(eq(id, arg('rollCallId'))));

const selectPage = prepared(db =>
  rollCallRows(db)
    .where(newestFirst.after(startedAt, id))
    .orderBy(desc(startedAt), desc(id))
    .limit(pageLimit)
);

const onTheList = eq(entries.rollCallId, arg('rollCallId'));
const countOf = (condition?: SQL) => sql`count(*) filter (where ${condition})`.mapWith(Number);

const selectCounts = prepared(db =>
  db
    .select({
      safe: countOf(eq(entries.answer, 'safe')),
      needHelp: countOf(eq(entries.answer, 'need_help')),
      away: countOf(eq(entries.answer, 'away')),
      unanswered: countOf(isNull(entries.answer)),
      // As a query of its own, it joins the devices once instead of looking up each member's.
      unreachable: sql`${db
        .select({ count: count() })
        .from(entries)
        .where(
          and(onTheList, isNull(entries.answer), not(hasDevice(db, entries.userId)))
        )}`.mapWith(Number),
    })
    .from(entries)
    .where(onTheList)
);

const selectMine = prepared(db =>
  db
    .select({ id, message, startedAt, remindedAt, answer: entries.answer, note: entries.note })
    .from(rollCalls)
    .innerJoin(entries, and(eq(entries.rollCallId, id), eq(entries.userId, arg('userId'))))
    .where(isNull(endedAt))
);

const presentSummary = (row: RowOf<typeof selectPage>): RollCallSummary => ({
  ...row,
  startedBy: presentPerson(row.startedBy),
  startedAt: row.startedAt.toISOString(),
  remindedAt: row.remindedAt?.toISOString() ?? null,
  endedAt: row.endedAt?.toISOString() ?? null,
});

export async function listRollCalls({ db }: Call, query: PageQuery) {
  const rows = await selectPage(db, newestFirst.args(query));
  return newestFirst.page(rows, query, row => ({ at: row.startedAt, id: row.id }), presentSummary);
}

export async function loadBoard({ db }: Call, rollCallId: string): Promise<RollCallBoard> {
  const [rows, tallies] = await Promise.all([
    selectRollCall(db, { rollCallId }),
    selectCounts(db, { rollCallId }),
  ]);
  const { unreachable, ...counts } = only(tallies);
  return { ...presentSummary(found(rows, 'roll call')), counts, unreachable };
}

export async function findMyRollCall({ db, member }: Call): Promise<MyRollCall | null> {
  const [row] = await selectMine(db, { userId: member.id });
  if (!row) return null;
  return {
    ...row,
    startedAt: row.startedAt.toISOString(),
    remindedAt: row.remindedAt?.toISOString() ?? null,
  };
}
