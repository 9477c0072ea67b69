// A list with the chosen record beside it on a wide screen. On a narrow one, records are pushed.

import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { mayLeave } from '@/hooks/useLeaveWarning';
import { size, useIsWide } from '@/theme';
import { Placeholder, type PlaceholderProps } from './States';
import { useTakeFocus } from './useTakeFocus';

/** `routeOf` gives a record's own screen. */
export function useSelection(routeOf: (id: string) => string) {
  const wide = useIsWide();
  const { selected } = useLocalSearchParams<{ selected?: string }>();
  return {
    selectedId: wide ? selected : undefined,
    async select(id: string) {
      if (!wide) router.navigate(routeOf(id));
      else if (id !== selected && (await mayLeave())) router.setParams({ selected: id });
    },
  };
}

interface Props {
  list: ReactNode;
  detail: ReactNode;
  /** Shown until a record is chosen. */
  unselected: PlaceholderProps;
}

export function SplitView({ list, detail, unselected }: Props) {
  const wide = useIsWide();

  // Otherwise the keyboard would have to cross the whole list to reach the record.
  const focus = useTakeFocus(useLocalSearchParams().selected);
  return (
    <View style={styles.split}>
      <View style={wide ? styles.list : styles.rest}>{list}</View>
      {wide && (
        <View {...focus} style={[styles.rest, focus.style]}>
          {detail || <Placeholder {...unselected} />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  split: { flex: 1, flexDirection: 'row' },
  list: { width: size.listPane },
  rest: { flex: 1 },
});
