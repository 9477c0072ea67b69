// One choice among a few, as a row of pills.

import { ScrollView, View } from 'react-native';
import { radius, size, space, themedStyles, useIsWide } from '@/theme';
import { RadioGroup, type ChoicesProps } from './RadioGroup';
import { Text } from './Text';

export function Chips<Value extends string>(props: ChoicesProps<Value>) {
  const styles = useStyles();
  // A mouse can't scroll sideways, so at a desk the chips wrap.
  const wraps = useIsWide();
  return (
    <ScrollView
      horizontal={!wraps}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      <RadioGroup
        {...props}
        style={[styles.group, wraps && styles.wrapping]}
        choiceStyle={styles.target}
      >
        {(label, chosen) => (
          <View style={[styles.chip, wraps && styles.slim, chosen && styles.chosen]}>
            <Text variant="label" color={chosen ? 'onBrand' : 'secondary'}>
              {label}
            </Text>
          </View>
        )}
      </RadioGroup>
    </ScrollView>
  );
}

const useStyles = themedStyles(colors => ({
  // Reaches into the gutters, so that chips scroll out at the screen's edge.
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.lg },
  group: { flexDirection: 'row', gap: space.sm, paddingHorizontal: space.lg },
  wrapping: { flexWrap: 'wrap', rowGap: 0, columnGap: space.xs },
  target: { minHeight: size.touch, justifyContent: 'center', borderRadius: radius.round },
  chip: {
    paddingHorizontal: 14,
    paddingVertical: 7,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  slim: { paddingHorizontal: space.md },
  chosen: { borderColor: colors.brand, backgroundColor: colors.brand },
}));
