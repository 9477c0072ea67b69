// The frame of a form field: its label above, and its hint or error below.

import type { ReactNode } from 'react';
import { fonts, radius, size, space, themedStyles } from '@/theme';
import { Column } from './Layout';
import { Text } from './Text';

export function Field({
  label,
  hint,
  error,
  children,
}: {
  label?: string;
  hint?: string;
  error?: string;
  children: ReactNode;
}) {
  return (
    <Column gap="xs">
      {label ? <Text variant="label">{label}</Text> : null}
      {children}
      {error ? (
        <Text variant="caption" color="danger" role="alert">
          {error}
        </Text>
      ) : hint ? (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

export const useFieldStyles = themedStyles(colors => ({
  box: {
    minHeight: size.field,
    paddingHorizontal: space.lg,
    borderRadius: radius.control,
    borderWidth: 1.5,
    borderColor: colors.fieldLine,
    backgroundColor: colors.card,
  },
  words: { fontFamily: fonts.regular, fontSize: 16, color: colors.text },
  invalid: { borderColor: colors.danger },
}));
