// Starts a thread.

import { router, useLocalSearchParams } from 'expo-router';
import type { Forum } from '@domain/contract/forums';
import { SelectField, TextField } from '@/components/form';
import { Button, Screen, ScreenFor, Scroll } from '@/components/ui';
import { useEntryForm } from '@/hooks/useEntryForm';
import { useForums, useStartThread } from '@/hooks/useForums';

function ThreadForm({ forums }: { forums: Forum[] }) {
  const { forum } = useLocalSearchParams<{ forum?: string }>();
  const startThread = useStartThread();
  const { control, submitWith } = useEntryForm({
    forumId: forum ?? forums[0]?.id ?? '',
    title: '',
    body: '',
  });
  const post = submitWith(async ({ forumId, ...thread }) => {
    const { id } = await startThread(forumId, thread);
    router.replace(`/threads/${id}`);
  });

  return (
    <Screen title="New thread" footer={<Button label="Post thread" onPress={post} />}>
      <Scroll>
        <SelectField
          control={control}
          name="forumId"
          label="Forum"
          choices={forums.map(({ id, name }) => ({ value: id, label: name }))}
        />
        <TextField control={control} name="title" label="Title" />
        <TextField
          control={control}
          name="body"
          label="Message"
          hint="Everyone at the college can read this."
          multiline
        />
      </Scroll>
    </Screen>
  );
}

export default function NewThreadScreen() {
  return (
    <ScreenFor title="New thread" read={useForums()}>
      {forums => <ThreadForm forums={forums} />}
    </ScreenFor>
  );
}
