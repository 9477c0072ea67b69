import type { PostChange, ThreadChange } from '@domain/contract/forums';
import type { LiveEvent } from '@domain/contract/live';
import { usePages, useRead, type ReadKey } from './useRead';
import { useWrite } from './useWrite';

const refetchOn: LiveEvent[] = ['post:new', 'thread:updated'];
const threadReads: ReadKey[] = ['GET /threads/:id', 'GET /threads/:id/posts', 'GET /feed'];

export const useThread = (id: string) =>
  useRead('GET /threads/:id', { params: { id } }, { refetchOn });

export const usePosts = (id: string) =>
  usePages('GET /threads/:id/posts', { params: { id }, query: { limit: 50 } }, { refetchOn });

export function useThreadActions(id: string) {
  const change = useWrite('PATCH /threads/:id', ['GET /threads/:id']);
  const reply = useWrite('POST /threads/:id/posts', threadReads);
  return {
    change: (body: ThreadChange) => change({ params: { id }, body }),
    reply: (body: string) => reply({ params: { id }, body: { body } }),
  };
}

export function usePostActions() {
  const change = useWrite('PATCH /posts/:id', threadReads);
  const remove = useWrite('DELETE /posts/:id', threadReads);
  const report = useWrite('POST /posts/:id/reports', []);
  return {
    change: (id: string, body: PostChange) => change({ params: { id }, body }),
    remove: (id: string) => remove({ params: { id } }),
    report: (id: string, reason: string) => report({ params: { id }, body: { reason } }),
  };
}
