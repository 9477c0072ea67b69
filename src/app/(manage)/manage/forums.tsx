// Adds, renames and orders the forums.

import { useState } from 'react';
import type { Forum } from '@domain/contract/forums';
import { ForumSheet } from '@/components/forums/ForumSheet';
import { Button, IconButton, Inline, PagedList, Row, Screen } from '@/components/ui';
import { useForumActions, useForums } from '@/hooks/useForums';

export default function ManageForumsScreen() {
  const forums = useForums();
  const { change } = useForumActions();
  const [editing, setEditing] = useState<{ forum?: Forum }>();

  function forumRow(forum: Forum) {
    const { id, name, description, order } = forum;
    const isLast = id === forums.data?.at(-1)?.id;
    return (
      <Row
        title={name}
        caption={description}
        trailing={
          <Inline gap="none">
            <IconButton
              variant="quiet"
              icon="arrow-up"
              label={`Move ${name} up`}
              disabled={order === 0}
              onPress={() => change(id, { order: order - 1 })}
            />
            <IconButton
              variant="quiet"
              icon="arrow-down"
              label={`Move ${name} down`}
              disabled={isLast}
              onPress={() => change(id, { order: order + 1 })}
            />
            <IconButton
              variant="plain"
              icon="create-outline"
              label={`Edit ${name}`}
              onPress={() => setEditing({ forum })}
            />
          </Inline>
        }
      />
    );
  }

  return (
    <Screen
      title="Forums"
      footer={<Button label="New forum" icon="add" onPress={() => setEditing({})} />}
    >
      <PagedList
        grouped
        read={forums}
        renderItem={forumRow}
        empty={{
          icon: 'chatbubbles-outline',
          title: 'No forums',
          message: 'Add one so that members can start threads.',
        }}
      />
      {editing && <ForumSheet {...editing} onClose={() => setEditing(undefined)} />}
    </Screen>
  );
}
