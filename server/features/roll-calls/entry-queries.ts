// A roll call's list, for the board and for export.

import { and, eq, gt, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { SearchQuery } from '@domain/contract/fields';
import type { RollCallEntry } from '@domain/contract/roll-calls';
import { dayIn } from '@domain/rules/college-time';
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
        holdsEveryWord(nameAndRoom)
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

export async function listEntries(call: Call, rollCallId: string, query: SearchQuery) {
  const rows = await selectEntries(call.db, { rollCallId, q: query.q, ...byPosition.args(query) });
  // Tells an empty list from a missing roll call.
  if (!rows.length) await loadBoard(call, rollCallId);
  return byPosition.page(rows, query, ({ position }) => ({ position }), presentEntry);
}

export async function exportEntries(call: Call, rollCallId: string) {
  const { startedAt } = await loadBoard(call, rollCallId);
  const rows = await selectEntries(call.db, { rollCallId, q: '', position: -1, limit: null });
  return csvAnswer(call, `roll-call-${dayIn(call.college.timeZone, startedAt)}.csv`, rows, {
    Name: row => row.name,
    Room: row => row.room,
    Answer: row => answerNames[row.answer ?? 'unanswered'],
    Note: row => row.note,
    'Answered at': row => row.answeredAt,
    'Answered for them': row => row.markedBy,
    'Gets pushes': row => row.hasDevice,
  });
}
