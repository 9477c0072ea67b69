import { useMe } from './useMe';
import { useRead } from './useRead';

export const usePushHealth = () =>
  useRead('GET /manage/push', {}, { enabled: useMe().role === 'admin' }).data;
