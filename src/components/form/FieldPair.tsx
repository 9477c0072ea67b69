// Two short fields side by side, unless text is large.

import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Inline } from '@/components/ui';
import { useIsLargeText } from '@/theme';

export function FieldPair({ children }: { children: [ReactNode, ReactNode] }) {
  if (useIsLargeText()) return <Column>{children}</Column>;
  return (
    <Inline gap="md" style={styles.pair}>
      <Column fill>{children[0]}</Column>
      <Column fill>{children[1]}</Column>
    </Inline>
  );
}

const styles = StyleSheet.create({ pair: { alignItems: 'flex-start' } });
