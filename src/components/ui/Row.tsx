// A list row: an icon square or avatar, a title and caption, then a pill or chevron.

import type { ReactNode } from 'react';
import { View } from 'react-native';
import { size, space, themedStyles, type Tone } from '@/theme';
import { Icon, IconSquare, type IconName } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface RowProps {
  title: string;
  caption?: string;
  icon?: IconName;
  tone?: Tone;
  leading?: ReactNode;
  /** Replaces the chevron. In a row that can be tapped, it must not be a control. */
  trailing?: ReactNode;
  /** The row whose detail shows beside the list. */
  selected?: boolean;
  onPress?: () => unknown;
}

export function Row({
  title,
  caption,
  icon,
  tone,
  leading,
  trailing,
  selected,
  onPress,
}: RowProps) {
  const styles = useStyles();
  const content = (
    <>
      {icon ? <IconSquare name={icon} tone={tone} /> : leading}
      <Column fill gap="none">
        <Text variant="row" numberOfLines={2}>
          {title}
        </Text>
        {caption ? (
          <Text variant="caption" color={selected ? 'secondary' : 'muted'} numberOfLines={3}>
            {caption}
          </Text>
        ) : null}
      </Column>
      {trailing ?? (onPress && <Icon name="chevron-forward" size={18} color="muted" />)}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      onPress={onPress}
      aria-current={selected}
      style={[styles.row, selected && styles.selected]}
      pressedStyle={styles.pressed}
    >
      {content}
    </Touchable>
  );
}

const useStyles = themedStyles(colors => ({
  row: {
    minHeight: size.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  selected: { backgroundColor: colors.tones.brand.tint },
  pressed: { backgroundColor: colors.tones.neutral.tint },
}));
