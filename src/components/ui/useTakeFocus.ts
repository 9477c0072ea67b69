// In a browser, moves the keyboard and screen reader to a view when what it shows changes.

import { useEffect, useRef } from 'react';
import { Platform, StyleSheet, type View } from 'react-native';

const styles = StyleSheet.create({ noRing: { outlineStyle: 'solid', outlineWidth: 0 } });

/** Gives the view's props. `shown` is falsy while it shows nothing. */
export function useTakeFocus(shown: unknown) {
  const ref = useRef<View>(null);
  useEffect(() => {
    if (shown) ref.current?.focus();
  }, [shown]);
  return Platform.OS === 'web' ? ({ ref, tabIndex: -1, style: styles.noRing } as const) : {};
}
