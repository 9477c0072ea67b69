// One choice among a few, as a row of pills.

import { ScrollView, View } from 'react-native';
import { radius, size, space, themedStyles, useIsWide } from '@/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Choice<Value extends string = string> {
  value: Value;
  label: string;
}

export interface ChoicesProps<Value extends string> {
  /** Names the group for screen readers. */
  label: string;
  choices: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => unknown;
}

export function Chips<Value extends string>({
  label,
  choices,
  value,
  onChange,
}: ChoicesProps<Value>) {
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
      <View role="radiogroup" aria-label={label} style={[styles.group, wraps && styles.wrapping]}>
        {choices.map(choice => {
          const chosen = choice.value === value;
          return (
            <Touchable
              key={choice.value}
              role="radio"
              aria-checked={chosen}
              onPress={() => onChange(choice.value)}
              style={styles.target}
            >
              <View style={[styles.chip, wraps && styles.slim, chosen && styles.chosen]}>
                <Text variant="label" color={chosen ? 'onBrand' : 'secondary'}>
                  {choice.label}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </View>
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
