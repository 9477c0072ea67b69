// Switches between two ways of seeing or doing something. Chips are for filters.

import { View } from 'react-native';
import { radius, shadows, size, space, themedStyles } from '@/theme';
import type { ChoicesProps } from './Chips';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function Segments<Value extends string>({
  label,
  choices,
  value,
  onChange,
}: ChoicesProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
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
            <View style={[styles.segment, chosen && styles.chosen]}>
              <Text variant="tag" color={chosen ? 'text' : 'secondary'} centered>
                {choice.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  track: {
    flexDirection: 'row',
    paddingHorizontal: space.xs,
    borderRadius: radius.control,
    backgroundColor: colors.tones.neutral.tint,
  },
  target: { flexGrow: 1, flexShrink: 1, minHeight: size.touch, paddingVertical: space.xs },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: 7,
    borderRadius: space.sm,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  chosen: { borderColor: colors.fieldLine, backgroundColor: colors.card, ...shadows.card },
}));
