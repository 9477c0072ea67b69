import { and, eq, isNotNull, sql, type SQL } from 'drizzle-orm';
import type { PageQuery, SearchQuery } from '@domain/contract/fields';
import type { RequestFilter, RequestSummary, ServiceRequest } from '@domain/contract/requests';
import { requestAbilities, requestStateAt } from '@domain/rules/requests';
import { ascending, descending, mapPage, paged } from '@server/platform/database/paging';
import { arg, callerId } from '@server/platform/database/prepared';
import { countOf, presented } from '@server/platform/database/presented';
import type { Call } from '@server/platform/scope';
import { personOf } from '../accounts/person';
import { urlsOfFiles } from '../files/urls';
import { linesOf } from '../queues/lines';
import { createQueue, notMine, type View } from '../queues/queue';
import { withSide } from './policy';
import { isOpen, requestEntries, requests } from './tables';

const summaryFields = {
  id: requests.id,
  userId: requests.userId,
  member: personOf(requests.userId),
  category: requests.category,
  title: requests.title,
  location: requests.location,
  description: requests.description,
  photoUrls: urlsOfFiles(requests.photoIds),
  urgent: requests.urgent,
  mayEnter: requests.mayEnter,
  state: requests.state,
  assigneeId: requests.assigneeId,
  assignee: personOf(requests.assigneeId),
  createdAt: requests.createdAt,
  updatedAt: requests.updatedAt,
  resolvedAt: requests.resolvedAt,
};

const entryFields = {
  id: requestEntries.id,
  kind: requestEntries.kind,
  author: personOf(requestEntries.authorId),
  body: requestEntries.body,
  createdAt: requestEntries.createdAt,
};

const requestFields = {
  ...summaryFields,
  version: requests.version,
  timeline: linesOf(entryFields, requestEntries, eq(requestEntries.requestId, requests.id)),
};

const byAge = { at: requests.createdAt, id: requests.id };

const selectRequest = presented(requestFields, select =>
  select.from(requests).where(eq(requests.id, arg('id')))
);

const pageOfMine = paged(summaryFields, descending(byAge), (select, after) =>
  select.from(requests).where(and(eq(requests.userId, callerId), after))
);

const openAnd = (where?: SQL) => ({
  where: and(isOpen(requests), where),
  order: ascending({ flag: sql`(not ${requests.urgent})`, ...byAge }),
});

const views: Record<RequestFilter, View> = {
  open: openAnd(),
  mine: openAnd(eq(requests.assigneeId, callerId)),
  maintenance: openAnd(eq(requests.category, 'maintenance')),
  it: openAnd(eq(requests.category, 'it')),
  house: openAnd(eq(requests.category, 'house')),
  finished: {
    where: isNotNull(requests.resolvedAt),
    order: descending({ at: requests.resolvedAt, id: requests.id }),
  },
};

const pageOfQueue = createQueue(summaryFields, requests, views);

const present = <Request extends RequestSummary>({ now }: Call, request: Request) =>
  Object.assign(request, { state: requestStateAt(request, now) });

export async function loadRequest(call: Call, id: string): Promise<ServiceRequest> {
  const { side, ...request } = present(call, withSide(call, await selectRequest(call, { id })));
  return { ...request, can: requestAbilities(side, request.state) };
}

export const listMyRequests = async (call: Call, query: PageQuery) =>
  mapPage(await pageOfMine(call, query), request => present(call, request));

export const listRequestQueue = async (
  call: Call,
  query: SearchQuery & { filter: RequestFilter }
) => mapPage(await pageOfQueue(call, query), request => present(call, request));

export const openRequestCount = countOf(requests, and(isOpen(requests), notMine(requests)));
