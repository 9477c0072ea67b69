// How a service request moves, and who may move it.

import { DAY, type Instant } from './college-time';
import type { Side } from './queues';
import { excerptOf } from './text';

export const requestStates = ['submitted', 'in_progress', 'resolved', 'closed'] as const;
export type RequestState = (typeof requestStates)[number];

export const timelineKinds = ['change', 'comment'] as const;

export const MOST_REQUEST_PHOTOS = 3;
export const REOPEN_WITHIN = 7 * DAY;

interface Progress {
  state: RequestState;
  /** The latest resolution. */
  resolvedAt: Instant | null;
}

const moves: { from: RequestState; to: RequestState; by: Side[]; deed: string }[] = [
  { from: 'submitted', to: 'in_progress', by: ['staff'], deed: 'started work' },
  { from: 'in_progress', to: 'resolved', by: ['staff'], deed: 'resolved the request' },
  { from: 'resolved', to: 'in_progress', by: ['member'], deed: 'reopened the request' },
  { from: 'resolved', to: 'closed', by: ['member', 'staff'], deed: 'closed the request' },
];

export const requestMove = (from: RequestState, to: RequestState) =>
  moves.find(move => move.from === from && move.to === to);

interface Work {
  state: RequestState;
  assigneeId: string | null;
}

/** Whoever starts work that nobody has been given takes it on. */
export function assigneeAfter(before: Work, change: Partial<Work>, actorId: string) {
  const starts = before.state === 'submitted' && change.state === 'in_progress';
  const { assigneeId = before.assigneeId ?? (starts ? actorId : null) } = change;
  return assigneeId;
}

export const closingTime = (resolvedAt: Instant) => +new Date(resolvedAt) + REOPEN_WITHIN;

/** A request is closed from the moment that its 7 days pass, whenever that gets written down. */
export const requestStateAt = ({ state, resolvedAt }: Progress, now: Date): RequestState =>
  resolvedAt && +now > closingTime(resolvedAt) ? 'closed' : state;

export const requestAbilities = (side: Side, state: RequestState) => ({
  moveTo: moves.filter(({ from, by }) => from === state && by.includes(side)).map(({ to }) => to),
  assign: side === 'staff' && state !== 'closed',
  comment: state !== 'closed',
});

/** The first line or sentence. A full stop early on is more likely an abbreviation. */
export const requestTitle = (description: string) =>
  excerptOf(/^.{10,}?(?=[.!?](\s|$))|^.*/.exec(description)?.[0] ?? '', 60);
