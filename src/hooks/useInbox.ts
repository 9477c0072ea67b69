import { usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { usePages, useRead } from './useRead';
import { useWrite } from './useWrite';

export const useInbox = () => usePages('GET /notifications', {}, { refetchOn: ['inbox:updated'] });

export const useUnreadCount = () =>
  useRead('GET /notifications/unread', {}, { refetchOn: ['inbox:updated'], onEveryScreen: true })
    .data?.count ?? 0;

/** Marks those that lead to a link, or all without one. */
export function useMarkRead() {
  const mark = useWrite('PUT /notifications/read', [
    'GET /notifications',
    'GET /notifications/unread',
  ]);
  return (link?: string) => mark({ body: { link } });
}

/** Seeing a screen reads the notifications that lead to it, however the member got there. */
export function useReadOnVisit() {
  const path = usePathname();
  const unread = useUnreadCount();
  // Most visits read nothing, so the count isn't fetched again unless `inbox:updated` says to.
  const mark = useWrite('PUT /notifications/read', []);
  // If it fails they only stay unread.
  const visit = useEffectEvent(() => void mark({ body: { link: path } }).catch(() => {}));
  useEffect(() => {
    if (unread) visit();
  }, [path, unread]);
}
