// Buttons with words, and round ones with an icon.

import { createContext, use, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { radius, size, space, themedStyles, useIsLargeText, type ColorName } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Text, useInk } from './Text';
import { Touchable } from './Touchable';

const inks = {
  primary: 'onBrand',
  secondary: 'text',
  danger: 'danger',
  plain: 'brand',
  quiet: 'secondary',
  onHeader: 'onHeader',
} satisfies Record<string, ColorName>;

interface Props {
  label: string;
  onPress: () => unknown;
  variant?: keyof typeof inks;
  icon?: IconName;
  disabled?: boolean;
}

interface ButtonProps extends Props {
  /** For work that something other than this button started. */
  busy?: boolean;
  /** A fuller name for screen readers, where several buttons have the same words. */
  spokenLabel?: string;
}

function Glyph({ busy, icon, color }: { busy?: boolean; icon?: IconName; color: ColorName }) {
  const ink = useInk({ color });
  if (busy) return <ActivityIndicator color={ink} aria-hidden />;
  return icon && <Icon name={icon} color={color} size={21} />;
}

const SharesRow = createContext(false);

/** Buttons that share a row equally, or stack when text is large. */
export function Buttons({ children }: { children: ReactNode }) {
  const inRow = !useIsLargeText();
  return (
    <View style={[styles.several, inRow && styles.inRow]}>
      <SharesRow value={inRow}>{children}</SharesRow>
    </View>
  );
}

export function Button({
  label,
  spokenLabel,
  variant = 'primary',
  icon,
  busy,
  disabled,
  onPress,
}: ButtonProps) {
  const grounds = useGrounds();
  const fill = use(SharesRow);
  return (
    <Touchable
      aria-label={spokenLabel}
      onPress={onPress}
      disabled={disabled || busy}
      style={[styles.button, grounds[variant], fill && styles.fill]}
      pressedStyle={variant === 'primary' ? grounds.primaryPressed : undefined}
    >
      {running => (
        <>
          <Glyph busy={running || busy} icon={icon} color={inks[variant]} />
          <Text variant="row" color={inks[variant]} centered style={styles.label}>
            {label}
          </Text>
        </>
      )}
    </Touchable>
  );
}

export function IconButton({
  label,
  variant = 'secondary',
  icon,
  ...rest
}: Props & { icon: IconName; repeats?: boolean }) {
  const grounds = useGrounds();
  return (
    <Touchable aria-label={label} {...rest} style={[grounds[variant], styles.round]}>
      {busy => <Glyph busy={busy} icon={icon} color={inks[variant]} />}
    </Touchable>
  );
}

const useGrounds = themedStyles(colors => ({
  primary: { backgroundColor: colors.brand },
  primaryPressed: { backgroundColor: colors.brandPressed },
  secondary: {
    backgroundColor: colors.tones.neutral.tint,
    borderWidth: 1,
    borderColor: colors.line,
  },
  danger: { backgroundColor: colors.tones.danger.tint },
  plain: { paddingHorizontal: space.sm, minHeight: size.touch },
  quiet: {},
  onHeader: { backgroundColor: colors.headerButton },
}));

const styles = StyleSheet.create({
  several: { gap: space.sm },
  inRow: { flexDirection: 'row' },
  button: {
    maxWidth: '100%',
    minHeight: size.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.control,
  },
  fill: { flex: 1, paddingHorizontal: space.xs },
  label: { flexShrink: 1 },
  round: {
    width: size.touch,
    height: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
});
