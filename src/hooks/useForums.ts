import type { ForumChange, ForumInput, ThreadInput } from '@domain/contract/forums';
import { usePages, useRead } from './useRead';
import { useWrite } from './useWrite';

export const useForums = () =>
  usePages(
    'GET /forums',
    {},
    { whole: true, keepOffline: true, refetchOn: ['forums:updated', 'feed:updated', 'post:new'] }
  );

export const useForum = (id: string) =>
  useRead('GET /forums/:id', { params: { id } }, { refetchOn: ['forums:updated'] });

export const useForumThreads = (id: string) =>
  usePages(
    'GET /forums/:id/threads',
    { params: { id } },
    { refetchOn: ['feed:updated', 'post:new', 'thread:updated'] }
  );

export function useStartThread() {
  const start = useWrite('POST /forums/:id/threads', ['GET /feed', 'GET /forums/:id/threads']);
  return (id: string, body: ThreadInput) => start({ params: { id }, body });
}

export function useForumActions() {
  const create = useWrite('POST /forums', ['GET /forums']);
  const change = useWrite('PATCH /forums/:id', ['GET /forums']);
  return {
    create: (body: ForumInput) => create({ body }),
    change: (id: string, body: ForumChange) => change({ params: { id }, body }),
  };
}
