import { and, eq } from 'drizzle-orm';
import type { NewsItem } from '@domain/contract/news';
import { mayReadItem } from '@domain/rules/news';
import { isStaff } from '@domain/rules/roles';
import { descending, paged } from '@server/platform/database/paging';
import { arg } from '@server/platform/database/prepared';
import { presented } from '@server/platform/database/presented';
import { found } from '@server/platform/http/refusal';
import type { Call } from '@server/platform/scope';
import { personOf } from '../accounts/person';
import { urlsOfFiles } from '../files/urls';
import { news } from './tables';

const summaryFields = {
  id: news.id,
  title: news.title,
  status: news.status,
  isAnnouncement: news.isAnnouncement,
  isSafety: news.isSafety,
  pinned: news.pinned,
  publishedAt: news.publishedAt,
  updatedAt: news.updatedAt,
  authorId: news.authorId,
  author: personOf(news.authorId),
};

const itemFields = {
  ...summaryFields,
  body: news.body,
  imageIds: news.imageIds,
  imageUrls: urlsOfFiles(news.imageIds),
};

const selectItem = presented(itemFields, select => select.from(news).where(eq(news.id, arg('id'))));

const findReadable = async (call: Call, id: string) =>
  (await selectItem(call, { id })).filter(item => mayReadItem(call.member, item));

export const mayReadNews = async (call: Call, id: string) =>
  (await findReadable(call, id)).length > 0;

export const loadNews = async (call: Call, id: string): Promise<NewsItem> => ({
  ...found(await findReadable(call, id), 'news item'),
  can: { edit: isStaff(call.member.role) },
});

export const listNews = paged(
  summaryFields,
  descending({ at: news.updatedAt, id: news.id }),
  (select, after) => select.from(news).where(and(eq(news.status, arg('status')), after))
);
