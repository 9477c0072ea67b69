import { and, desc, eq } from 'drizzle-orm';
import type { PageQuery } from '@domain/contract/fields';
import type { NewsItem, NewsStatus, NewsSummary } from '@domain/contract/news';
import { fileUrl } from '@domain/rules/addresses';
import { isStaff } from '@domain/rules/roles';
import { newestFirst, pageLimit } from '@server/platform/database/paging';
import { arg, prepared, type RowOf } from '@server/platform/database/prepared';
import { found } from '@server/platform/http/refusal';
import type { Call } from '@server/platform/scope';
import { personColumns, presentPerson } from '../accounts/person';
import { users } from '../accounts/tables';
import { news } from './tables';

const summaryColumns = {
  id: news.id,
  title: news.title,
  status: news.status,
  isAnnouncement: news.isAnnouncement,
  isSafety: news.isSafety,
  pinned: news.pinned,
  publishedAt: news.publishedAt,
  updatedAt: news.updatedAt,
  author: personColumns(users),
};

const selectItem = prepared(db =>
  db
    .select({ ...summaryColumns, body: news.body, imageIds: news.imageIds })
    .from(news)
    .innerJoin(users, eq(users.id, news.authorId))
    .where(eq(news.id, arg('id')))
);

const selectPage = prepared(db =>
  db
    .select(summaryColumns)
    .from(news)
    .innerJoin(users, eq(users.id, news.authorId))
    .where(and(eq(news.status, arg('status')), newestFirst.after(news.updatedAt, news.id)))
    .orderBy(desc(news.updatedAt), desc(news.id))
    .limit(pageLimit)
);

const presentSummary = (row: RowOf<typeof selectPage>): NewsSummary => ({
  ...row,
  authorId: row.author.id,
  author: presentPerson(row.author),
  publishedAt: row.publishedAt?.toISOString() ?? null,
  updatedAt: row.updatedAt.toISOString(),
});

async function findVisible({ db, member }: Call, id: string) {
  const rows = await selectItem(db, { id });
  return rows.filter(row => row.status === 'published' || isStaff(member.role));
}

export const mayReadNews = async (call: Call, id: string) =>
  (await findVisible(call, id)).length > 0;

export async function loadNews(call: Call, id: string): Promise<NewsItem> {
  const { body, imageIds, ...summary } = found(await findVisible(call, id), 'news item');
  return {
    ...presentSummary(summary),
    body,
    imageIds,
    imageUrls: imageIds.map(fileUrl),
    can: { edit: isStaff(call.member.role) },
  };
}

export async function listNews({ db }: Call, query: PageQuery & { status: NewsStatus }) {
  const rows = await selectPage(db, { status: query.status, ...newestFirst.args(query) });
  return newestFirst.page(rows, query, row => ({ at: row.updatedAt, id: row.id }), presentSummary);
}
