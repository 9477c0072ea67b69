import { and, eq, isNull, ne, sql } from 'drizzle-orm';
import { arg, args, callerId, callTime, prepared } from '@server/platform/database/prepared';
import { conflict, forbidden, found } from '@server/platform/http/refusal';
import type { Tx } from '@server/platform/scope';
import { audit } from '../audit/record';
import { lockPost, setHidden } from './post-commands';
import { reports } from './tables';

const updateReason = prepared(db =>
  db
    .update(reports)
    .set({ reason: sql`coalesce(nullif(${arg('reason')}, ''), ${reports.reason})` })
    .where(
      and(
        eq(reports.postId, arg('postId')),
        eq(reports.reporterId, callerId),
        eq(reports.body, arg('body')),
        isNull(reports.closedAt)
      )
    )
);

const insertReport = prepared(db =>
  db.insert(reports).values({
    ...args('postId', 'threadId', 'threadTitle', 'body', 'authorId', 'reason'),
    reporterId: callerId,
    createdAt: callTime,
  })
);

export async function reportPost(tx: Tx, postId: string, reason: string) {
  const { thread, post, can } = await lockPost(tx, postId);
  if (!can.report) throw forbidden("You can't report this post");
  const report = { ...post, postId, threadTitle: thread.title, reason };
  // Reporting the same words again only changes the open report's reason.
  const { rowCount } = await updateReason(tx, report);
  if (!rowCount) await insertReport(tx, report);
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
  const closed = await tx.db
    .update(reports)
    .set({ closedAt: tx.now })
    .where(and(answered, isNull(reports.closedAt)))
    .returning({ id: reports.id });
  if (!closed.some(report => report.id === id)) {
    throw conflict(
      'closed',
      'This report has already been closed. Open the thread to see the post.'
    );
  }
  await audit(tx, 'report.closed', id, `Closed a report of a post in “${threadTitle}”`);
  tx.emit('staff', 'reports:updated');
}
