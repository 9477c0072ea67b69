// Pulsing shapes that stand where content is loading.

import { useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Platform, View, type DimensionValue } from 'react-native';
import { radius, space, themedStyles } from '@/theme';
import { Card, Group } from './Card';
import { Column, Inline } from './Layout';

export type SkeletonShape = 'cards' | 'rows' | 'article';

function usePulse() {
  const [opacity] = useState(() => new Animated.Value(1));
  useEffect(() => {
    const fadeTo = (toValue: number) =>
      Animated.timing(opacity, { toValue, duration: 700, useNativeDriver: Platform.OS !== 'web' });
    const pulse = Animated.loop(Animated.sequence([fadeTo(0.45), fadeTo(1)]));
    let mounted = true;
    void AccessibilityInfo.isReduceMotionEnabled().then(
      still => mounted && !still && pulse.start()
    );
    return () => {
      mounted = false;
      pulse.stop();
    };
  }, [opacity]);
  return opacity;
}

function Bar({ width, height = 12 }: { width: DimensionValue; height?: number }) {
  return <View style={[useStyles().bar, { width, height }]} />;
}

const paragraph = (key: number) => (
  <Card key={key}>
    <Bar width="30%" height={20} />
    <Bar width="75%" height={16} />
    <Bar width="100%" />
    <Bar width="55%" />
  </Card>
);

export function Skeleton({ shape = 'article' }: { shape?: SkeletonShape }) {
  const styles = useStyles();
  const opacity = usePulse();
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[styles.stack, { opacity }]}
    >
      {shape === 'cards' && [1, 2, 3].map(paragraph)}
      {shape === 'article' && [<Bar key={0} width="65%" height={28} />, paragraph(1)]}
      {shape === 'rows' && (
        <Group>
          {[1, 2, 3, 4].map(key => (
            <Inline key={key} gap="md" style={styles.row}>
              <Bar width={40} height={40} />
              <Column fill gap="sm">
                <Bar width="60%" />
                <Bar width="35%" />
              </Column>
            </Inline>
          ))}
        </Group>
      )}
    </Animated.View>
  );
}

const useStyles = themedStyles(colors => ({
  stack: { gap: space.md },
  bar: { borderRadius: radius.control, backgroundColor: colors.line },
  row: { paddingHorizontal: space.lg, paddingVertical: space.md },
}));
