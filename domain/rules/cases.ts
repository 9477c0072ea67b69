// Who may read a support case, and the states that each side may put it in.

import { DAY, type Instant } from './college-time';
import { sideOf, type Side } from './queues';
import type { Viewer } from './roles';

export const caseStates = ['open', 'awaiting_member', 'resolved'] as const;
export type CaseState = (typeof caseStates)[number];

export const MOST_READERS = 20;
export const PROMPT_AFTER = 2 * DAY;

/** A limited case is closed to all staff whom it doesn't name, admins included. */
export function caseSideOf(viewer: Viewer, record: { userId: string; readerIds: string[] | null }) {
  const side = sideOf(viewer, record);
  return side === 'staff' && record.readerIds?.includes(viewer.id) === false ? null : side;
}

export const maySetCaseTo = (side: Side, state: CaseState) =>
  side === 'staff' || state !== 'awaiting_member';

export const stateAfterReply = (side: Side, current: CaseState, asked?: CaseState) =>
  side === 'member' ? 'open' : (asked ?? current);

export const caseAbilities = (side: Side, state: CaseState) => ({
  moveTo: caseStates.filter(to => to !== state && maySetCaseTo(side, to)),
  changeReaders: side === 'member',
  replyWithState: side === 'staff',
});

/** Why the member of a limited case should think about other readers, if they should. */
export function readersPrompt(readers: unknown[] | null, promptAt: Instant | null, now: Date) {
  if (!readers) return null;
  if (!readers.length) return 'none_left' as const;
  return promptAt && new Date(promptAt) <= now ? ('unanswered' as const) : null;
}
