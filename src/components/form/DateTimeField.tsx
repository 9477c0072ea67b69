// A form's day (`YYYY-MM-DD`) or wall-clock time (`HH:mm`). `instantOf` joins the two.

import { useController, type FieldValues } from 'react-hook-form';
import { Field } from '@/components/ui';
import { DateTimeInput } from './DateTimeInput';
import type { FieldProps } from './field-props';

export function DateTimeField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  mode,
}: FieldProps<Values, string> & { mode: 'date' | 'time' }) {
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <Field label={label} hint={hint} error={error?.message}>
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
