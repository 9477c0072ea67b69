// A screen's scrolling column of content.

import { createContext, use, type ReactNode } from 'react';
import { RefreshControl, ScrollView, StyleSheet } from 'react-native';
import { useAction } from '@/hooks/useAction';
import { size, space } from '@/theme';

/** How much of the screen's content the home bar covers. */
export const CoveredBelow = createContext(0);

export const useEndPadding = () => use(CoveredBelow) + space.lg;

export function Scroll({
  children,
  onRefresh,
}: {
  children: ReactNode;
  onRefresh?: () => Promise<unknown>;
}) {
  const refresh = useAction(onRefresh);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[column, styles.content, { paddingBottom: useEndPadding() }]}
      refreshControl={
        onRefresh && (
          <RefreshControl refreshing={refresh.busy} onRefresh={() => void refresh.run()} />
        )
      }
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  column: {
    width: '100%',
    maxWidth: size.readingColumn + 2 * space.lg,
    alignSelf: 'center',
    paddingHorizontal: space.lg,
  },
  content: { gap: space.md, paddingTop: space.lg },
});

/** The gutters, and the limit on a line's length. */
export const { column } = styles;
