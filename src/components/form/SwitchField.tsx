// A form's yes or no.

import type { FieldValues } from 'react-hook-form';
import { SwitchRow } from '@/components/ui';
import { useField, type FieldProps } from './useField';

export function SwitchField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
}: FieldProps<Values, boolean>) {
  const { value, onChange, error } = useField(control, name);
  return (
    <SwitchRow
      title={label}
      caption={error ?? hint}
      value={value}
      onChange={on => void onChange(on)}
    />
  );
}
