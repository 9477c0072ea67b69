// What service requests, support cases and expenses share.

import { z } from 'zod';
import { queueTopics } from '../rules/queues';
import { flag, page, person, searchQuery } from './fields';
import type { RouteTable } from './route';

/** The first filter is the default. */
export const queueQuery = <const Filters extends readonly [string, ...string[]]>(
  filters: Filters
) =>
  searchQuery.extend({
    filter: z.enum(filters, `Choose one of ${filters.join(', ')}`).default(filters[0] as never),
  });

/** The version that the caller has seen. If someone else has acted since, the 409 says how. */
export const seenVersion = z.int32().optional();

const queueAlerts = z.record(z.enum(queueTopics), z.boolean());
export type QueueAlerts = z.infer<typeof queueAlerts>;

const servicesSummary = z.object({
  requestsSubmitted: z.int(),
  requestsInProgress: z.int(),
  casesOpen: z.int(),
  casesAwaitingMe: z.int(),
  totalPendingCents: z.int(),
});

export const queueRoutes = {
  'GET /staff': {
    summary: 'The active staff, by name',
    access: 'member',
    query: searchQuery,
    response: page(person),
  },
  'GET /me/services': {
    summary: 'Where my requests, cases and expenses stand',
    access: 'member',
    response: servicesSummary,
  },
  'GET /me/queue-alerts': {
    summary: 'The kinds of new work that I have chosen to hear of',
    access: 'staff',
    response: queueAlerts,
  },
  'PATCH /me/queue-alerts': {
    summary: 'Chooses kinds of new work. All staff hear of a kind that nobody has chosen.',
    access: 'staff',
    body: z.partialRecord(z.enum(queueTopics), flag),
    response: queueAlerts,
  },
} satisfies RouteTable;
