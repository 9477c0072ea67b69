// An Ionicon, alone or on a tinted square. Both are decoration: the control around them has the name.

import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet, View } from 'react-native';
import { radius, usePalette, type Tone } from '@/theme';
import { useInk, type Ink } from './Text';

export type IconName = keyof typeof Ionicons.glyphMap;

export function Icon({ name, size = 20, ...ink }: { name: IconName; size?: number } & Ink) {
  return <Ionicons name={name} size={size} color={useInk(ink)} aria-hidden />;
}

interface SquareProps {
  name: IconName;
  tone?: Tone;
  size?: number;
  round?: boolean;
}

export function IconSquare({ name, tone = 'brand', size = 40, round }: SquareProps) {
  const backgroundColor = usePalette().tones[tone].tint;
  const borderRadius = round ? radius.round : radius.control;
  return (
    <View style={[styles.square, { width: size, height: size, backgroundColor, borderRadius }]}>
      <Icon name={name} size={size / 2} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({ square: { alignItems: 'center', justifyContent: 'center' } });
