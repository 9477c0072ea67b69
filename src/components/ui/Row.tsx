// A list row: an icon square or avatar, a title and caption, then a pill or chevron.

import type { ReactNode } from 'react';
import { View } from 'react-native';
import { size, space, themedStyles, useIsLargeText, type Tone } from '@/theme';
import { Icon, IconSquare, type IconName } from './Icon';
import { Column, Inline } from './Layout';
import { Pill, type PillProps } from './Pill';
import { Text } from './Text';
import { ringInside, Touchable } from './Touchable';

export interface RowProps {
  title: string;
  caption?: string;
  icon?: IconName;
  tone?: Tone;
  leading?: ReactNode;
  /** A status in place of the chevron. It drops below the words when they need the room. */
  pill?: PillProps | false | null;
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
  pill,
  trailing,
  selected,
  onPress,
}: RowProps) {
  const styles = useStyles();
  const largeText = useIsLargeText();
  // Only a row that opens something has another place to show all of its words.
  const mayCut = onPress && !largeText;
  const content = (
    <>
      {icon ? <IconSquare name={icon} tone={tone} /> : leading}
      <Inline fill wrap style={styles.middle}>
        <Column gap="none" style={[styles.words, largeText && styles.whole]}>
          <Text variant="row" numberOfLines={mayCut ? 2 : undefined}>
            {title}
          </Text>
          {caption ? (
            <Text
              variant="caption"
              color={selected ? 'secondary' : 'muted'}
              numberOfLines={mayCut ? 3 : undefined}
            >
              {caption}
            </Text>
          ) : null}
        </Column>
        {pill && <Pill {...pill} />}
      </Inline>
      {trailing ?? (onPress && !pill && <Icon name="chevron-forward" size={18} color="muted" />)}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      onPress={onPress}
      aria-current={selected}
      style={[styles.row, ringInside, selected && styles.selected]}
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
  middle: { rowGap: space.xs },
  words: { flexBasis: 140, flexGrow: 1, flexShrink: 1 },
  whole: { flexBasis: '100%' },
  selected: { backgroundColor: colors.tones.brand.tint },
  pressed: { backgroundColor: colors.tones.neutral.tint },
}));
