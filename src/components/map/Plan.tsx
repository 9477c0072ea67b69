// A plain plan that places the pins and the dot by their coordinates, for when there are no tiles.

import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, Touchable } from '@/components/ui';
import { distanceInWords, planOf } from '@/lib/geography';
import { radius, shadows, size, space, themedStyles } from '@/theme';
import { iconOf, type MapProps, type Pin } from './pins';

const PADDING = 24;
const GRID = 48;
const DOT = 18;
const LABEL_WIDTH = 150;
// With less room than this for each pin, names would cover each other.
const AREA_FOR_A_LABEL = 20_000;

const gridLines = (length: number) =>
  Array.from({ length: length / GRID }, (_, index) => (index + 1) * GRID);
const within = (value: number, length: number) => Math.min(Math.max(value, DOT), length - DOT);

export function Plan({ pins, bounds, selected, here, onSelect, onPick }: MapProps) {
  const styles = useStyles();
  const [box, setBox] = useState({ width: 0, height: 0 });
  const { spotOf, pointAt, metresPerPixel } = planOf(bounds, box, PADDING);
  const labelsAll = box.width * box.height >= pins.length * AREA_FOR_A_LABEL;

  // Someone beyond the plan is drawn at its edge, with the distance in words.
  const me = here && spotOf(here);
  const dot = me && { left: within(me.left, box.width), top: within(me.top, box.height) };
  const beyond = me && dot ? Math.hypot(me.left - dot.left, me.top - dot.top) : 0;

  function marker(pin: Pin) {
    const chosen = pin.id === selected?.id;
    const disc = (
      <View style={[styles.disc, chosen && styles.chosen]}>
        <Icon name={iconOf(pin)} size={16} color={chosen ? 'onAccent' : 'onBrand'} />
      </View>
    );
    return (
      <View
        key={pin.id}
        style={[styles.pin, spotOf(pin), chosen && styles.above, !onSelect && styles.inert]}
      >
        {onSelect ? (
          <Touchable
            aria-label={`Pin: ${pin.name}`}
            aria-current={chosen}
            onPress={() => onSelect(pin.id)}
            style={styles.target}
          >
            {disc}
          </Touchable>
        ) : (
          <View style={styles.target}>{disc}</View>
        )}
        {(chosen || labelsAll) && (
          <View style={[styles.labelFrame, styles.inert]} aria-hidden>
            <Text variant="tag" numberOfLines={1} maxFontSizeMultiplier={1.3} style={styles.label}>
              {pin.name}
            </Text>
          </View>
        )}
      </View>
    );
  }

  return (
    <View
      role="group"
      aria-label="Plan of the college"
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent }) => setBox(nativeEvent.layout)}
      onStartShouldSetResponder={() => Boolean(onPick)}
      onResponderRelease={({ nativeEvent }) =>
        onPick?.(pointAt(nativeEvent.locationX, nativeEvent.locationY))
      }
    >
      <View style={[StyleSheet.absoluteFill, styles.inert]}>
        {gridLines(box.width).map(left => (
          <View key={left} style={[styles.line, { left, width: 1, height: '100%' }]} />
        ))}
        {gridLines(box.height).map(top => (
          <View key={top} style={[styles.line, { top, height: 1, width: '100%' }]} />
        ))}
        <Text variant="caption" color="secondary" style={styles.legend}>
          {beyond > DOT
            ? `You're ${distanceInWords(beyond * metresPerPixel)} beyond this plan`
            : `North is up · a square is ${distanceInWords(GRID * metresPerPixel)}`}
        </Text>
      </View>
      {pins.map(marker)}
      {dot && (
        <View
          accessible
          role="img"
          aria-label="You are here"
          style={[styles.dot, styles.above, styles.inert, dot]}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  inert: { pointerEvents: 'none' },
  above: { zIndex: 1 },
  line: { position: 'absolute', opacity: 0.12, backgroundColor: colors.brand },
  legend: { position: 'absolute', left: space.md, top: space.xs },
  pin: { position: 'absolute', alignItems: 'center', margin: -size.touch / 2 },
  target: { width: size.touch, height: size.touch, alignItems: 'center', justifyContent: 'center' },
  disc: {
    padding: 5,
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.brand,
    ...shadows.card,
  },
  chosen: { padding: space.sm, backgroundColor: colors.accent, ...shadows.raised },
  labelFrame: {
    position: 'absolute',
    top: size.touch - 3,
    width: LABEL_WIDTH,
    alignItems: 'center',
  },
  label: {
    overflow: 'hidden',
    paddingHorizontal: 6,
    borderRadius: 6,
    backgroundColor: colors.card,
  },
  dot: {
    position: 'absolute',
    width: DOT,
    height: DOT,
    margin: -DOT / 2,
    borderRadius: radius.round,
    borderWidth: 3,
    borderColor: colors.card,
    backgroundColor: colors.tones.info.text,
    ...shadows.raised,
  },
}));
