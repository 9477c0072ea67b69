// Anything that can be tapped. A double tap acts once. While an async handler runs, further taps
// are ignored, and if it fails, a toast says why.

import type { KeyboardEvent, ReactNode } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type Role,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useAction } from '@/hooks/useAction';
import { isSecondTap } from '@/lib/double-tap';

interface Props extends Omit<PressableProps, 'onPress' | 'style' | 'children'> {
  onPress: () => unknown;
  /** Every tap counts, however quick, as on a zoom button. */
  repeats?: boolean;
  style?: StyleProp<ViewStyle>;
  pressedStyle?: StyleProp<ViewStyle>;
  children: ReactNode | ((busy: boolean) => ReactNode);
}

// React Native for Web gives Space to buttons alone, and Enter to all but links.
const missingKeys: Partial<Record<Role, string>> = {
  switch: ' ',
  checkbox: ' ',
  radio: ' ',
  tab: ' ',
  link: 'Enter',
};

export function Touchable({
  role = 'button',
  onPress,
  repeats,
  style,
  pressedStyle = styles.pressed,
  children,
  ...rest
}: Props) {
  const { run, busy } = useAction(onPress);

  function onKeyDown(event: KeyboardEvent) {
    if (event.key !== missingKeys[role]) return;
    event.preventDefault();
    if (!event.repeat) void run();
  }

  return (
    <Pressable
      role={role}
      aria-busy={busy}
      {...(Platform.OS === 'web' && { onKeyDown })}
      {...rest}
      onPress={event => {
        if (!isSecondTap(event?.nativeEvent) || repeats) void run();
      }}
      style={({ pressed }) => [
        role !== 'button' && styles.ringInside,
        style,
        pressed && pressedStyle,
        rest.disabled && styles.disabled,
      ]}
    >
      {typeof children === 'function' ? children(busy) : children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  ringInside: { outlineOffset: -3 },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});

/** For a control whose card or scroller would clip the keyboard's focus ring. */
export const { ringInside } = styles;
