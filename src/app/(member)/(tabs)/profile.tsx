// The member's own account and choices.

import { router } from 'expo-router';
import { isStaff } from '@domain/rules/roles';
import { TabScreen } from '@/components/navigation/TabScreen';
import { PhotoControl } from '@/components/profile/PhotoControl';
import { Portrait } from '@/components/profile/Portrait';
import { PrivacySettings } from '@/components/profile/PrivacySettings';
import { PushDeniedNotice, PushSettings } from '@/components/profile/PushSettings';
import { Button, Group, Row, Scroll, Text } from '@/components/ui';
import { useMe } from '@/hooks/useMe';
import { useSignOut } from '@/hooks/useSignOut';
import { dotted } from '@/lib/words';

export default function ProfileScreen() {
  const me = useMe();
  const signOut = useSignOut();
  return (
    <TabScreen title="Profile" overline={me.college.name}>
      <Scroll>
        <PushDeniedNotice />
        <Portrait member={me}>
          <Text color="secondary" centered>
            {`${me.email}\n${dotted(me.department, me.room)}`.trim()}
          </Text>
          <PhotoControl />
        </Portrait>
        {isStaff(me.role) && (
          <Group>
            <Row
              icon="briefcase-outline"
              title="Manage"
              caption="The staff console"
              onPress={() => router.navigate('/manage')}
            />
          </Group>
        )}
        <PrivacySettings />
        <PushSettings />
        <Button variant="danger" icon="log-out-outline" label="Sign out" onPress={signOut} />
      </Scroll>
    </TabScreen>
  );
}
