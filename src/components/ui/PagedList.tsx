// A long list, with its loading, empty, failed, refreshing and load-more states.

import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, ReactNode, Ref } from 'react';
import { View } from 'react-native';
import { useAction } from '@/hooks/useAction';
import type { PagedRead, Read } from '@/hooks/useRead';
import { radius, space, themedStyles } from '@/theme';
import { Button } from './Button';
import { Column } from './Layout';
import { column, useEndPadding } from './Scroll';
import { Loaded, Placeholder, StaleNotice, type PlaceholderProps } from './States';

interface Props<Item> {
  read: Read<Item[]> & Partial<PagedRead<Item>>;
  renderItem: (item: Item, index: number) => ReactElement;
  empty: PlaceholderProps;
  /** Scrolls with the list, and shows in every state. */
  header?: ReactNode;
  /** Joins rows into one card with hairlines. Otherwise items stand apart. */
  grouped?: boolean;
  /** Leaves room at the end for a floating button. */
  underFloatingButton?: boolean;
  ref?: Ref<FlashListRef<Item>>;
}

export function PagedList<Item extends { id: string }>({
  read,
  renderItem,
  empty,
  header,
  grouped,
  underFloatingButton,
  ref,
}: Props<Item>) {
  const styles = useStyles();
  const refresh = useAction(read.refetch);
  const more = useAction(read.loadMore);
  const paddingBottom = useEndPadding() + (underFloatingButton ? 72 : 0);
  const lastIndex = (read.data?.length ?? 0) - 1;

  const frameAt = (index: number) =>
    grouped
      ? [styles.joined, index === 0 && styles.first, index === lastIndex && styles.last]
      : index < lastIndex && styles.apart;

  return (
    <FlashList
      ref={ref}
      data={read.data}
      keyExtractor={item => item.id}
      renderItem={({ item, index }) => (
        <View style={column}>
          <View style={frameAt(index)}>{renderItem(item, index)}</View>
        </View>
      )}
      ListHeaderComponent={
        <Column style={[column, styles.header]}>
          {header}
          <StaleNotice read={read} />
          {/* Gives whatever stands above a gap before the first row. */}
          <View />
        </Column>
      }
      ListEmptyComponent={
        <View style={column}>
          <Loaded read={read} skeleton={grouped ? 'rows' : 'cards'}>
            {() => <Placeholder {...empty} />}
          </Loaded>
        </View>
      }
      ListFooterComponent={
        <View style={[column, { paddingBottom }]}>
          {read.hasMore && (
            <Button variant="plain" label="Show more" busy={more.busy} onPress={more.run} />
          )}
        </View>
      }
      // After a failure it would ask again without pause, so it waits for Show more.
      onEndReached={() => read.hasMore && !read.error && more.run()}
      refreshing={refresh.busy}
      onRefresh={() => void refresh.run()}
      // It would hold the old first row in place, and hide a new one above it.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
    />
  );
}

const useStyles = themedStyles(colors => ({
  header: { paddingTop: space.lg },
  apart: { marginBottom: space.md },
  joined: {
    overflow: 'hidden',
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
}));
