import { useRead } from './useRead';

export const useManageCounts = () =>
  useRead('GET /manage/counts', {}, { refetchOn: ['feed:updated', 'reports:updated'] }).data;
