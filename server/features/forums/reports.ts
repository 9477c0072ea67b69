// Posts that members have reported to staff.

import { and, eq, isNull, ne, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { PageQuery } from '@domain/contract/fields';
import type { Report } from '@domain/contract/forums';
import { oldestFirst, pageLimit } from '@server/platform/database/paging';
import { arg, prepared } from '@server/platform/database/prepared';
import { forbidden, found } from '@server/platform/http/refusal';
import type { Call, Tx } from '@server/platform/scope';
import { personColumns, presentPerson } from '../accounts/person';
import { users } from '../accounts/tables';
import { audit } from '../audit/record';
import { lockPost, setHidden } from './post-commands';
import { posts, reports } from './tables';

const reporters = alias(users, 'reporters');

// Staff neither judge a report of their own post nor learn who made it.
const awaitingMe = and(isNull(reports.closedAt), ne(reports.authorId, arg('memberId')));

export const openReportCount = sql`select count(*) from ${reports} where ${awaitingMe}`;

const selectPage = prepared(db =>
  db
    .select({
      id: reports.id,
      threadId: reports.threadId,
      threadTitle: reports.threadTitle,
      body: reports.body,
      reason: reports.reason,
      createdAt: reports.createdAt,
      postState: sql<Report['postState']>`case
        when ${posts.deleted} is not false then 'deleted'
        when ${posts.hidden} then 'hidden'
        when ${posts.body} <> ${reports.body} then 'edited'
        else 'unchanged' end`,
      author: personColumns(users),
      reporter: personColumns(reporters),
    })
    .from(reports)
    .innerJoin(users, eq(users.id, reports.authorId))
    .innerJoin(reporters, eq(reporters.id, reports.reporterId))
    .leftJoin(posts, eq(posts.id, reports.postId))
    .where(and(awaitingMe, oldestFirst.after(reports.createdAt, reports.id)))
    .orderBy(reports.createdAt, reports.id)
    .limit(pageLimit)
);

export async function listReports({ db, member }: Call, query: PageQuery) {
  return oldestFirst.page(
    await selectPage(db, { memberId: member.id, ...oldestFirst.args(query) }),
    query,
    row => ({ at: row.createdAt, id: row.id }),
    (row): Report => ({
      ...row,
      author: presentPerson(row.author),
      reporter: presentPerson(row.reporter),
      createdAt: row.createdAt.toISOString(),
    })
  );
}

export async function reportPost(tx: Tx, postId: string, reason: string) {
  const { thread, post, can } = await lockPost(tx, postId);
  if (!can.report) throw forbidden("You can't report this post");
  const { body, authorId, threadId } = post;
  const reporterId = tx.member.id;

  // Reporting the same words again only changes the open report's reason.
  const { rowCount } = await tx.db
    .update(reports)
    .set({ reason: reason || reports.reason })
    .where(
      and(
        eq(reports.postId, postId),
        eq(reports.reporterId, reporterId),
        eq(reports.body, body),
        isNull(reports.closedAt)
      )
    );
  if (!rowCount) {
    const copy = { postId, threadId, threadTitle: thread.title, body, authorId };
    await tx.db.insert(reports).values({ ...copy, reporterId, reason, createdAt: tx.now });
  }
  tx.emit('staff', 'reports:updated');
}

export async function closeReport(tx: Tx, id: string, hidePost: boolean) {
  const { postId, threadTitle } = found(
    await tx.db
      .select()
      .from(reports)
      .where(and(eq(reports.id, id), ne(reports.authorId, tx.member.id))),
    'report'
  );
  const hiding = hidePost && postId !== null;
  if (hiding) await setHidden(tx, await lockPost(tx, postId), true);
  // Hiding a post answers every report of it.
  const answered = hiding ? eq(reports.postId, postId) : eq(reports.id, id);
  await tx.db
    .update(reports)
    .set({ closedAt: tx.now })
    .where(and(answered, isNull(reports.closedAt)));
  await audit(tx, 'report.closed', id, `Closed a report of a post in “${threadTitle}”`);
  tx.emit('staff', 'reports:updated');
}
