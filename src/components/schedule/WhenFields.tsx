// An event's days and times, and its weekly repeats.

import { useWatch, type Control } from 'react-hook-form';
import { counted } from '@domain/rules/text';
import { DateTimeField, FieldPair, SwitchField, useField } from '@/components/form';
import { Field, Group, SwitchRow } from '@/components/ui';
import { longDay } from '@/lib/dates';
import { weeklyDays, type EventValues } from './event-form';

interface Props {
  control: Control<EventValues>;
}

function Weeks({ control }: Props) {
  const days = weeklyDays(...useWatch({ control, name: ['firstDay', 'repeat'] }));
  const { value: skipped, onChange } = useField(control, 'skip');
  const kept = days.filter(day => !skipped.includes(day));
  if (!days.length) return null;
  return (
    <Field label={`${counted(kept.length, 'session')}. Turn off any week to skip it.`}>
      <Group>
        {days.map(day => (
          <SwitchRow
            key={day}
            title={longDay(day)}
            value={kept.includes(day)}
            onChange={runs =>
              void onChange(runs ? skipped.filter(other => other !== day) : [...skipped, day])
            }
          />
        ))}
      </Group>
    </Field>
  );
}

export function WhenFields({ control, canRepeat }: Props & { canRepeat: boolean }) {
  const [allDay, severalDays, weekly] = useWatch({
    control,
    name: ['allDay', 'severalDays', 'weekly'],
  });
  return (
    <>
      <DateTimeField control={control} mode="date" name="firstDay" label="Date" />
      {!allDay && (
        <FieldPair>
          <DateTimeField control={control} mode="time" name="startsAt" label="Starts" />
          <DateTimeField control={control} mode="time" name="endsAt" label="Ends" />
        </FieldPair>
      )}
      <Group>
        <SwitchField control={control} name="allDay" label="All day" />
        <SwitchField control={control} name="severalDays" label="Ends on a later day" />
        {canRepeat && <SwitchField control={control} name="weekly" label="Repeat weekly" />}
      </Group>
      {severalDays && (
        <DateTimeField control={control} mode="date" name="lastDay" label="Last day" />
      )}
      {weekly && <DateTimeField control={control} mode="date" name="repeat" label="Repeat until" />}
      {weekly && <Weeks control={control} />}
    </>
  );
}
