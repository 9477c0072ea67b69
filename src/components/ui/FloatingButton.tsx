// A tab's main action, floating over its list.

import { radius, shadows, space, themedStyles } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export function FloatingButton({
  label,
  icon,
  onPress,
}: {
  label: string;
  icon: IconName;
  onPress: () => unknown;
}) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={styles.button}
      pressedStyle={styles.pressed}
    >
      <Icon name={icon} size={24} color="onBrand" />
    </Touchable>
  );
}

const useStyles = themedStyles(colors => ({
  button: {
    position: 'absolute',
    right: space.lg,
    bottom: space.lg,
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.brand,
    ...shadows.raised,
  },
  pressed: { backgroundColor: colors.brandPressed },
}));
