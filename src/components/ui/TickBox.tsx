// A tick box at the start of a row.

import type { ReactNode } from 'react';
import { size, space, themedStyles } from '@/theme';
import { Icon } from './Icon';
import { Column, Inline } from './Layout';
import { Touchable } from './Touchable';

interface Props {
  /** What a tick means, for screen readers. */
  label: string;
  ticked: boolean;
  onChange: (ticked: boolean) => unknown;
  /** Matches a selected row's tint. */
  selected?: boolean;
  /** The row. */
  children: ReactNode;
}

export function TickBox({ label, ticked, onChange, selected, children }: Props) {
  const styles = useStyles();
  return (
    <Inline gap="none" style={selected && styles.selected}>
      <Touchable
        role="checkbox"
        aria-checked={ticked}
        aria-label={label}
        onPress={() => onChange(!ticked)}
        style={styles.box}
      >
        <Icon
          name={ticked ? 'checkbox' : 'square-outline'}
          size={26}
          color={ticked ? 'brand' : 'muted'}
        />
      </Touchable>
      <Column fill>{children}</Column>
    </Inline>
  );
}

const useStyles = themedStyles(colors => ({
  // Reaches over the row's own padding.
  box: {
    zIndex: 1,
    width: size.touch + space.sm,
    marginRight: -space.md,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
  selected: { backgroundColor: colors.tones.brand.tint },
}));
