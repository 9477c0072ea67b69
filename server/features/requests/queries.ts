import { and, desc, eq, getTableColumns, isNotNull, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { PageQuery, SearchQuery } from '@domain/contract/fields';
import type {
  RequestFilter,
  RequestSummary,
  ServiceRequest,
  TimelineEntry,
} from '@domain/contract/requests';
import { fileUrl } from '@domain/rules/addresses';
import { sideOf } from '@domain/rules/queues';
import { requestAbilities, requestStateAt } from '@domain/rules/requests';
import type { Db } from '@server/platform/database/connection';
import { newestFirst, pageLimit } from '@server/platform/database/paging';
import { arg, prepared, type RowOf } from '@server/platform/database/prepared';
import type { Call } from '@server/platform/scope';
import { personColumns, presentPerson } from '../accounts/person';
import { users } from '../accounts/tables';
import { linesOf, type PersonRow } from '../queues/lines';
import { sidedBy } from '../queues/policy';
import { createQueue, notMine, type View } from '../queues/queue';
import { isOpen, requestEntries, requests } from './tables';

export const withSide = sidedBy(sideOf, 'request');

const assignees = alias(users, 'assignees');
const { searchKeys, replierIds, version, changedById, lastChange, ...shown } =
  getTableColumns(requests);
const summaryColumns = {
  ...shown,
  member: personColumns(users),
  assignee: personColumns(assignees),
};
const itsMember = eq(users.id, requests.userId);
const itsAssignee = eq(assignees.id, requests.assigneeId);

const summaries = (db: Db) =>
  db
    .select(summaryColumns)
    .from(requests)
    .innerJoin(users, itsMember)
    .leftJoin(assignees, itsAssignee)
    .limit(pageLimit);

const selectMine = prepared(db =>
  summaries(db)
    .where(
      and(eq(requests.userId, arg('memberId')), newestFirst.after(requests.createdAt, requests.id))
    )
    .orderBy(desc(requests.createdAt), desc(requests.id))
);

const timeline = linesOf<{ kind: TimelineEntry['kind']; author: PersonRow | null }>(
  requestEntries,
  eq(requestEntries.requestId, requests.id),
  sql`'kind', ${requestEntries.kind}`
);

const selectRequest = prepared(db =>
  db
    .select({ ...summaryColumns, version, timeline })
    .from(requests)
    .innerJoin(users, itsMember)
    .leftJoin(assignees, itsAssignee)
    .where(eq(requests.id, arg('id')))
);

const presentSummary = (
  { now }: Call,
  { photoIds, ...row }: RowOf<typeof selectMine>
): RequestSummary => ({
  ...row,
  member: presentPerson(row.member),
  assignee: row.assignee && presentPerson(row.assignee),
  photoUrls: photoIds.map(fileUrl),
  state: requestStateAt(row, now),
  createdAt: row.createdAt.toISOString(),
  updatedAt: row.updatedAt.toISOString(),
  resolvedAt: row.resolvedAt?.toISOString() ?? null,
});

export const mayReadRequest = async ({ db, member }: Call, id: string) =>
  (await selectRequest(db, { id })).some(row => sideOf(member, row));

export async function loadRequest(call: Call, id: string): Promise<ServiceRequest> {
  const { side, ...row } = withSide(call, await selectRequest(call.db, { id }));
  const summary = presentSummary(call, row);
  return {
    ...summary,
    version: row.version,
    timeline: row.timeline.map(entry => ({
      ...entry,
      author: entry.author && presentPerson(entry.author),
    })),
    can: requestAbilities(side, summary.state),
  };
}

export async function listMyRequests(call: Call, query: PageQuery) {
  const rows = await selectMine(call.db, { memberId: call.member.id, ...newestFirst.args(query) });
  return newestFirst.page(
    rows,
    query,
    row => ({ at: row.createdAt, id: row.id }),
    row => presentSummary(call, row)
  );
}

const openAnd = (where?: View<string>['where']) =>
  ({ where: and(isOpen(requests), where), by: 'createdAt', urgent: requests.urgent }) as const;

const views: Record<RequestFilter, View<'createdAt' | 'resolvedAt'>> = {
  open: openAnd(),
  mine: openAnd(eq(requests.assigneeId, arg('memberId'))),
  maintenance: openAnd(eq(requests.category, 'maintenance')),
  it: openAnd(eq(requests.category, 'it')),
  house: openAnd(eq(requests.category, 'house')),
  finished: { where: isNotNull(requests.resolvedAt), by: 'resolvedAt', latestFirst: true },
};

const queue = createQueue(requests, views, (db, where, order) =>
  summaries(db)
    .where(where)
    .orderBy(...order)
);

export const listRequestQueue = (call: Call, query: SearchQuery & { filter: RequestFilter }) =>
  queue(call, query, row => presentSummary(call, row));

export const openRequestCount = sql`select count(*) from ${requests}
  where ${isOpen(requests)} and ${notMine(requests)}`;
