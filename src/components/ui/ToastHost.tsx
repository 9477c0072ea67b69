// Shows the current toast at the top, and reads it out.

import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFeedback } from '@/store/feedback.store';
import { radius, shadows, space, themedStyles } from '@/theme';
import { Icon } from './Icon';
import { Inline } from './Layout';
import { Text } from './Text';

/** A modal covers the screen's host, so each has its own. */
export function ToastHost({ depth = 0 }: { depth?: number }) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const toast = useFeedback(state => (state.modalCount === depth ? state.toast : null));

  useEffect(() => {
    if (toast) AccessibilityInfo.announceForAccessibility(toast.message);
  }, [toast]);

  return (
    <View role="status" style={[styles.host, { top: top + space.md }]}>
      {toast && (
        <Inline gap="md" style={styles.toast}>
          <Icon
            name={toast.tone === 'success' ? 'checkmark-circle' : 'alert-circle'}
            tone={toast.tone}
            size={24}
          />
          <Text variant="label" style={styles.message}>
            {toast.message}
          </Text>
        </Inline>
      )}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  host: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    width: '100%',
    maxWidth: 420,
    padding: space.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
    ...shadows.raised,
  },
  message: { flex: 1 },
}));
