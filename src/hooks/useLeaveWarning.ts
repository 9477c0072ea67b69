// Asks before unsaved typing is lost.

import { useIsFocused, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useRef, type RefObject } from 'react';
import { Platform } from 'react-native';
import { ask } from '@/store/feedback.store';

export const askToDiscard = () =>
  ask({
    title: 'Discard your changes?',
    message: "What you entered here hasn't been saved.",
    accept: 'Discard',
    decline: 'Keep editing',
    destructive: true,
  });

/** For each unsaved form on screen, whether the member has agreed to lose it. */
const unsavedOnScreen = new Set<RefObject<boolean>>();

/** Asks once for all of the screen's forms. Call it before a move that the navigator can't stop. */
export async function mayLeave() {
  if ([...unsavedOnScreen].every(discarded => discarded.current)) return true;
  const agreed = await askToDiscard();
  for (const discarded of unsavedOnScreen) discarded.current = agreed;
  return agreed;
}

/** The router obeys the browser's Back without asking, so it is held up before the router hears. */
async function holdBrowserBack(event: NavigateEvent) {
  const { navigationType, userInitiated, cancelable, defaultPrevented, destination } = event;
  const goesBack = destination.index < (window.navigation.currentEntry?.index ?? 0);
  if (navigationType !== 'traverse' || !goesBack || !destination.sameDocument) return;
  if (!userInitiated || !cancelable || defaultPrevented) return;
  event.preventDefault();
  if (await mayLeave()) window.navigation.traverseTo(destination.key);
}

export function useLeaveWarning(unsaved: boolean) {
  const focused = useIsFocused();
  const discarded = useRef(false);
  useEffect(() => {
    if (!unsaved || !focused) return;
    discarded.current = false;
    unsavedOnScreen.add(discarded);
    return () => void unsavedOnScreen.delete(discarded);
  }, [unsaved, focused]);

  const navigation = useNavigation();
  usePreventRemove(unsaved, async ({ data }) => {
    if (!(await (focused ? mayLeave() : askToDiscard()))) return;
    // Left to itself it names this screen as the source, which an outer navigator doesn't know.
    navigation.dispatch({ source: undefined, ...data.action });
  });

  useEffect(() => {
    if (!unsaved || Platform.OS !== 'web') return;
    const listening = new AbortController();
    const { signal } = listening;
    window.addEventListener('beforeunload', event => event.preventDefault(), { signal });
    // Older browsers have no Navigation API.
    window.navigation?.addEventListener('navigate', event => holdBrowserBack(event), { signal });
    return () => listening.abort();
  }, [unsaved]);
}
