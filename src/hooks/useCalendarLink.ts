import { apiUrl } from '@/lib/settings';
import { useRead } from './useRead';
import { useWrite } from './useWrite';

export function useCalendarLink() {
  const read = useRead('GET /me/calendar', {});
  const renew = useWrite('POST /me/calendar', ['GET /me/calendar']);
  const path = read.data?.url;
  return {
    /** Its data is the whole address, or null until one is made. */
    read: { ...read, data: path && (apiUrl || window.location.origin) + path },
    renew: () => renew({}),
  };
}
