// Switches between two ways of seeing or doing something. Chips are for filters.

import { View } from 'react-native';
import { radius, shadows, size, space, themedStyles } from '@/theme';
import { RadioGroup, type ChoicesProps } from './RadioGroup';
import { Text } from './Text';

export function Segments<Value extends string>(props: ChoicesProps<Value>) {
  const styles = useStyles();
  return (
    <RadioGroup {...props} style={styles.track} choiceStyle={styles.target}>
      {(label, chosen) => (
        <View style={[styles.segment, chosen && styles.chosen]}>
          <Text variant="tag" color={chosen ? 'text' : 'secondary'} centered>
            {label}
          </Text>
        </View>
      )}
    </RadioGroup>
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
