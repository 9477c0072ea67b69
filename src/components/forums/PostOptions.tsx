// What can be done with a post, and the sheets for editing and reporting it.

import { useState } from 'react';
import type { Post } from '@domain/contract/forums';
import { TextField } from '@/components/form';
import { ActionSheet, Button, Sheet, Text } from '@/components/ui';
import { useEntryForm } from '@/hooks/useEntryForm';
import { usePostActions } from '@/hooks/useThread';
import { askToDelete } from '@/lib/questions';
import { toast } from '@/store/feedback.store';

interface SheetProps {
  post: Post;
  onClose: () => void;
}

function EditSheet({ post, onClose }: SheetProps) {
  const { change } = usePostActions();
  const form = useEntryForm({ body: post.body });
  const save = form.submitWith(async values => {
    await change(post.id, values);
    onClose();
  });
  return (
    <Sheet title="Edit post" onClose={onClose} unsaved={form.isDirty}>
      <TextField control={form.control} name="body" label="Your post" multiline />
      <Button label="Save" onPress={save} />
    </Sheet>
  );
}

function ReportSheet({ post, onClose }: SheetProps) {
  const { report } = usePostActions();
  const form = useEntryForm({ reason: '' });
  const send = form.submitWith(async ({ reason }) => {
    await report(post.id, reason);
    onClose();
    toast('Reported. Staff will take a look.');
  });
  return (
    <Sheet title="Report post" onClose={onClose} unsaved={form.isDirty}>
      <Text color="secondary">
        Staff will see the post and your name. Its author is not told who reported it.
      </Text>
      <TextField control={form.control} name="reason" label="What's wrong? (optional)" multiline />
      <Button label="Send report" onPress={send} />
    </Sheet>
  );
}

interface Props {
  /** The post whose options are open, if any. */
  post: Post | undefined;
  onClose: () => void;
  onDeleted: (post: Post) => void;
}

export function PostOptions({ post, onClose, onDeleted }: Props) {
  const { change, remove } = usePostActions();
  const [next, setNext] = useState<{ Sheet: typeof EditSheet; post: Post }>();
  if (next) return <next.Sheet post={next.post} onClose={() => setNext(undefined)} />;
  if (!post) return null;
  const { id, can, hidden } = post;

  const confirmDelete = async () => {
    if (!(await askToDelete('this post'))) return;
    await remove(id);
    toast('Post deleted');
    onDeleted(post);
  };

  return (
    <ActionSheet
      title="Post options"
      onClose={onClose}
      actions={[
        can.edit && {
          label: 'Edit',
          icon: 'create-outline',
          run: () => setNext({ Sheet: EditSheet, post }),
        },
        can.report && {
          label: 'Report',
          icon: 'flag-outline',
          tone: 'warning',
          run: () => setNext({ Sheet: ReportSheet, post }),
        },
        can.hide && {
          label: hidden ? 'Show to residents' : 'Hide from residents',
          icon: hidden ? 'eye-outline' : 'eye-off-outline',
          tone: 'neutral',
          run: () => change(id, { hidden: !hidden }),
        },
        can.delete && {
          label: 'Delete',
          icon: 'trash-outline',
          tone: 'danger',
          run: confirmDelete,
        },
      ]}
    />
  );
}
