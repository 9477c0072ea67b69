// Small labels: a status in its tone, and a count.

import { View } from 'react-native';
import { radius, space, themedStyles, usePalette, type Tone } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface PillProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Pill({ label, tone = 'neutral', icon }: PillProps) {
  const styles = useStyles();
  return (
    <View style={[styles.pill, { backgroundColor: usePalette().tones[tone].tint }]}>
      {icon && <Icon name={icon} size={13} tone={tone} />}
      <Text variant="tag" tone={tone} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

/** Shows nothing for zero. The control that it sits on says the count to screen readers. */
export function CountBadge({ count }: { count?: number }) {
  const styles = useStyles();
  if (!count) return null;
  return (
    <View style={styles.badge} aria-hidden>
      <Text variant="tag" color="onAccent" maxFontSizeMultiplier={1.3}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: space.xs,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radius.round,
  },
  label: { flexShrink: 1 },
  badge: {
    minWidth: 20,
    minHeight: 20,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 5,
    borderRadius: radius.round,
    backgroundColor: colors.accent,
  },
}));
