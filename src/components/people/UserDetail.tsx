// One member's account, and what an admin can do with it.

import { router } from 'expo-router';
import { useState } from 'react';
import type { User } from '@domain/contract/people';
import { describeMember } from '@/components/directory/MemberRow';
import { Portrait } from '@/components/profile/Portrait';
import { Group, Loaded, Pill, Row, Scroll, SwitchRow, Text } from '@/components/ui';
import { usePeopleActions, useUser } from '@/hooks/usePeople';
import { ask } from '@/store/feedback.store';
import { askAboutStanding, standingPillOf } from './standing';
import { UserSheet } from './UserSheet';

function Standing({ user }: { user: User }) {
  const pill = standingPillOf(user);
  if (pill) return <Pill {...pill} />;
  return !user.hasSignedIn && <Pill label="Hasn't signed in yet" tone="info" />;
}

function AccessActions({ user: { id, name, email, active } }: { user: User }) {
  const { change, retire } = usePeopleActions();

  async function confirmStanding() {
    if (await askAboutStanding(name, !active)) await change(id, { active: !active });
  }

  async function confirmRetire() {
    const accepted = await ask({
      title: `Retire the account of ${name}?`,
      message: `Nobody can ever open it again. ${email} can then be enrolled as a new, empty account.`,
      accept: 'Retire',
      destructive: true,
    });
    if (accepted) await retire(id);
  }

  return (
    <Group>
      {active ? (
        <Row
          icon="pause-outline"
          tone="warning"
          title="Deactivate"
          caption="Stops them signing in, until you restore them"
          onPress={confirmStanding}
        />
      ) : (
        <Row
          icon="play-outline"
          tone="success"
          title="Restore"
          caption="Lets them sign in again"
          onPress={confirmStanding}
        />
      )}
      <Row
        icon="archive-outline"
        tone="danger"
        title="Retire account"
        caption="Closes it for good, so that its address can be reused"
        onPress={confirmRetire}
      />
    </Group>
  );
}

export function UserDetail({ id }: { id: string }) {
  const read = useUser(id);
  const { change } = usePeopleActions();
  const [editing, setEditing] = useState(false);
  return (
    <Scroll onRefresh={read.refetch}>
      <Loaded read={read}>
        {user => (
          <>
            <Portrait member={user}>
              <Text color="secondary" centered selectable>
                {user.email}
              </Text>
              <Standing user={user} />
            </Portrait>
            <Group>
              {user.can.edit && (
                <Row
                  icon="create-outline"
                  title="Edit details and role"
                  caption={describeMember(user)}
                  onPress={() => setEditing(true)}
                />
              )}
              {user.can.edit && (
                <SwitchRow
                  icon="people-outline"
                  tone="info"
                  title="Shown in the directory"
                  caption="They can also set this themselves"
                  value={user.directoryVisible}
                  onChange={directoryVisible => change(id, { directoryVisible })}
                />
              )}
              <Row
                icon="time-outline"
                tone="neutral"
                title="History"
                caption="Changes by them, or to this account"
                onPress={() => router.navigate(`/manage/audit?member=${id}`)}
              />
            </Group>
            {user.can.edit && <AccessActions user={user} />}
            {editing && <UserSheet user={user} onClose={() => setEditing(false)} />}
          </>
        )}
      </Loaded>
    </Scroll>
  );
}
