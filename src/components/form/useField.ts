import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';

/** The props of a field that edits one value of a form from `useEntryForm`. */
export interface FieldProps<Values extends FieldValues, Value> {
  control: Control<Values>;
  name: FieldPathByValue<Values, Value>;
  label: string;
  hint?: string;
}
