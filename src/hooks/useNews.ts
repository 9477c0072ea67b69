import type { NewsInput, NewsStatus } from '@domain/contract/news';
import { usePages, useRead, type ReadKey } from './useRead';
import { useWrite } from './useWrite';

const lists: ReadKey[] = ['GET /feed', 'GET /news', 'GET /manage/counts'];

export const useNewsList = (status: NewsStatus) =>
  usePages('GET /news', { query: { status } }, { refetchOn: ['feed:updated'] });

export const useNewsItem = (id: string) =>
  useRead('GET /news/:id', { params: { id } }, { refetchOn: ['feed:updated'], keepOffline: true });

export const useNewsToEdit = (id: string) =>
  useRead('GET /news/:id', { params: { id } }, { fresh: true });

export function useNewsActions() {
  const create = useWrite('POST /news', lists);
  const change = useWrite('PATCH /news/:id', [...lists, 'GET /news/:id']);
  const remove = useWrite('DELETE /news/:id', lists);
  return {
    create: (body: NewsInput) => create({ body }),
    change: (id: string, body: Partial<NewsInput>) => change({ params: { id }, body }),
    remove: (id: string) => remove({ params: { id } }),
  };
}
