// Text in one of the theme's styles and colours.

import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { typography, usePalette, type ColorName, type TextVariant, type Tone } from '@/theme';

export interface Ink {
  color?: ColorName;
  /** The text colour that goes with a tone's tint. It wins over `color`. */
  tone?: Tone;
}

export function useInk({ color = 'text', tone }: Ink) {
  const colors = usePalette();
  return tone ? colors.tones[tone].text : colors[color];
}

interface Props extends TextProps, Ink {
  variant?: TextVariant;
  /** Makes it a heading of this level for screen readers. */
  heading?: number;
  centered?: boolean;
}

export function Text({ variant = 'body', color, tone, heading, centered, style, ...rest }: Props) {
  return (
    <NativeText
      {...(heading && { role: 'heading', 'aria-level': heading })}
      {...rest}
      style={[
        styles.contained,
        styles[variant],
        { color: useInk({ color, tone }) },
        centered && styles.centered,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  ...typography,
  // Otherwise a browser lets a long word push out of its card.
  contained: { minWidth: 0, maxWidth: '100%' },
  centered: { textAlign: 'center' },
});
