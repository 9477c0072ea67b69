import type { NewsInput, NewsItem } from '@domain/contract/news';
import { fileUrl } from '@domain/rules/addresses';
import { mayReadItem, withMarks } from '@domain/rules/news';
import { isStaff } from '@domain/rules/roles';
import { byId, newId, now, pageOf, personOf, removeById, type MemoryHandlers } from './handlers';

function applyChange(item: NewsItem, change: Partial<NewsInput>) {
  Object.assign(item, change, withMarks(item, change), { updatedAt: now() });
  item.publishedAt = item.status === 'published' ? (item.publishedAt ?? now()) : null;
  item.imageUrls = item.imageIds.map(fileUrl);
  return item;
}

export function newsInMemory() {
  const items: NewsItem[] = [];
  const blank = {
    isAnnouncement: false,
    isSafety: false,
    pinned: false,
    imageIds: [],
    imageUrls: [],
    publishedAt: null,
    can: { edit: true },
  };

  const handlers: MemoryHandlers = {
    'GET /news': ({ query }) =>
      pageOf(
        items.filter(item => item.status === query.status),
        query
      ),
    'POST /news': ({ member, body }) => {
      const item = {
        ...blank,
        ...body,
        id: newId(),
        authorId: member.id,
        author: personOf(member),
        updatedAt: now(),
      };
      items.unshift(item);
      return applyChange(item, body);
    },
    'GET /news/:id': ({ member, params }) => ({
      ...byId(
        items.filter(item => mayReadItem(member, item)),
        params.id
      ),
      can: { edit: isStaff(member.role) },
    }),
    'PATCH /news/:id': ({ params, body }) => applyChange(byId(items, params.id), body),
    'DELETE /news/:id': ({ params }) => removeById(items, params.id),
  };
  return { handlers, items };
}
