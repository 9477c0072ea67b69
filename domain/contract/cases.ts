// Support cases.

import { z } from 'zod';
import { caseStates, MOST_READERS } from '../rules/cases';
import { limits } from '../rules/limits';
import { id, instant, page, pageQuery, person, text } from './fields';
import { queueQuery, seenVersion } from './queues';
import type { RouteTable } from './route';

const state = z.enum(caseStates, `Choose one of ${caseStates.join(', ')}`);

const caseSummary = z.object({
  id,
  userId: id,
  member: person,
  subject: z.string(),
  state,
  /** Null means all staff. */
  readerIds: z.array(id).nullable(),
  createdAt: instant,
  updatedAt: instant,
  /** When it came into its present state. */
  waitingSince: instant,
});
export type CaseSummary = z.infer<typeof caseSummary>;

const caseMessage = z.object({
  id,
  authorId: id,
  author: person,
  body: z.string(),
  createdAt: instant,
});
export type CaseMessage = z.infer<typeof caseMessage>;

const supportCase = caseSummary.extend({
  version: z.int(),
  messages: z.array(caseMessage),
  /** Those of `readerIds` who are still on staff. */
  readers: z.array(person).nullable(),
  /** Why its member should think about other readers. */
  readersPrompt: z.enum(['unanswered', 'none_left']).nullable(),
  can: z.object({
    moveTo: z.array(state),
    changeReaders: z.boolean(),
    replyWithState: z.boolean(),
  }),
});
export type SupportCase = z.infer<typeof supportCase>;

const readerIds = z
  .array(id, 'Say who may read this')
  .min(1, 'Choose at least one staff member')
  .max(MOST_READERS, `Choose at most ${MOST_READERS} staff members`)
  .nullable();
const body = text(limits.message, 'Write something');

const caseInput = z.object({ subject: text(limits.title, 'Give it a subject'), body, readerIds });
export type CaseInput = z.infer<typeof caseInput>;

const caseChange = z.object({ state, readerIds, version: seenVersion }).partial();
export type CaseChange = z.infer<typeof caseChange>;

const caseReply = z.object({ body, state: state.optional(), version: seenVersion });
export type CaseReply = z.infer<typeof caseReply>;

const filters = ['unresolved', ...caseStates] as const;
export type CaseFilter = (typeof filters)[number];

export const caseRoutes = {
  'GET /cases': {
    summary: 'My cases, last active first',
    access: 'member',
    query: pageQuery,
    response: page(caseSummary),
  },
  'POST /cases': {
    summary: 'Opens a case, for all staff (`readerIds: null`) or only those named',
    access: 'member',
    body: caseInput,
    response: supportCase,
    status: 201,
  },
  'GET /cases/:id': {
    summary: 'One case, with its messages',
    access: 'member',
    response: supportCase,
  },
  'PATCH /cases/:id': {
    summary: "Changes a case's state or, for its member, who may read it",
    access: 'member',
    body: caseChange,
    response: supportCase,
  },
  'POST /cases/:id/messages': {
    summary: "Replies. The member's reply opens the case; staff may give it a state.",
    access: 'member',
    body: caseReply,
    response: caseMessage,
    status: 201,
  },
  'GET /queues/cases': {
    summary: "Others' cases that I may read: longest waiting first, or the last resolved first",
    access: 'staff',
    query: queueQuery(filters),
    response: page(caseSummary),
  },
} satisfies RouteTable;
