// Maintenance, IT and house service requests.

import { z } from 'zod';
import { limits } from '../rules/limits';
import { requestCategories } from '../rules/queues';
import { MOST_REQUEST_PHOTOS, requestStates, timelineKinds } from '../rules/requests';
import { day, flag, id, instant, optionalText, page, pageQuery, person, text } from './fields';
import { queueQuery, seenVersion } from './queues';
import type { RouteTable } from './route';

const category = z.enum(requestCategories, 'Choose maintenance, IT or house');
const state = z.enum(requestStates, `Choose one of ${requestStates.join(', ')}`);

const requestSummary = z.object({
  id,
  userId: id,
  member: person,
  category,
  title: z.string(),
  location: z.string(),
  description: z.string(),
  photoUrls: z.array(z.string()),
  urgent: z.boolean(),
  mayEnter: z.boolean(),
  state,
  assigneeId: id.nullable(),
  assignee: person.nullable(),
  createdAt: instant,
  updatedAt: instant,
  resolvedAt: instant.nullable(),
});
export type RequestSummary = z.infer<typeof requestSummary>;

const timelineEntry = z.object({
  id,
  kind: z.enum(timelineKinds),
  /** Null for what happened by itself. */
  author: person.nullable(),
  /** A comment's words, or a sentence that says what changed. */
  body: z.string(),
  createdAt: instant,
});
export type TimelineEntry = z.infer<typeof timelineEntry>;

const serviceRequest = requestSummary.extend({
  version: z.int(),
  timeline: z.array(timelineEntry),
  can: z.object({ moveTo: z.array(state), assign: z.boolean(), comment: z.boolean() }),
});
export type ServiceRequest = z.infer<typeof serviceRequest>;

const requestInput = z.object({
  category,
  location: text(limits.title, 'Say where it is'),
  description: text(limits.message, 'Describe the problem'),
  photoIds: z
    .array(id)
    .max(MOST_REQUEST_PHOTOS, `Add at most ${MOST_REQUEST_PHOTOS} photos`)
    .default([]),
  urgent: flag.default(false),
  mayEnter: flag.default(false),
});
export type RequestInput = z.infer<typeof requestInput>;

const requestChange = z
  .object({
    state,
    assigneeId: id.nullable(),
    comment: optionalText(limits.message),
    version: seenVersion,
  })
  .partial();
export type RequestChange = z.infer<typeof requestChange>;

const filters = ['open', 'mine', ...requestCategories, 'finished'] as const;
export type RequestFilter = (typeof filters)[number];

export const requestRoutes = {
  'GET /requests': {
    summary: 'My requests, newest first',
    access: 'member',
    query: pageQuery,
    response: page(requestSummary),
  },
  'POST /requests': {
    summary: 'Submits a request',
    access: 'member',
    body: requestInput,
    response: serviceRequest,
    status: 201,
  },
  'GET /requests/:id': {
    summary: 'One request, with its timeline',
    access: 'member',
    response: serviceRequest,
  },
  'PATCH /requests/:id': {
    summary: 'Moves a request on or assigns it, with or without a comment',
    access: 'member',
    body: requestChange,
    response: serviceRequest,
  },
  'POST /requests/:id/comments': {
    summary: "Adds a comment to a request's timeline",
    access: 'member',
    body: z.object({ comment: text(limits.message, 'Write something') }),
    response: serviceRequest,
    status: 201,
  },
  'GET /queues/requests': {
    summary: "Others' requests: urgent first and then oldest, or the last finished first",
    access: 'staff',
    query: queueQuery(filters),
    response: page(requestSummary),
  },
  'GET /queues/requests/weeks': {
    summary: 'How many requests were opened and resolved in each recent week, from its Monday',
    access: 'staff',
    response: z.object({
      weeks: z.array(z.object({ monday: day, opened: z.int(), resolved: z.int() })),
    }),
  },
} satisfies RouteTable;
