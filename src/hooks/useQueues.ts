// What requests, cases and expenses share.

import type { QueueAlerts } from '@domain/contract/queues';
import { usePages, useRead, type ReadKey } from './useRead';
import { useWrite } from './useWrite';

export interface QueueQuery<Filter extends string> {
  filter: Filter;
  q?: string;
  limit?: number;
}

export const tallies: ReadKey[] = ['GET /me/services', 'GET /manage/counts'];

export const useServicesSummary = () =>
  useRead(
    'GET /me/services',
    {},
    {
      refetchOn: ['requests:updated', 'case:message', 'cases:updated', 'expenses:updated'],
      keepOffline: true,
    }
  );

export const useAllStaff = () =>
  usePages('GET /staff', {}, { whole: true, refetchOn: ['people:updated'] });

export const useStaffSearch = (q: string) =>
  usePages('GET /staff', { query: { q, limit: 6 } }, { keepPrevious: true });

export function useQueueAlerts() {
  const change = useWrite('PATCH /me/queue-alerts', ['GET /me/queue-alerts']);
  return {
    read: useRead('GET /me/queue-alerts', {}),
    change: (body: Partial<QueueAlerts>) => change({ body }),
  };
}
