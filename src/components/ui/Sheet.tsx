// A bottom sheet, open for as long as it is mounted.

import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, Pressable, ScrollView, StyleSheet } from 'react-native';
import { askToDiscard } from '@/hooks/useLeaveWarning';
import { isSecondTap } from '@/lib/double-tap';
import { lazyOr } from '@/lib/lazy-or';
import { space, themedStyles } from '@/theme';
import { IconButton } from './Button';
import { Inline } from './Layout';
import { ModalLayer } from './ModalLayer';
import { Skeleton } from './Skeleton';
import { Text } from './Text';

function StillPanel({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <ScrollView style={styles.still} contentContainerStyle={styles.stillContent}>
      {children}
    </ScrollView>
  );
}

// The panel brings Reanimated and the gesture handler, which the first screen doesn't need.
const SheetPanel = lazyOr(() => import('./SheetPanel'), StillPanel);

// A browser's focus trap would stop on anything that has a tab index, even -1.
const unfocusable: object = { tabIndex: Platform.OS === 'web' ? null : -1 };

interface Props {
  title: string;
  onClose: () => void;
  /** Asks before closing. */
  unsaved?: boolean;
  children: ReactNode;
}

export function Sheet({ title, onClose, unsaved, children }: Props) {
  const styles = useStyles();
  async function close() {
    if (!unsaved || (await askToDiscard())) onClose();
  }
  const heading = (
    <Inline>
      <Text variant="section" heading={2} style={styles.title}>
        {title}
      </Text>
      <IconButton label="Close" icon="close" variant="quiet" onPress={() => void close()} />
    </Inline>
  );
  return (
    <ModalLayer label={title} onClose={close}>
      <Pressable
        aria-hidden
        {...unfocusable}
        onPress={event => isSecondTap(event.nativeEvent) || close()}
        style={[StyleSheet.absoluteFill, styles.scrim]}
      />
      {/* Takes the first focus. A control that is still sliding in would be scrolled to. */}
      <KeyboardAvoidingView
        {...(Platform.OS === 'web' && { tabIndex: -1 })}
        behavior="padding"
        style={styles.aboveKeyboard}
      >
        <SheetPanel
          onSwipedAway={unsaved ? undefined : onClose}
          meanwhile={
            <StillPanel>
              {heading}
              <Skeleton />
            </StillPanel>
          }
        >
          {heading}
          {children}
        </SheetPanel>
      </KeyboardAvoidingView>
    </ModalLayer>
  );
}

const useStyles = themedStyles(colors => ({
  scrim: { backgroundColor: colors.scrim },
  aboveKeyboard: {
    flex: 1,
    width: '100%',
    maxWidth: 560,
    alignSelf: 'center',
    pointerEvents: 'box-none',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  still: { flexGrow: 0, marginTop: 'auto', backgroundColor: colors.card },
  stillContent: { gap: space.md, padding: space.lg },
  title: { flex: 1 },
}));
