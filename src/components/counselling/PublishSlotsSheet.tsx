// Publishes one slot or a run of them.

import { useWatch } from 'react-hook-form';
import { shiftDay } from '@domain/rules/college-time';
import { counted } from '@domain/rules/text';
import { DateTimeField, FieldPair, TextField } from '@/components/form';
import { Button, Sheet } from '@/components/ui';
import { useCounsellingActions } from '@/hooks/useCounselling';
import { useEntryForm } from '@/hooks/useEntryForm';
import { today } from '@/lib/dates';
import { instantFrom, numberFrom } from '@/lib/form-values';
import { toast } from '@/store/feedback.store';

interface Props {
  usualLocation?: string;
  onPublished: () => void;
  onClose: () => void;
}

export function PublishSlotsSheet({ usualLocation = '', onPublished, onClose }: Props) {
  const { publish } = useCounsellingActions();
  const { control, submitWith, isDirty } = useEntryForm({
    day: shiftDay(today(), 1),
    startsAt: '10:00',
    durationMin: '50',
    count: '1',
    breakMin: '10',
    location: usualLocation,
  });
  const isRun = Number(useWatch({ control, name: 'count' })) > 1;

  const submit = submitWith(async values => {
    const count = numberFrom(values, 'count');
    await publish({
      startsAt: instantFrom(values, 'day', 'startsAt'),
      durationMin: numberFrom(values, 'durationMin'),
      count,
      breakMin: isRun ? numberFrom(values, 'breakMin') : 0,
      location: values.location,
    });
    toast(`${counted(count, 'slot')} published`);
    onPublished();
    onClose();
  });

  return (
    <Sheet title="New slots" onClose={onClose} unsaved={isDirty}>
      <FieldPair>
        <DateTimeField control={control} mode="date" name="day" label="Date" />
        <DateTimeField control={control} mode="time" name="startsAt" label="Starts" />
      </FieldPair>
      <FieldPair>
        <TextField control={control} name="durationMin" label="Minutes each" inputMode="numeric" />
        <TextField control={control} name="count" label="Slots in a row" inputMode="numeric" />
      </FieldPair>
      {isRun && (
        <TextField
          control={control}
          name="breakMin"
          label="Minutes between them"
          inputMode="numeric"
        />
      )}
      <TextField
        control={control}
        name="location"
        label="Where to meet"
        hint="Anyone who browses the open slots sees this"
      />
      <Button label="Publish" onPress={submit} />
    </Sheet>
  );
}
