// A member's profile card.

import { useLocalSearchParams } from 'expo-router';
import { Portrait } from '@/components/profile/Portrait';
import { Group, Loaded, Row, Screen, Scroll } from '@/components/ui';
import { useProfileCard } from '@/hooks/useDirectory';
import { openLink } from '@/lib/links';

export default function ProfileCardScreen() {
  const read = useProfileCard(useLocalSearchParams<{ id: string }>().id);
  return (
    <Screen title="Profile card" parent="/directory">
      <Scroll onRefresh={read.refetch}>
        <Loaded read={read}>
          {card => (
            <>
              <Portrait member={card} />
              <Group>
                {card.department ? (
                  <Row
                    icon="school-outline"
                    tone="info"
                    title={card.department}
                    caption="Department"
                  />
                ) : null}
                {card.room ? (
                  <Row
                    icon="bed-outline"
                    tone="warning"
                    title={card.room}
                    caption="Room, shown only to staff"
                  />
                ) : null}
                {card.email ? (
                  <Row
                    icon="mail-outline"
                    title={card.email}
                    caption="Send an e-mail"
                    onPress={() => openLink(`mailto:${card.email}`)}
                  />
                ) : (
                  <Row icon="mail-outline" tone="neutral" title="Not shared" caption="E-mail" />
                )}
              </Group>
            </>
          )}
        </Loaded>
      </Scroll>
    </Screen>
  );
}
