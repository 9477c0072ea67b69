import { usePages } from './useRead';
import { useWrite } from './useWrite';

export const useReports = () =>
  usePages('GET /reports', {}, { refetchOn: ['reports:updated', 'thread:updated'] });

export function useCloseReport() {
  const close = useWrite('POST /reports/:id/close', ['GET /reports', 'GET /manage/counts']);
  return (id: string, hidePost: boolean) => close({ params: { id }, body: { hidePost } });
}
