import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { CaseFilter, CaseMessage, SupportCase } from '@domain/contract/cases';
import type { Person } from '@domain/contract/fields';
import { caseAbilities, readersPrompt } from '@domain/rules/cases';
import { ascending, descending, paged } from '@server/platform/database/paging';
import { arg, callerId } from '@server/platform/database/prepared';
import { countOf, jsonOf, presented } from '@server/platform/database/presented';
import type { Call } from '@server/platform/scope';
import { personFields, personOf } from '../accounts/person';
import { onStaff } from '../accounts/staff';
import { users } from '../accounts/tables';
import { linesOf } from '../queues/lines';
import { createQueue, notMine, type View } from '../queues/queue';
import { readable, withSide } from './policy';
import { caseMessages, cases } from './tables';

const summaryFields = {
  id: cases.id,
  userId: cases.userId,
  member: personOf(cases.userId),
  subject: cases.subject,
  state: cases.state,
  readerIds: cases.readerIds,
  createdAt: cases.createdAt,
  updatedAt: cases.updatedAt,
  waitingSince: cases.waitingSince,
};

const messageFields = {
  id: caseMessages.id,
  authorId: caseMessages.authorId,
  author: personOf(caseMessages.authorId),
  body: caseMessages.body,
  createdAt: caseMessages.createdAt,
};

const itsMessages = eq(caseMessages.caseId, cases.id);

const caseFields = {
  ...summaryFields,
  version: cases.version,
  promptAt: cases.promptAt,
  messages: linesOf(messageFields, caseMessages, itsMessages),
  readers: sql<Person[] | null>`(select json_agg(${jsonOf(personFields)} order by ${users.name})
    from ${users} where ${users.id} = any(${cases.readerIds}) and ${onStaff})`,
};

const selectCase = presented(caseFields, select =>
  select.from(cases).where(eq(cases.id, arg('id')))
);

const selectMessage = presented(
  { userId: cases.userId, readerIds: cases.readerIds, message: jsonOf(messageFields) },
  select =>
    select
      .from(caseMessages)
      .innerJoin(cases, itsMessages)
      .where(eq(caseMessages.id, arg('id')))
);

export async function loadCase(call: Call, id: string): Promise<SupportCase> {
  const { side, promptAt, ...record } = withSide(call, await selectCase(call, { id }));
  const readers = record.readerIds && (record.readers ?? []);
  return {
    ...record,
    readers,
    readersPrompt: side === 'member' ? readersPrompt(readers, promptAt, call.now) : null,
    can: caseAbilities(side, record.state),
  };
}

export const loadMessage = async (call: Call, id: string): Promise<CaseMessage> =>
  withSide(call, await selectMessage(call, { id })).message;

export const listMyCases = paged(
  summaryFields,
  descending({ at: cases.updatedAt, id: cases.id }),
  (select, after) => select.from(cases).where(and(eq(cases.userId, callerId), after))
);

const viewOf = (where: SQL, direction = ascending) => ({
  where: and(readable, where),
  order: direction({ at: cases.waitingSince, id: cases.id }),
});

const views: Record<CaseFilter, View> = {
  unresolved: viewOf(sql`${cases.state} <> 'resolved'`),
  open: viewOf(sql`${cases.state} = 'open'`),
  awaiting_member: viewOf(sql`${cases.state} = 'awaiting_member'`),
  resolved: viewOf(sql`${cases.state} = 'resolved'`, descending),
};

export const listCaseQueue = createQueue(summaryFields, cases, views);

export const openCaseCount = countOf(cases, and(views.open.where, notMine(cases)));
