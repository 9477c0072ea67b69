// Requests opened and resolved in each recent week.

import { View } from 'react-native';
import type { RouteOutput } from '@domain/contract';
import { formatDay } from '@domain/rules/college-time';
import { Card, Column, Inline, Loaded, Section, Text } from '@/components/ui';
import { useRequestWeeks } from '@/hooks/useRequests';
import { longDay } from '@/lib/dates';
import { space, themedStyles } from '@/theme';

const TALLEST_BAR = 72;
const series = [
  { name: 'opened', label: 'Opened' },
  { name: 'resolved', label: 'Resolved' },
] as const;

function Chart({ weeks }: RouteOutput<'GET /queues/requests/weeks'>) {
  const styles = useStyles();
  const most = Math.max(1, ...weeks.flatMap(({ opened, resolved }) => [opened, resolved]));
  return (
    <Card>
      <Inline gap="lg" aria-hidden>
        {series.map(({ name, label }) => (
          <Inline key={name}>
            <View style={[styles.swatch, styles[name]]} />
            <Text variant="caption" color="secondary">
              {label}
            </Text>
          </Inline>
        ))}
      </Inline>
      <Inline style={styles.weeks}>
        {weeks.map(week => (
          <Column
            key={week.monday}
            fill
            gap="xs"
            accessible
            role="img"
            aria-label={`Week from ${longDay(week.monday)}: ${week.opened} opened, ${week.resolved} resolved`}
          >
            <Inline gap="xs" style={[styles.standing, styles.baseline]}>
              {series.map(({ name }) => (
                <View key={name} style={styles.barColumn}>
                  <Text
                    variant="caption"
                    color="secondary"
                    centered
                    maxFontSizeMultiplier={1.3}
                    style={styles.figure}
                  >
                    {week[name]}
                  </Text>
                  <View
                    style={[
                      styles.bar,
                      styles[name],
                      { height: (week[name] / most) * TALLEST_BAR },
                    ]}
                  />
                </View>
              ))}
            </Inline>
            <Text variant="caption" color="muted" centered maxFontSizeMultiplier={1.3}>
              {formatDay(week.monday, 'd MMM')}
            </Text>
          </Column>
        ))}
      </Inline>
    </Card>
  );
}

export function RequestsChart() {
  return (
    <Section title="Requests by week">
      <Loaded read={useRequestWeeks()} skeleton="rows">
        {({ weeks }) => <Chart weeks={weeks} />}
      </Loaded>
    </Section>
  );
}

const useStyles = themedStyles(colors => ({
  standing: { alignItems: 'flex-end', justifyContent: 'center' },
  weeks: { alignItems: 'flex-start' },
  baseline: {
    height: TALLEST_BAR + space.xl,
    gap: 2,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
  barColumn: { flex: 1, maxWidth: 24, alignItems: 'center' },
  figure: { minWidth: space.xxl },
  bar: { alignSelf: 'stretch', borderTopLeftRadius: space.xs, borderTopRightRadius: space.xs },
  swatch: { width: space.md, height: space.md, borderRadius: space.xs },
  opened: { backgroundColor: colors.accent },
  resolved: { backgroundColor: colors.brand },
}));
