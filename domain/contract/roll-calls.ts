// Roll calls: finding out who is safe.

import { z } from 'zod';
import { limits } from '../rules/limits';
import { rollCallAnswers } from '../rules/roll-calls';
import { id, instant, optionalText, page, pageQuery, person, searchQuery, text } from './fields';
import type { RouteTable } from './route';

const answer = z.enum(rollCallAnswers, 'Choose an answer');

const answerInput = z.object({ answer, note: optionalText(limits.note).default('') });
export type AnswerInput = z.output<typeof answerInput>;

const rollCall = z.object({
  id,
  message: z.string(),
  startedBy: person,
  startedAt: instant,
  remindedAt: instant.nullable(),
  endedAt: instant.nullable(),
});
export type RollCallSummary = z.infer<typeof rollCall>;

const board = rollCall.extend({
  counts: z.object({ safe: z.int(), needHelp: z.int(), away: z.int(), unanswered: z.int() }),
  /** How many of the unanswered have no device to push to. */
  unreachable: z.int(),
});
export type RollCallBoard = z.infer<typeof board>;

const entry = person.extend({
  room: z.string().nullable(),
  answer: answer.nullable(),
  note: z.string(),
  answeredAt: instant.nullable(),
  /** The name of the staff member who answered for them. */
  markedBy: z.string().nullable(),
  hasDevice: z.boolean(),
});
export type RollCallEntry = z.infer<typeof entry>;

const myRollCall = rollCall
  .pick({ id: true, message: true, startedAt: true, remindedAt: true })
  .extend({ answer: answer.nullable(), note: z.string() });
export type MyRollCall = z.infer<typeof myRollCall>;

export const rollCallRoutes = {
  'GET /me/roll-call': {
    summary: 'The running roll call, if I am on its list, with my answer',
    access: 'member',
    response: z.object({ rollCall: myRollCall.nullable() }),
  },
  'PUT /roll-calls/:id/answer': {
    summary: 'Gives or changes my answer',
    access: 'member',
    body: answerInput,
    response: z.object({ answer, note: z.string() }),
  },
  'GET /roll-calls': {
    summary: 'Roll calls, newest first',
    access: 'staff',
    query: pageQuery,
    response: page(rollCall),
  },
  'POST /roll-calls': {
    summary: 'Starts a roll call, unless one is running',
    access: 'staff',
    body: z.object({ message: text(limits.note, 'Say what is happening and what to do') }),
    response: board,
    status: 201,
  },
  'GET /roll-calls/:id': {
    summary: 'A roll call and its counts',
    access: 'staff',
    response: board,
  },
  'GET /roll-calls/:id/entries': {
    summary: 'Those who need help, then the unanswered, then the rest, each by room',
    access: 'staff',
    query: searchQuery,
    response: page(entry),
  },
  'PUT /roll-calls/:id/entries/:userId': {
    summary: 'Answers for someone. Their own note stays.',
    access: 'staff',
    body: z.object({ answer }),
  },
  'GET /roll-calls/:id/export': {
    summary: 'The whole list',
    access: 'staff',
    produces: 'text/csv',
  },
  'POST /roll-calls/:id/remind': { summary: 'Notifies the unanswered again', access: 'staff' },
  'POST /roll-calls/:id/end': {
    summary: 'Ends a roll call. Its record stays.',
    access: 'staff',
    response: board,
  },
} satisfies RouteTable;
