// Month or Agenda.

import { View } from 'react-native';
import { Text, Touchable } from '@/components/ui';
import { radius, shadows, size, space, themedStyles } from '@/theme';

const views = ['Month', 'Agenda'] as const;
export type ScheduleView = (typeof views)[number];

export function ViewSwitch({
  value,
  onChange,
}: {
  value: ScheduleView;
  onChange: (view: ScheduleView) => void;
}) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="View" style={styles.track}>
      {views.map(view => (
        <Touchable
          key={view}
          role="radio"
          aria-checked={view === value}
          onPress={() => onChange(view)}
          style={styles.target}
        >
          <View style={[styles.segment, view === value && styles.chosen]}>
            <Text variant="tag" color={view === value ? 'text' : 'secondary'}>
              {view}
            </Text>
          </View>
        </Touchable>
      ))}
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
  target: { minHeight: size.touch, justifyContent: 'center' },
  segment: { padding: 9, borderRadius: space.sm },
  chosen: { backgroundColor: colors.card, ...shadows.card },
}));
