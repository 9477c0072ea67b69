// Large entry points in two columns, each with a live caption.

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, useIsLargeText, type Tone } from '@/theme';
import { Card } from './Card';
import { IconSquare, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  title: string;
  caption: string;
  icon: IconName;
  tone: Tone;
  onPress: () => unknown;
}

export function Tile({ title, caption, icon, tone, onPress }: Props) {
  return (
    <Card onPress={onPress} style={[styles.tile, useIsLargeText() && styles.whole]}>
      <IconSquare name={icon} tone={tone} size={48} />
      <View>
        <Text variant="row">{title}</Text>
        <Text variant="caption" color="muted">
          {caption}
        </Text>
      </View>
    </Card>
  );
}

export function Tiles({ children }: { children: ReactNode }) {
  return <View style={styles.grid}>{children}</View>;
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  tile: { flexBasis: '45%', flexGrow: 1, gap: space.md },
  whole: { flexBasis: '100%' },
});
