// Adds a duty shift, with weekly repeats, or changes or removes one.

import { useWatch } from 'react-hook-form';
import type { Shift } from '@domain/contract/duty';
import { shiftDay } from '@domain/rules/college-time';
import { DateTimeField, FieldPair, SelectField, SwitchField, TextField } from '@/components/form';
import { Button, Group, Sheet } from '@/components/ui';
import { useShiftActions } from '@/hooks/useDuty';
import { useEntryForm } from '@/hooks/useEntryForm';
import { useMe } from '@/hooks/useMe';
import { useAllStaff } from '@/hooks/useQueues';
import { clockOf, dayOf, today } from '@/lib/dates';
import { instantFrom } from '@/lib/form-values';
import { askToRemove } from '@/lib/questions';

const valuesOf = ({ person, phone, startsAt, endsAt }: Shift) => ({
  userId: person.id,
  phone,
  startDay: dayOf(startsAt),
  startsAt: clockOf(startsAt),
  endDay: dayOf(endsAt),
  endsAt: clockOf(endsAt),
});

interface Props {
  shift?: Shift;
  /** Most colleges pass one duty phone around. */
  usualPhone: string;
  onClose: () => void;
}

export function ShiftSheet({ shift, usualPhone, onClose }: Props) {
  const me = useMe();
  const staff = useAllStaff().data ?? [shift?.person ?? me];
  const { create, change, remove } = useShiftActions();
  const tonight = {
    userId: me.id,
    phone: usualPhone,
    startDay: today(),
    startsAt: '18:00',
    endDay: shiftDay(today(), 1),
    endsAt: '07:00',
  };
  const { control, isDirty, submitWith } = useEntryForm({
    ...(shift ? valuesOf(shift) : tonight),
    weekly: false,
    repeatUntil: '',
  });
  const weekly = useWatch({ control, name: 'weekly' });

  const submit = submitWith(async ({ userId, phone, ...when }) => {
    const input = {
      userId,
      phone,
      startsAt: instantFrom(when, 'startDay', 'startsAt'),
      endsAt: instantFrom(when, 'endDay', 'endsAt'),
      repeatUntil: weekly ? when.repeatUntil : undefined,
    };
    await (shift ? change(shift.id, input) : create(input));
    onClose();
  });

  async function confirmRemove({ id, person }: Shift, scope: 'one' | 'following') {
    const what = scope === 'one' ? 'this shift' : 'this and later weeks';
    if (!(await askToRemove(what, `Members will no longer be sent to ${person.name} then.`)))
      return;
    await remove(id, scope);
    onClose();
  }

  return (
    <Sheet title={shift ? 'Edit shift' : 'New shift'} onClose={onClose} unsaved={isDirty}>
      <SelectField
        control={control}
        name="userId"
        label="Who"
        choices={staff.map(({ id, name }) => ({ value: id, label: name }))}
      />
      <TextField
        control={control}
        name="phone"
        label="Phone"
        inputMode="tel"
        hint="Every member can see this number."
      />
      <FieldPair>
        <DateTimeField control={control} name="startDay" label="From" mode="date" />
        <DateTimeField control={control} name="startsAt" label="Start time" mode="time" />
      </FieldPair>
      <FieldPair>
        <DateTimeField control={control} name="endDay" label="To" mode="date" />
        <DateTimeField control={control} name="endsAt" label="End time" mode="time" />
      </FieldPair>
      {!shift && (
        <Group>
          <SwitchField control={control} name="weekly" label="Repeat weekly" />
        </Group>
      )}
      {weekly && <DateTimeField control={control} name="repeatUntil" label="Until" mode="date" />}
      <Button label="Save shift" onPress={submit} />
      {shift && (
        <Button variant="danger" label="Remove shift" onPress={() => confirmRemove(shift, 'one')} />
      )}
      {shift?.repeats && (
        <Button
          variant="danger"
          label="Remove this and later weeks"
          onPress={() => confirmRemove(shift, 'following')}
        />
      )}
    </Sheet>
  );
}
