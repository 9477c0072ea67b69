// Posts that members have reported to staff.

import { and, eq, isNull, ne, sql } from 'drizzle-orm';
import type { Report } from '@domain/contract/forums';
import { ascending, paged } from '@server/platform/database/paging';
import { callerId } from '@server/platform/database/prepared';
import { countOf } from '@server/platform/database/presented';
import { personOf } from '../accounts/person';
import { posts, reports } from './tables';

// Staff neither judge a report of their own post nor learn who made it.
const awaitingMe = and(isNull(reports.closedAt), ne(reports.authorId, callerId));

const reportFields = {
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
  author: personOf(reports.authorId),
  reporter: personOf(reports.reporterId),
};

export const listReports = paged(
  reportFields,
  ascending({ at: reports.createdAt, id: reports.id }),
  (select, after) =>
    select.from(reports).leftJoin(posts, eq(posts.id, reports.postId)).where(and(awaitingMe, after))
);

export const openReportCount = countOf(reports, awaitingMe);
