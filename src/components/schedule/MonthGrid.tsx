// A month's days, with a dot for events and one for tutorials.

import { View } from 'react-native';
import { monthOf } from '@domain/rules/calendar';
import { matchesFilter } from '@domain/rules/events';
import { Text, Touchable } from '@/components/ui';
import type { CalendarDay } from '@/hooks/useEvents';
import { longDay, today } from '@/lib/dates';
import { radius, size, themedStyles } from '@/theme';

interface Props {
  weeks: CalendarDay[][];
  chosenDay: string;
  onChoose: (day: string) => void;
}

const dots = ['tutorials', 'events'] as const;

export function MonthGrid({ weeks, chosenDay, onChoose }: Props) {
  const styles = useStyles();
  const currentDay = today();

  function cell({ day, events }: CalendarDay) {
    const chosen = day === chosenDay;
    const scheduled = events.filter(event => event.status === 'scheduled');
    const ink = monthOf(day) === monthOf(chosenDay) ? 'text' : 'muted';
    return (
      <Touchable
        key={day}
        role="radio"
        aria-checked={chosen}
        aria-label={`${longDay(day)}, ${scheduled.length || 'nothing'} scheduled`}
        onPress={() => onChoose(day)}
        style={[styles.cell, styles.target]}
      >
        <View style={[styles.disc, day === currentDay && styles.today, chosen && styles.chosen]}>
          <Text
            variant={chosen ? 'label' : 'body'}
            color={chosen ? 'onBrand' : ink}
            maxFontSizeMultiplier={1.4}
          >
            {Number(day.slice(8))}
          </Text>
        </View>
        <View style={styles.dots}>
          {dots.map(
            dot =>
              scheduled.some(event => matchesFilter(event, dot)) && (
                <View key={dot} style={[styles.dot, styles[dot]]} />
              )
          )}
        </View>
      </Touchable>
    );
  }

  return (
    <View role="radiogroup" aria-label="Day">
      <View style={styles.week} aria-hidden>
        {Array.from('MTWTFSS', (letter, index) => (
          <Text key={index} variant="caption" color="muted" centered style={styles.cell}>
            {letter}
          </Text>
        ))}
      </View>
      {weeks.map((week, index) => (
        <View key={index} style={styles.week}>
          {week.map(cell)}
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  week: { flexDirection: 'row' },
  cell: { flex: 1 },
  target: { minHeight: size.touch, alignItems: 'center', justifyContent: 'center', gap: 2 },
  disc: {
    minWidth: 32,
    minHeight: 32,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.round,
  },
  today: { borderWidth: 1.5, borderColor: colors.brand },
  chosen: { backgroundColor: colors.brand },
  dots: { height: 5, flexDirection: 'row', gap: 3 },
  dot: { width: 5, borderRadius: radius.round },
  events: { backgroundColor: colors.accent },
  tutorials: { backgroundColor: colors.tones.info.text },
}));
