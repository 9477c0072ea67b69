// Asks before unsaved typing is lost.

import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { createContext, use, useEffect, useId } from 'react';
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

/** Collects the unsaved parts of a pane that can be replaced without leaving the screen. */
export const UnsavedParts = createContext<Set<string> | null>(null);

export function useLeaveWarning(unsaved: boolean) {
  const [parts, partId] = [use(UnsavedParts), useId()];
  useEffect(() => {
    if (unsaved) parts?.add(partId);
    return () => void parts?.delete(partId);
  }, [unsaved, parts, partId]);

  const navigation = useNavigation();
  usePreventRemove(unsaved, async ({ data }) => {
    if (await askToDiscard()) navigation.dispatch(data.action);
  });

  useEffect(() => {
    if (!unsaved || Platform.OS !== 'web') return;
    const warn = (event: Event) => event.preventDefault();
    window.addEventListener('beforeunload', warn);
    return () => window.removeEventListener('beforeunload', warn);
  }, [unsaved]);
}
