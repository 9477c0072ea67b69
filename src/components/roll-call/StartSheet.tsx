// Starts a roll call, after confirming.

import { router } from 'expo-router';
import { TextField } from '@/components/form';
import { Button, Sheet } from '@/components/ui';
import { useEntryForm } from '@/hooks/useEntryForm';
import { useStartRollCall } from '@/hooks/useRollCalls';
import { ask } from '@/store/feedback.store';

export function StartSheet({ onClose }: { onClose: () => void }) {
  const start = useStartRollCall();
  const { control, isDirty, submitWith } = useEntryForm({ message: '' });

  const submit = submitWith(async ({ message }) => {
    const accepted = await ask({
      title: 'Alert everyone who lives in?',
      message: 'Every resident, and all staff with a room, get a safety push now.',
      accept: 'Start',
      destructive: true,
    });
    if (!accepted) return false;
    const { id } = await start(message);
    onClose();
    router.navigate(`/manage/roll-calls/${id}`);
  });

  return (
    <Sheet title="New roll call" onClose={onClose} unsaved={isDirty}>
      <TextField
        control={control}
        name="message"
        label="Message"
        hint="Say what is happening and where to go."
        multiline
      />
      <Button label="Start roll call" onPress={submit} />
    </Sheet>
  );
}
