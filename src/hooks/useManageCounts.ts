import { useRead } from './useRead';

export const useManageCounts = () =>
  useRead(
    'GET /manage/counts',
    {},
    {
      refetchOn: [
        'feed:updated',
        'reports:updated',
        'requests:updated',
        'case:message',
        'cases:updated',
        'expenses:updated',
        'appointments:updated',
        'documents:updated',
        'roll-call:updated',
      ],
    }
  ).data;
