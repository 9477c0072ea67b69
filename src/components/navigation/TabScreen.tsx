// A tab's screen: the gradient header, with the inbox bell.

import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  Column,
  column,
  CountBadge,
  Gradient,
  IconButton,
  Inline,
  Page,
  Text,
} from '@/components/ui';
import { useUnreadCount } from '@/hooks/useInbox';
import { space, useIsWide } from '@/theme';

function InboxBell() {
  const unread = useUnreadCount();
  return (
    <View>
      <IconButton
        label={unread ? `Inbox, ${unread} unread` : 'Inbox'}
        icon="notifications-outline"
        variant="onHeader"
        onPress={() => router.navigate('/inbox')}
      />
      <View style={styles.badge}>
        <CountBadge count={unread} />
      </View>
    </View>
  );
}

export function TabScreen({
  title,
  overline,
  onRefresh,
  children,
}: {
  title: string;
  overline: string;
  /** Gives a button in a browser, where lists can't be pulled. */
  onRefresh?: () => Promise<unknown>;
  children: ReactNode;
}) {
  const { top, bottom } = useSafeAreaInsets();
  const header = (
    <Gradient style={{ paddingTop: top }}>
      <Inline style={[column, styles.header]}>
        <Column fill gap="none">
          <Text color="onHeader" numberOfLines={1}>
            {overline}
          </Text>
          <Text variant="display" color="onHeader" heading={1} maxFontSizeMultiplier={1.5}>
            {title}
          </Text>
        </Column>
        {onRefresh && Platform.OS === 'web' && (
          <IconButton label="Refresh" icon="refresh" variant="onHeader" onPress={onRefresh} />
        )}
        <InboxBell />
      </Inline>
    </Gradient>
  );
  // On a narrow screen the tab bar keeps the content clear of the home bar.
  return (
    <Page title={title} header={header} headerIsDark bottomInset={useIsWide() ? bottom : 0}>
      {children}
    </Page>
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: space.lg },
  badge: { position: 'absolute', top: -space.xs, right: -space.xs, pointerEvents: 'none' },
});
