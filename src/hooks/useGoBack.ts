// Goes back, or to the area's first screen when this one was opened by a link.

import { router } from 'expo-router';
import { createContext, use } from 'react';

export const InManage = createContext(false);

/** Whether the side rail lists the screen that shows, which then needs no Back button. */
export const OnRail = createContext(false);

export function useGoBack(fallback?: string) {
  const home = use(InManage) ? '/manage' : '/';
  return () => (router.canGoBack() ? router.back() : router.replace(fallback ?? home));
}
