// A tinted note within a screen.

import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radius, space, usePalette, type Tone } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Column, Inline } from './Layout';
import { Text } from './Text';

interface Props {
  message: string;
  tone?: Tone;
  icon?: IconName;
  /** Buttons, below the message. */
  children?: ReactNode;
}

export function Notice({
  message,
  tone = 'info',
  icon = tone === 'danger' ? 'alert-circle-outline' : 'information-circle-outline',
  children,
}: Props) {
  const backgroundColor = usePalette().tones[tone].tint;
  return (
    <Column gap="sm" style={[styles.notice, { backgroundColor }]}>
      <Inline style={styles.words}>
        <Icon name={icon} tone={tone} />
        <Text tone={tone} role={tone === 'danger' ? 'alert' : undefined} style={styles.message}>
          {message}
        </Text>
      </Inline>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  notice: { padding: space.md, borderRadius: radius.control },
  words: { alignItems: 'flex-start' },
  message: { flex: 1 },
});
