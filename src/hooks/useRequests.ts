import type { LiveEvent } from '@domain/contract/live';
import type { RequestChange, RequestFilter, ServiceRequest } from '@domain/contract/requests';
import { tallies, type QueueQuery } from './useQueues';
import { usePages, useRead, type ReadKey } from './useRead';
import { useWrite } from './useWrite';

const refetchOn: LiveEvent[] = ['requests:updated'];

export const requestReads: ReadKey[] = [
  'GET /requests',
  'GET /requests/:id',
  'GET /queues/requests',
  ...tallies,
];

export const useMyRequests = () => usePages('GET /requests', {}, { refetchOn, keepOffline: true });

export const useRequest = (id: string) =>
  useRead('GET /requests/:id', { params: { id } }, { refetchOn });

export const useRequestQueue = (query: QueueQuery<RequestFilter>) =>
  usePages('GET /queues/requests', { query }, { refetchOn, keepPrevious: true });

export const useRequestWeeks = () => useRead('GET /queues/requests/weeks', {}, { refetchOn });

export function useRequestActions({ id, version }: ServiceRequest) {
  const change = useWrite('PATCH /requests/:id', requestReads);
  const addComment = useWrite('POST /requests/:id/comments', requestReads);
  return {
    change: (body: RequestChange) => change({ params: { id }, body: { ...body, version } }),
    addComment: (comment: string) => addComment({ params: { id }, body: { comment } }),
  };
}
