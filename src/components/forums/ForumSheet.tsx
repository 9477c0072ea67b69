// Adds a forum, or changes one's name and description.

import type { Forum } from '@domain/contract/forums';
import { TextField } from '@/components/form';
import { Button, Sheet } from '@/components/ui';
import { useEntryForm } from '@/hooks/useEntryForm';
import { useForumActions } from '@/hooks/useForums';

export function ForumSheet({ forum, onClose }: { forum?: Forum; onClose: () => void }) {
  const { create, change } = useForumActions();
  const form = useEntryForm({ name: forum?.name ?? '', description: forum?.description ?? '' });
  const save = form.submitWith(async values => {
    await (forum ? change(forum.id, values) : create(values));
    onClose();
  });
  return (
    <Sheet title={forum ? 'Edit forum' : 'New forum'} onClose={onClose} unsaved={form.isDirty}>
      <TextField control={form.control} name="name" label="Name" />
      <TextField control={form.control} name="description" label="Description" />
      <Button label="Save forum" onPress={save} />
    </Sheet>
  );
}
