// A roll call's list, for the board and for export.

import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { SearchQuery } from '@domain/contract/fields';
import { dayIn } from '@domain/rules/college-time';
import { answerNames } from '@domain/rules/roll-calls';
import { ascending, paged, wholeList } from '@server/platform/database/paging';
import { arg } from '@server/platform/database/prepared';
import { countOf } from '@server/platform/database/presented';
import { holdsEveryWord, searchForm, typedWords } from '@server/platform/database/search';
import { csvAnswer } from '@server/platform/http/csv';
import { nameOf, personFields } from '../accounts/person';
import { nameOrRoomStarting } from '../accounts/search-keys';
import { users } from '../accounts/tables';
import { pushTokens } from '../notifications/tables';
import { loadBoard, type BoardCall } from './queries';
import { rollCallEntries as entries } from './tables';

// Counted, since for `exists` the planner would read every member's devices.
const deviceCount = countOf(pushTokens, eq(pushTokens.userId, entries.userId));

const entryFields = {
  ...personFields,
  room: entries.room,
  answer: entries.answer,
  note: entries.note,
  answeredAt: entries.answeredAt,
  markedBy: nameOf(entries.markedById),
  hasDevice: sql<boolean>`(${arg('hasRelay')} and ${deviceCount} > 0)`,
};

const pageWhere = (which?: SQL) =>
  paged(entryFields, ascending({ rank: entries.boardPosition }), (select, after) =>
    select
      .from(entries)
      .innerJoin(users, eq(users.id, entries.userId))
      .where(and(eq(entries.rollCallId, arg('rollCallId')), which, after))
  );

// The first word narrows the list cheaply, before any member's row is read.
const firstWord = sql`(select (${typedWords})[1])`;
const mayMatch = sql`(strpos(lower(${entries.room} collate "C"), ${firstWord}) > 0 or ${entries.userId} in (
  select ${users.id} from ${users} where ${users.searchKeys} @@ ${nameOrRoomStarting(firstWord)}))`;
const matches = holdsEveryWord(searchForm(sql`concat_ws(' ', ${users.name}, ${entries.room})`));

const pageOfAll = pageWhere();
const pageOfMatches = pageWhere(and(mayMatch, matches));

export async function listEntries(call: BoardCall, rollCallId: string, query: SearchQuery) {
  const hasRelay = call.runtime.push !== null;
  const page = await (query.q ? pageOfMatches : pageOfAll)(call, {
    rollCallId,
    hasRelay,
    ...query,
  });
  // Tells an empty list from a missing roll call.
  if (!page.items.length) await loadBoard(call, rollCallId);
  return page;
}

export async function exportEntries(call: BoardCall, rollCallId: string) {
  const { startedAt } = await loadBoard(call, rollCallId);
  const { items } = await listEntries(call, rollCallId, { q: '', ...wholeList });
  return csvAnswer(call, `roll-call-${dayIn(call.college.timeZone, startedAt)}.csv`, items, {
    Name: entry => entry.name,
    Room: entry => entry.room,
    Answer: entry => answerNames[entry.answer ?? 'unanswered'],
    Note: entry => entry.note,
    'Answered at': entry => (entry.answeredAt ? new Date(entry.answeredAt) : null),
    'Answered for them': entry => entry.markedBy,
    'Gets pushes': entry => entry.hasDevice,
  });
}
