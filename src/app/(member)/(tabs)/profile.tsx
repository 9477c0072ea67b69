// The member's own account and choices.

import { router } from 'expo-router';
import { isStaff, roleNames } from '@domain/rules/roles';
import { TabScreen } from '@/components/navigation/TabScreen';
import { PushDeniedNotice, PushSettings } from '@/components/profile/PushSettings';
import { Button, Byline, Card, Group, Row, Scroll } from '@/components/ui';
import { useMe } from '@/hooks/useMe';
import { useSignOut } from '@/hooks/useSignOut';

export default function ProfileScreen() {
  const me = useMe();
  const signOut = useSignOut();
  return (
    <TabScreen title="Profile" overline={me.college.name}>
      <Scroll>
        <PushDeniedNotice />
        <Card>
          <Byline person={me} caption={`${roleNames[me.role]} · ${me.email}`} />
        </Card>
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
        <PushSettings />
        <Button variant="danger" icon="log-out-outline" label="Sign out" onPress={signOut} />
      </Scroll>
    </TabScreen>
  );
}
