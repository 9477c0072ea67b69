// Text inputs: a bare one, and one bound to a form.

import type { Ref } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { space, usePalette } from '@/theme';
import { Field, useFieldStyles, type FieldProps } from './Field';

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

/** Sets no `maxLength`, which would silently cut pasted text: the server says when it is too long. */
export function TextField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  ...rest
}: FieldProps<Values, string> & Omit<TextInputProps, 'maxLength'>) {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <Field label={label} hint={hint} error={error?.message}>
      <TextBox
        ref={ref}
        label={label}
        value={value}
        onChangeText={onChange}
        invalid={Boolean(error)}
        {...rest}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: 128, paddingVertical: space.md, textAlignVertical: 'top' },
});
