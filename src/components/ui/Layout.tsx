// Columns and rows with gaps from the scale.

import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '@/theme';
import { Text } from './Text';

interface Props extends ViewProps {
  gap?: keyof typeof space | 'none';
  /** Takes the room that its neighbours leave. */
  fill?: boolean;
}

export function Column({ gap = 'md', fill, style, ...rest }: Props) {
  return (
    <View {...rest} style={[gap !== 'none' && { gap: space[gap] }, fill && styles.fill, style]} />
  );
}

export function Inline({
  gap = 'sm',
  wrap,
  spread,
  style,
  ...rest
}: Props & { wrap?: boolean; spread?: boolean }) {
  return (
    <Column
      gap={gap}
      {...rest}
      style={[styles.inline, wrap && styles.wrap, spread && styles.spread, style]}
    />
  );
}

export function Section({
  title,
  action,
  children,
}: {
  title: string;
  action?: ReactNode;
  children?: ReactNode;
}) {
  return (
    <Column gap="sm" style={styles.section}>
      <Inline spread wrap>
        <Text variant="section" heading={2}>
          {title}
        </Text>
        {action}
      </Inline>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  inline: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  section: { marginTop: space.sm },
});
