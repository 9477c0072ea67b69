// Two short fields side by side.

import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Inline } from './Layout';

export function FieldPair({ children: [first, second] }: { children: [ReactNode, ReactNode] }) {
  return (
    <Inline gap="md" style={styles.pair}>
      <Column fill>{first}</Column>
      <Column fill>{second}</Column>
    </Inline>
  );
}

const styles = StyleSheet.create({ pair: { alignItems: 'flex-start' } });
