import { and, desc, eq, sql } from 'drizzle-orm';
import type { CaseFilter, CaseMessage, CaseSummary, SupportCase } from '@domain/contract/cases';
import type { PageQuery, SearchQuery } from '@domain/contract/fields';
import { caseAbilities, caseSideOf, readersPrompt } from '@domain/rules/cases';
import type { Db } from '@server/platform/database/connection';
import { newestFirst, pageLimit } from '@server/platform/database/paging';
import { arg, prepared, type RowOf } from '@server/platform/database/prepared';
import type { Call } from '@server/platform/scope';
import { personColumns, presentPerson } from '../accounts/person';
import { onStaff } from '../accounts/staff';
import { users } from '../accounts/tables';
import { linesOf, personJson, type PersonRow } from '../queues/lines';
import { sidedBy } from '../queues/policy';
import { createQueue, notMine, type View } from '../queues/queue';
import { caseMessages, cases } from './tables';

export const withSide = sidedBy(caseSideOf, 'case');

const summaryColumns = {
  id: cases.id,
  userId: cases.userId,
  member: personColumns(users),
  subject: cases.subject,
  state: cases.state,
  readerIds: cases.readerIds,
  createdAt: cases.createdAt,
  updatedAt: cases.updatedAt,
  waitingSince: cases.waitingSince,
};
const itsMember = eq(users.id, cases.userId);

const summaries = (db: Db) =>
  db.select(summaryColumns).from(cases).innerJoin(users, itsMember).limit(pageLimit);

const selectMine = prepared(db =>
  summaries(db)
    .where(and(eq(cases.userId, arg('memberId')), newestFirst.after(cases.updatedAt, cases.id)))
    .orderBy(desc(cases.updatedAt), desc(cases.id))
);

const selectCase = prepared(db =>
  db
    .select({
      ...summaryColumns,
      version: cases.version,
      promptAt: cases.promptAt,
      messages: linesOf<{ author: PersonRow }>(caseMessages, eq(caseMessages.caseId, cases.id)),
      named: sql<PersonRow[] | null>`(select json_agg(${personJson} order by ${users.name})
        from ${users} where ${users.id} = any(${cases.readerIds}) and ${onStaff})`,
    })
    .from(cases)
    .innerJoin(users, itsMember)
    .where(eq(cases.id, arg('id')))
);

const selectMessage = prepared(db =>
  db
    .select({
      userId: cases.userId,
      readerIds: cases.readerIds,
      author: personColumns(users),
      body: caseMessages.body,
      createdAt: caseMessages.createdAt,
    })
    .from(caseMessages)
    .innerJoin(cases, eq(cases.id, caseMessages.caseId))
    .innerJoin(users, eq(users.id, caseMessages.authorId))
    .where(eq(caseMessages.id, arg('id')))
);

const presentSummary = (row: RowOf<typeof selectMine>): CaseSummary => ({
  ...row,
  member: presentPerson(row.member),
  createdAt: row.createdAt.toISOString(),
  updatedAt: row.updatedAt.toISOString(),
  waitingSince: row.waitingSince.toISOString(),
});

const authorship = (author: PersonRow) => ({ authorId: author.id, author: presentPerson(author) });

export async function loadCase(call: Call, id: string): Promise<SupportCase> {
  const { side, promptAt, named, ...row } = withSide(call, await selectCase(call.db, { id }));
  const readers = row.readerIds && (named ?? []).map(presentPerson);
  return {
    ...presentSummary(row),
    version: row.version,
    messages: row.messages.map(message => ({ ...message, ...authorship(message.author) })),
    readers,
    readersPrompt: side === 'member' ? readersPrompt(readers, promptAt, call.now) : null,
    can: caseAbilities(side, row.state),
  };
}

export async function loadMessage(call: Call, id: string): Promise<CaseMessage> {
  const { author, body, createdAt } = withSide(call, await selectMessage(call.db, { id }));
  return { id, ...authorship(author), body, createdAt: createdAt.toISOString() };
}

export async function listMyCases({ db, member }: Call, query: PageQuery) {
  const rows = await selectMine(db, { memberId: member.id, ...newestFirst.args(query) });
  return newestFirst.page(rows, query, row => ({ at: row.updatedAt, id: row.id }), presentSummary);
}

const readable = sql`(${cases.readerIds} is null or ${arg('memberId')} = any(${cases.readerIds}))`;
const by = 'waitingSince';

const views: Record<CaseFilter, View<typeof by>> = {
  unresolved: { where: sql`${cases.state} <> 'resolved'`, by },
  open: { where: sql`${cases.state} = 'open'`, by },
  awaiting_member: { where: sql`${cases.state} = 'awaiting_member'`, by },
  resolved: { where: sql`${cases.state} = 'resolved'`, by, latestFirst: true },
};

const queue = createQueue(cases, views, (db, where, order) =>
  summaries(db)
    .where(and(readable, where))
    .orderBy(...order)
);

export const listCaseQueue = (call: Call, query: SearchQuery & { filter: CaseFilter }) =>
  queue(call, query, presentSummary);

export const openCaseCount = sql`select count(*) from ${cases}
  where ${and(views.open.where, readable, notMine(cases))}`;
