// A roll call's list, for the board and for export.

import { and, eq, gt, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { EntryQuery, RollCallEntry } from '@domain/contract/roll-calls';
import { dayIn, formatIn } from '@domain/rules/college-time';
import { answerNames } from '@domain/rules/roll-calls';
import { byPosition, pageLimit } from '@server/platform/database/paging';
import { arg, prepared, type RowOf } from '@server/platform/database/prepared';
import { holdsEveryWord, searchForm } from '@server/platform/database/search';
import { csvAnswer } from '@server/platform/http/csv';
import type { Call } from '@server/platform/scope';
import { personColumns, presentPerson } from '../accounts/person';
import { users } from '../accounts/tables';
import { hasDevice } from '../notifications/devices';
import { loadBoard } from './queries';
import { rollCallEntries as entries } from './tables';

const markers = alias(users, 'markers');
const nameAndRoom = searchForm(sql`concat_ws(' ', ${users.name}, ${entries.room})`);

const selectEntries = prepared(db =>
  db
    .select({
      ...personColumns(users),
      room: entries.room,
      answer: entries.answer,
      note: entries.note,
      answeredAt: entries.answeredAt,
      markedBy: markers.name,
      hasDevice: hasDevice(db, entries.userId).mapWith(Boolean),
      position: entries.boardPosition,
    })
    .from(entries)
    .innerJoin(users, eq(users.id, entries.userId))
    .leftJoin(markers, eq(markers.id, entries.markedById))
    .where(
      and(
        eq(entries.rollCallId, arg('rollCallId')),
        gt(entries.boardPosition, arg('position')),
        sql`(${arg('q')} = '' or ${holdsEveryWord(nameAndRoom, arg('q'))})`
      )
    )
    .orderBy(entries.boardPosition)
    .limit(pageLimit)
);

const presentEntry = (row: RowOf<typeof selectEntries>): RollCallEntry => ({
  ...presentPerson(row),
  room: row.room,
  answer: row.answer,
  note: row.note,
  answeredAt: row.answeredAt?.toISOString() ?? null,
  markedBy: row.markedBy,
  hasDevice: row.hasDevice,
});

export async function listEntries(call: Call, rollCallId: string, query: EntryQuery) {
  const rows = await selectEntries(call.db, { rollCallId, q: query.q, ...byPosition.args(query) });
  // Tells an empty list from a missing roll call.
  if (!rows.length) await loadBoard(call, rollCallId);
  return byPosition.page(rows, query, ({ position }) => ({ position }), presentEntry);
}

export async function exportEntries(call: Call, rollCallId: string) {
  const zone = call.college.timeZone;
  const { startedAt } = await loadBoard(call, rollCallId);
  const rows = await selectEntries(call.db, { rollCallId, q: '', position: -1, limit: null });
  return csvAnswer(`roll-call-${dayIn(zone, startedAt)}.csv`, [
    ['Name', 'Room', 'Answer', 'Note', 'Answered at', 'Answered for them', 'Gets pushes'],
    ...rows.map(row => [
      row.name,
      row.room,
      answerNames[row.answer ?? 'unanswered'],
      row.note,
      row.answeredAt && formatIn(zone, row.answeredAt, 'yyyy-MM-dd HH:mm'),
      row.markedBy,
      row.hasDevice ? 'Yes' : 'No',
    ]),
  ]);
}
