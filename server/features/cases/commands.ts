import { eq } from 'drizzle-orm';
import type { CaseChange, CaseInput, CaseReply } from '@domain/contract/cases';
import { maySetCaseTo, stateAfterReply, type CaseState } from '@domain/rules/cases';
import type { Side } from '@domain/rules/queues';
import { arg, args, callerId, callTime, only, prepared } from '@server/platform/database/prepared';
import { forbidden } from '@server/platform/http/refusal';
import type { Audience, Tx } from '@server/platform/scope';
import { refuseIfOvertaken } from '../queues/policy';
import { withSide } from './policy';
import { changeReaders, checkReaders, promptTime } from './readers';
import { caseMessages, cases } from './tables';
import {
  firstToHear,
  hint,
  readersOf,
  repliersTo,
  tellMember,
  tellStaff,
  type Case,
} from './telling';

const deeds: Record<CaseState, string> = {
  open: 'reopened the case',
  awaiting_member: 'asked for a reply',
  resolved: 'resolved the case',
};

const insertCase = prepared(db =>
  db
    .insert(cases)
    .values({
      ...args('userId', 'subject', 'readerIds', 'promptAt'),
      createdAt: callTime,
      updatedAt: callTime,
      waitingSince: callTime,
    })
    .returning()
);

const insertMessage = prepared(db =>
  db
    .insert(caseMessages)
    .values({ ...args('caseId', 'body'), authorId: callerId, createdAt: callTime })
    .returning({ id: caseMessages.id })
);

const lockCase = prepared(db =>
  db
    .select()
    .from(cases)
    .where(eq(cases.id, arg('id')))
    .for('no key update')
);

const updateCase = prepared(db =>
  db
    .update(cases)
    .set({
      ...args('state', 'waitingSince', 'promptAt', 'prompted', 'replierIds'),
      ...args('version', 'changedById', 'lastChange', 'updatedAt'),
    })
    .where(eq(cases.id, arg('id')))
);

const addMessage = async (tx: Tx, caseId: string, body: string) =>
  only(await insertMessage(tx, { caseId, body })).id;

export async function openCase(tx: Tx, { subject, body, ...input }: CaseInput) {
  const { member } = tx;
  const readerIds = await checkReaders(tx, input.readerIds);
  const record = only(
    await insertCase(tx, { userId: member.id, subject, readerIds, promptAt: promptTime(tx) })
  );
  const messageId = await addMessage(tx, record.id, body);
  const readers = readerIds ?? 'staff';
  const title = `New case from ${member.name}`;
  await tellStaff(tx, await firstToHear(tx, record, readers), record, title);
  hint(tx, record, readers, 'case:message', { messageId });
  return record.id;
}

/** A member who is asking for help is never turned back because staff wrote first. */
async function holdCase(tx: Tx, id: string, seenVersion?: number) {
  const record = withSide(tx, await lockCase(tx, { id }));
  if (record.side === 'staff') refuseIfOvertaken(tx, record, seenVersion);
  return record;
}

/** Saves a step in the case, tells those concerned, and gives the staff who may read it. */
async function advance(
  tx: Tx,
  record: Case & { side: Side },
  state: CaseState,
  deed: string
): Promise<Audience> {
  const { member, now } = tx;
  const lastChange = `${member.name} ${deed}`;
  const unanswered = record.side === 'member' && state === 'open';
  await updateCase(tx, {
    ...record,
    state,
    waitingSince: state === record.state ? record.waitingSince : now,
    promptAt: unanswered ? (record.promptAt ?? promptTime(tx)) : null,
    prompted: unanswered && record.prompted,
    version: record.version + 1,
    changedById: member.id,
    lastChange,
    updatedAt: now,
  });

  const readers = await readersOf(tx, record);
  const repliers = repliersTo(record);
  // Reopened with nobody on it, a case is new work again.
  const isNewAgain = unanswered && record.state !== 'open' && !repliers.length;
  const concerned = isNewAgain ? await firstToHear(tx, record, readers) : repliers;
  await tellStaff(tx, concerned, record, lastChange);
  if (record.side === 'staff') await tellMember(tx, record, lastChange);
  return readers;
}

export async function replyToCase(tx: Tx, id: string, reply: CaseReply) {
  const record = await holdCase(tx, id, reply.version);
  const state = stateAfterReply(record.side, record.state, reply.state);
  const repliers = new Set(record.replierIds);
  if (record.side === 'staff') repliers.add(tx.member.id);
  const messageId = await addMessage(tx, id, reply.body);
  const readers = await advance(tx, { ...record, replierIds: [...repliers] }, state, 'replied');
  hint(tx, record, readers, 'case:message', { messageId });
  return messageId;
}

export async function changeCase(tx: Tx, id: string, { state, readerIds, version }: CaseChange) {
  const { side, ...before } = await holdCase(tx, id, version);
  if (state && !maySetCaseTo(side, state)) throw forbidden('Only staff can do that');
  if (readerIds !== undefined && side !== 'member') {
    throw forbidden('Only its member can change who reads a case');
  }
  const record = readerIds === undefined ? before : await changeReaders(tx, before, readerIds);
  if (state && state !== record.state) {
    hint(tx, record, await advance(tx, { ...record, side }, state, deeds[state]), 'cases:updated');
  }
  return id;
}
