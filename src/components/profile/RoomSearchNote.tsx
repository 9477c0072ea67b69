// Tells a member that their room number finds them, until they dismiss it.

import { router } from 'expo-router';
import { Button, Inline, Notice } from '@/components/ui';
import { useChangeMe, useMe } from '@/hooks/useMe';

export function RoomSearchNote() {
  const { room, directoryVisible, roomNoteDismissed } = useMe();
  const changeMe = useChangeMe();
  if (!room || !directoryVisible || roomNoteDismissed) return null;
  return (
    <Notice
      tone="brand"
      icon="eye-outline"
      message={`Residents who search the directory for your room, ${room}, will find you.`}
    >
      <Inline spread wrap>
        <Button
          variant="plain"
          label="Change my visibility"
          onPress={() => router.navigate('/profile')}
        />
        <Button
          variant="plain"
          label="Dismiss"
          onPress={() => changeMe({ roomNoteDismissed: true })}
        />
      </Inline>
    </Notice>
  );
}
