// What every screen shares: a header, the banners, content clear of the keyboard, and a bottom bar.

import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { createContext, use, useEffect, type ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, View } from 'react-native';
import { size, space, themedStyles, useIsWide } from '@/theme';
import { Column } from './Layout';
import { OfflineStrip } from './OfflineStrip';
import { column, CoveredBelow } from './Scroll';
import { useTakeFocus } from './useTakeFocus';

/** A banner that every screen shows under its header. */
export const PageBanner = createContext<ReactNode>(null);

interface Props {
  title: string;
  header: ReactNode;
  headerIsDark: boolean;
  bottomInset: number;
  footer?: ReactNode;
  split?: boolean;
  children: ReactNode;
}

export function Page({ title, header, headerIsDark, bottomInset, footer, split, children }: Props) {
  const underList = useIsWide() && split;
  const styles = useStyles();
  const focused = useIsFocused();
  const banner = use(PageBanner);

  useEffect(() => {
    if (focused && Platform.OS === 'web') document.title = `${title} · Verandah`;
  }, [focused, title]);

  return (
    <KeyboardAvoidingView
      role="main"
      // Android needs it too: edge to edge, the window no longer resizes for the keyboard.
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      // In a browser, a covered tab would stay within the keyboard's reach.
      style={[styles.page, !focused && Platform.OS === 'web' && styles.covered]}
    >
      {focused && <StatusBar style={headerIsDark ? 'light' : 'auto'} />}
      <View {...useTakeFocus(focused)}>{header}</View>
      {focused && <OfflineStrip />}
      {focused && banner}
      <Column fill gap="none">
        <CoveredBelow value={footer ? 0 : bottomInset}>{children}</CoveredBelow>
      </Column>
      {footer ? (
        <View style={[styles.footer, { paddingBottom: bottomInset + space.md }]}>
          <Column gap="sm" style={[column, underList && styles.underList]}>
            {footer}
          </Column>
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles(colors => ({
  page: { flex: 1, backgroundColor: colors.page },
  underList: { alignSelf: 'flex-start', width: size.listPane },
  covered: { visibility: 'hidden' },
  footer: {
    paddingTop: space.md,
    borderTopWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
}));
