// A bottom sheet, open for as long as it is mounted.

import { lazy, Suspense, type ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, Pressable, StyleSheet } from 'react-native';
import { askToDiscard } from '@/hooks/useLeaveWarning';
import { isSecondTap } from '@/lib/double-tap';
import { themedStyles } from '@/theme';
import { IconButton } from './Button';
import { Inline } from './Layout';
import { ModalLayer } from './ModalLayer';
import { Text } from './Text';

// The panel brings Reanimated and the gesture handler, which the first screen doesn't need.
const SheetPanel = lazy(() => import('./SheetPanel'));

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
  return (
    <Suspense>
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
          <SheetPanel onSwipedAway={unsaved ? undefined : onClose}>
            <Inline>
              <Text variant="section" heading={2} style={styles.title}>
                {title}
              </Text>
              <IconButton label="Close" icon="close" variant="quiet" onPress={() => void close()} />
            </Inline>
            {children}
          </SheetPanel>
        </KeyboardAvoidingView>
      </ModalLayer>
    </Suspense>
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
  title: { flex: 1 },
}));
