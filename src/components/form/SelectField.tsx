// A form's choice from a list.

import { useController, type FieldValues } from 'react-hook-form';
import { Select, type Choice } from '@/components/ui';
import type { FieldProps } from './field-props';

export function SelectField<Values extends FieldValues>({
  control,
  name,
  ...rest
}: FieldProps<Values, string> & { choices: readonly Choice[] }) {
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <Select
      {...rest}
      value={value}
      onChange={chosen => void onChange(chosen)}
      error={error?.message}
    />
  );
}
