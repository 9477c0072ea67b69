// A form's yes or no.

import { useController, type FieldValues } from 'react-hook-form';
import { SwitchRow } from '@/components/ui';
import type { FieldProps } from './field-props';

export function SwitchField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
}: FieldProps<Values, boolean>) {
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <SwitchRow
      title={label}
      caption={error?.message ?? hint}
      value={value}
      onChange={on => void onChange(on)}
    />
  );
}
