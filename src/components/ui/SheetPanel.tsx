// The sliding panel of a Sheet.

import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ReduceMotion, useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, space, themedStyles } from '@/theme';

// The library's own handle and background present themselves to screen readers as sliders.
function Handle() {
  return <View style={useStyles().handle} />;
}

function Background({ style }: Pick<ViewProps, 'style'>) {
  return <View style={[style, useStyles().background]} />;
}

export default function SheetPanel({
  onSwipedAway,
  children,
}: {
  onSwipedAway?: () => void;
  children: ReactNode;
}) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <GestureHandlerRootView style={styles.root}>
      <BottomSheet
        // Otherwise VoiceOver sees the whole sheet as one element.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        // The library's own handling of Reduce Motion can keep the sheet shut.
        overrideReduceMotion={ReduceMotion.Never}
        animateOnMount={!useReducedMotion()}
        enablePanDownToClose={Boolean(onSwipedAway)}
        enableContentPanningGesture={false}
        onClose={onSwipedAway}
        topInset={top + space.xl}
        handleComponent={Handle}
        backgroundComponent={Background}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View style={[styles.content, { paddingBottom: bottom + space.lg }]}>{children}</View>
        </BottomSheetScrollView>
      </BottomSheet>
    </GestureHandlerRootView>
  );
}

const useStyles = themedStyles(colors => ({
  root: { flex: 1, pointerEvents: 'box-none' },
  background: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
    pointerEvents: 'none',
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: 10,
    borderRadius: radius.round,
    backgroundColor: colors.fieldLine,
  },
  content: { gap: space.md, paddingHorizontal: space.lg },
}));
