// A few figures side by side, each with its name.

import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { space, usePalette, type Tone } from '@/theme';
import { Card } from './Card';
import { Text } from './Text';

interface Count {
  label: string;
  /** Undefined until it is known. */
  count: number | undefined;
  tone?: Tone;
  onPress?: () => unknown;
}

const ROOM_FOR_ONE = 100;

export function Counts({ counts }: { counts: Count[] }) {
  const { tones } = usePalette();
  const { width, fontScale } = useWindowDimensions();
  const inPairs = counts.length * ROOM_FOR_ONE * fontScale > width;
  return (
    <View style={styles.row}>
      {counts.map(({ label, count, tone, onPress }) => (
        <Card
          key={label}
          onPress={onPress}
          style={[
            styles.tile,
            inPairs && styles.half,
            tone && { backgroundColor: tones[tone].tint },
          ]}
        >
          <View accessible role="img" aria-label={`${label}: ${count ?? 'not known yet'}`}>
            <Text variant="title" tone={tone}>
              {count ?? '–'}
            </Text>
            <Text variant="caption" color="muted" tone={tone}>
              {label}
            </Text>
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  tile: { flexBasis: 0, flexGrow: 1, paddingVertical: space.md, paddingRight: space.xs },
  half: { flexBasis: '45%' },
});
