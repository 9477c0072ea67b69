// A bare text input.

import type { Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { space, usePalette } from '@/theme';
import { useFieldStyles } from './Field';

interface TextBoxProps extends TextInputProps {
  label: string;
  invalid?: boolean;
  ref?: Ref<TextInput>;
}

export function TextBox({ label, invalid, style, ...rest }: TextBoxProps) {
  const field = useFieldStyles();
  return (
    <TextInput
      aria-label={label}
      aria-invalid={invalid}
      placeholderTextColor={usePalette().muted}
      {...rest}
      style={[
        field.box,
        field.words,
        rest.multiline && styles.multiline,
        invalid && field.invalid,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: 128, paddingVertical: space.md, textAlignVertical: 'top' },
});
