// Books a slot, with an optional note.

import { useState } from 'react';
import type { Slot } from '@domain/contract/counselling';
import { isShortNotice, noticeRule } from '@domain/rules/counselling';
import { TextField } from '@/components/form';
import { Button, Byline, Notice, Sheet, Text } from '@/components/ui';
import { useCounsellingActions } from '@/hooks/useCounselling';
import { useEntryForm } from '@/hooks/useEntryForm';
import { dayAndTime } from '@/lib/dates';
import { Refused } from '@/lib/failure';
import { toast } from '@/store/feedback.store';
import { lengthAndPlace } from './meeting';

/** Stays mounted without a slot, so that the note is still there for a second choice of time. */
export function BookingSheet({ slot, onClose }: { slot?: Slot; onClose: () => void }) {
  const { book } = useCounsellingActions();
  const { control, submitWith, reset } = useEntryForm({ note: '' });
  const [refusal, setRefusal] = useState<string>();
  if (!slot) return null;

  function close() {
    setRefusal(undefined);
    onClose();
  }

  const submit = submitWith(async ({ note }) => {
    try {
      await book({ slotId: slot.id, note });
    } catch (error) {
      if (!(error instanceof Refused && error.status === 409)) throw error;
      setRefusal(error.message);
      return false;
    }
    reset({ note: '' });
    toast('Appointment booked');
    close();
  });

  return (
    <Sheet title={dayAndTime(slot.startsAt)} onClose={close}>
      <Byline person={slot.counsellor} caption={lengthAndPlace(slot)} />
      <TextField
        control={control}
        name="note"
        label="Note (optional)"
        hint={`Only you and ${slot.counsellor.name} can read it`}
        multiline
      />
      {isShortNotice(slot.startsAt, new Date()) ? (
        <Notice
          tone="warning"
          icon="time-outline"
          message={`${noticeRule} This starts sooner, so you won't be able to cancel it.`}
        />
      ) : (
        <Text color="secondary">{noticeRule}</Text>
      )}
      {refusal ? <Notice tone="danger" message={refusal} /> : null}
      {refusal ? (
        <Button label="Back to open slots" onPress={close} />
      ) : (
        <Button label="Book appointment" onPress={submit} />
      )}
    </Sheet>
  );
}
