// Binds a field to one value of a form.

import {
  useController,
  type Control,
  type FieldPath,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';

/** The props of a field that edits one value of a form from `useEntryForm`. */
export interface FieldProps<Values extends FieldValues, Value> {
  control: Control<Values>;
  name: FieldPathByValue<Values, Value>;
  label: string;
  hint?: string;
}

export function useField<Values extends FieldValues, Name extends FieldPath<Values>>(
  control: Control<Values>,
  name: Name
) {
  const { field, fieldState } = useController({ control, name });
  return { ...field, error: fieldState.error?.message };
}
