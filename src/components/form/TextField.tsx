// A form's text.

import type { FieldValues } from 'react-hook-form';
import type { TextInputProps } from 'react-native';
import { Field, TextBox } from '@/components/ui';
import { useField, type FieldProps } from './useField';

/** Sets no `maxLength`, which would silently cut pasted text: the server says when it is too long. */
export function TextField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  ...rest
}: FieldProps<Values, string> & Omit<TextInputProps, 'maxLength'>) {
  const { ref, value, onChange, error } = useField(control, name);
  return (
    <Field label={label} hint={hint} error={error}>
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
