// The fields of a `useEntryForm`. They stand apart from the kit, all of which is in the web app's
// first download.

export { DateTimeField } from './DateTimeField';
export { FieldPair } from './FieldPair';
export { MarkdownField } from './MarkdownField';
export { AddTile, PhotosField } from './PhotosField';
export { SelectField } from './SelectField';
export { SwitchField } from './SwitchField';
export { TextField } from './TextField';
export { useField, type FieldProps } from './useField';
