// Anything that can be tapped. While an async handler runs, further taps are ignored, and if it
// fails, a toast says why.

import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useAction } from '@/hooks/useAction';

interface Props extends Omit<PressableProps, 'onPress' | 'style' | 'children'> {
  onPress: () => unknown;
  style?: StyleProp<ViewStyle>;
  pressedStyle?: StyleProp<ViewStyle>;
  children: ReactNode | ((busy: boolean) => ReactNode);
}

export function Touchable({
  onPress,
  style,
  pressedStyle = styles.pressed,
  children,
  ...rest
}: Props) {
  const { run, busy } = useAction(onPress);
  return (
    <Pressable
      role="button"
      aria-busy={busy}
      {...rest}
      onPress={() => void run()}
      style={({ pressed }) => [style, pressed && pressedStyle, rest.disabled && styles.disabled]}
    >
      {typeof children === 'function' ? children(busy) : children}
    </Pressable>
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.65 }, disabled: { opacity: 0.45 } });
