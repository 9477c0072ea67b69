// Turns what was typed into what the API takes, or throws the reason for that field.

import { skippedByDaylightSaving } from '@domain/rules/college-time';
import { instantOf } from './dates';
import { fieldProblem } from './failure';

export function dayFrom<Field extends string>(
  values: Record<NoInfer<Field>, string>,
  field: Field
) {
  if (!/^2\d{3}-/.test(values[field])) throw fieldProblem(field, 'Choose a date');
  return values[field];
}

export function instantFrom<Field extends string>(
  values: Record<NoInfer<Field>, string>,
  dayField: Field,
  clockField: Field
) {
  const day = dayFrom(values, dayField);
  if (!values[clockField]) throw fieldProblem(clockField, 'Choose a time');
  const instant = instantOf(day, values[clockField]);
  if (!instant) throw fieldProblem(clockField, skippedByDaylightSaving);
  return instant.toISOString();
}

/** JSON would turn a slip into null, which can mean "no limit". */
export function numberFrom<Field extends string>(
  values: Record<NoInfer<Field>, string>,
  field: Field
) {
  const typed = values[field].trim().replace('−', '-');
  if (!/^-?\d+(\.\d+)?$/.test(typed)) throw fieldProblem(field, 'Enter a number');
  return Number(typed);
}
