// A form's day (`YYYY-MM-DD`) or wall-clock time (`HH:mm`). `instantOf` joins the two.

import type { FieldValues } from 'react-hook-form';
import { Field } from '@/components/ui';
import { DateTimeInput } from './DateTimeInput';
import { useField, type FieldProps } from './useField';

export function DateTimeField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  mode,
}: FieldProps<Values, string> & { mode: 'date' | 'time' }) {
  const { value, onChange, error } = useField(control, name);
  return (
    <Field label={label} hint={hint} error={error}>
      <DateTimeInput
        mode={mode}
        label={label}
        value={value}
        invalid={Boolean(error)}
        onChange={onChange}
      />
    </Field>
  );
}
