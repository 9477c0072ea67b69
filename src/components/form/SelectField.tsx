// A form's choice from a list.

import type { FieldValues } from 'react-hook-form';
import { Select, type Choice } from '@/components/ui';
import { useField, type FieldProps } from './useField';

export function SelectField<Values extends FieldValues>({
  control,
  name,
  ...rest
}: FieldProps<Values, string> & { choices: readonly Choice[] }) {
  const { value, onChange, error } = useField(control, name);
  return (
    <Select {...rest} value={value} onChange={chosen => void onChange(chosen)} error={error} />
  );
}
