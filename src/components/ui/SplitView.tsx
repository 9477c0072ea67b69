// A list with the chosen record beside it on a wide screen. On a narrow one, records are pushed.

import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsWide } from '@/theme';
import { Placeholder, type PlaceholderProps } from './States';

/** `routeOf` gives a record's own screen. */
export function useSelection(routeOf: (id: string) => string) {
  const wide = useIsWide();
  const { selected } = useLocalSearchParams<{ selected?: string }>();
  return {
    selectedId: wide ? selected : undefined,
    select: (id: string) =>
      wide ? router.setParams({ selected: id }) : router.navigate(routeOf(id)),
  };
}

interface Props {
  list: ReactNode;
  detail: ReactNode;
  /** Shown until a record is chosen. */
  unselected: PlaceholderProps;
}

export function SplitView({ list, detail, unselected }: Props) {
  return (
    <View style={styles.split}>
      <View style={styles.list}>{list}</View>
      {useIsWide() && (
        <View style={styles.detail}>{detail || <Placeholder {...unselected} />}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  split: { flex: 1, flexDirection: 'row' },
  list: { flex: 4 },
  detail: { flex: 5 },
});
