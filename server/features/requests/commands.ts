import { eq } from 'drizzle-orm';
import type { RequestChange, RequestInput } from '@domain/contract/requests';
import {
  assigneeAfter,
  requestMove,
  requestStateAt,
  requestTitle,
  type RequestState,
} from '@domain/rules/requests';
import { arg, args, callTime, only, prepared } from '@server/platform/database/prepared';
import { conflict, forbidden, invalid } from '@server/platform/http/refusal';
import type { Tx } from '@server/platform/scope';
import { holdStaff } from '../accounts/staff';
import { audit } from '../audit/record';
import { attachFiles } from '../files/attachments';
import { watchersOf } from '../queues/alerts';
import { refuseIfOvertaken } from '../queues/policy';
import { withSide } from './policy';
import { requests } from './tables';
import { addEntry, hasSaid, hint, tellMember, tellStaff } from './telling';

type Held = Awaited<ReturnType<typeof holdRequest>>;

const insertRequest = prepared(db =>
  db
    .insert(requests)
    .values({
      ...args('userId', 'category', 'title', 'location', 'description', 'photoIds'),
      ...args('urgent', 'mayEnter'),
      createdAt: callTime,
      updatedAt: callTime,
    })
    .returning({ id: requests.id })
);

const lockRequest = prepared(db =>
  db
    .select()
    .from(requests)
    .where(eq(requests.id, arg('id')))
    .for('no key update')
);

const updateRequest = prepared(db =>
  db
    .update(requests)
    .set({
      ...args('state', 'assigneeId', 'resolvedAt', 'replierIds'),
      ...args('version', 'changedById', 'lastChange', 'updatedAt'),
    })
    .where(eq(requests.id, arg('id')))
);

export async function createRequest(tx: Tx, input: RequestInput) {
  const { member } = tx;
  const fields = { ...input, userId: member.id, title: requestTitle(input.description) };
  const request = { ...fields, ...only(await insertRequest(tx, fields)) };
  const { id, photoIds: fileIds } = request;
  if (fileIds.length) {
    await attachFiles(tx, { kind: 'request', recordId: id, fileIds, field: 'photoIds' });
  }
  const title = `${input.urgent ? 'Urgent' : 'New'} request from ${member.name}`;
  await tellStaff(tx, await watchersOf(tx, input.category, member.id), request, title);
  hint(tx, request);
  return id;
}

async function holdRequest(tx: Tx, id: string) {
  const request = withSide(tx, await lockRequest(tx, { id }));
  return { ...request, state: requestStateAt(request, tx.now) };
}

const inWords = (state: RequestState) => state.replace('_', ' ');

function deedOfMove({ state: from, side, lastChange }: Held, to: RequestState) {
  const move = requestMove(from, to);
  if (move?.by.includes(side)) return move.deed;
  if (move) {
    throw forbidden(
      side === 'staff' ? 'Only its member can reopen a request' : 'Only staff can do that'
    );
  }
  const reason =
    from === to
      ? `This request is already ${inWords(to)}.`
      : `A request can't go from ${inWords(from)} to ${inWords(to)}.`;
  throw conflict('out_of_order', lastChange ? `${lastChange}. ${reason}` : reason);
}

async function deedOfAssignment(tx: Tx, { userId }: Held, assigneeId: string | null) {
  if (!assigneeId) return 'returned the request to the queue';
  if (assigneeId === userId) throw invalid('assigneeId', 'Nobody can work on their own request');
  const [assignee] = await holdStaff(tx, [assigneeId]);
  if (!assignee) throw invalid('assigneeId', 'Choose someone who is on staff');
  return assigneeId === tx.member.id
    ? 'took on the request'
    : `assigned the request to ${assignee.name}`;
}

/** Checks a change. Gives the state and assignee that it leads to, and its deeds in words. */
async function planChange(tx: Tx, before: Held, change: RequestChange) {
  const { state = before.state, version = before.version } = change;
  if (change.assigneeId !== undefined && before.side !== 'staff') {
    throw forbidden('Only staff can assign a request');
  }
  const assigneeId = assigneeAfter(before, change, tx.member.id);
  // With an old version, the caller's own last change is arriving again after a lost answer.
  const isRepeat =
    version < before.version && state === before.state && assigneeId === before.assigneeId;
  if (isRepeat && (!change.comment || (await hasSaid(tx, before.id, change.comment)))) return null;
  if (before.state === 'closed') {
    throw conflict('closed', 'This request is closed. If the problem is back, make a new one.');
  }
  const move = change.state && !isRepeat ? deedOfMove(before, state) : undefined;
  const assignment =
    assigneeId === before.assigneeId ? undefined : await deedOfAssignment(tx, before, assigneeId);
  const deeds = [assignment, move].filter(deed => deed !== undefined);
  return deeds.length || change.comment ? { state, assigneeId, deeds } : null;
}

async function staffConcerned(tx: Tx, before: Held, after: Held) {
  const involved = [before.assigneeId, after.assigneeId, ...after.replierIds].filter(
    id => id !== null
  );
  // Reopened with nobody on it, a request is new work again.
  const isNewAgain = before.resolvedAt && !after.resolvedAt && !involved.length;
  return isNewAgain ? watchersOf(tx, after.category, after.userId) : involved;
}

export async function changeRequest(tx: Tx, id: string, change: RequestChange) {
  const { member, now } = tx;
  const before = await holdRequest(tx, id);
  refuseIfOvertaken(tx, before, change.version);
  const plan = await planChange(tx, before, change);
  if (!plan) return id;

  const byStaff = before.side === 'staff';
  const repliers = new Set(before.replierIds);
  if (byStaff && change.comment) repliers.add(member.id);
  const after = {
    ...before,
    ...plan,
    resolvedAt: ['resolved', 'closed'].includes(plan.state) ? (before.resolvedAt ?? now) : null,
    replierIds: [...repliers],
    version: before.version + 1,
    changedById: member.id,
    lastChange: `${member.name} ${plan.deeds.at(-1) ?? 'added a comment'}`,
    updatedAt: now,
  };
  await updateRequest(tx, after);
  for (const deed of plan.deeds) await addEntry(tx, id, 'change', `${member.name} ${deed}`);
  if (change.comment) await addEntry(tx, id, 'comment', change.comment);

  if (byStaff && plan.deeds.length) {
    const action = `request.${change.state ?? 'assigned'}` as const;
    await audit(tx, action, id, `“${after.title}”: ${plan.deeds.join(' and ')}`);
  }
  if (byStaff) await tellMember(tx, after, after.lastChange);
  await tellStaff(tx, await staffConcerned(tx, before, after), after, after.lastChange);
  hint(tx, after);
  return id;
}
