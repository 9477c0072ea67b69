// An event, tutorial or support session.

import { router, useLocalSearchParams } from 'expo-router';
import { waitlistedAt } from '@domain/rules/events';
import { EventSummary } from '@/components/schedule/EventSummary';
import { SignupButtons } from '@/components/schedule/SignupButtons';
import { Card, LinkedText, Loaded, Notice, Screen, Scroll, Text } from '@/components/ui';
import { useEvent } from '@/hooks/useEvents';

export default function EventScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const read = useEvent(id);
  const manage = () => router.navigate(`/manage/events/${id}`);

  return (
    <Screen
      title="Event"
      parent="/schedule"
      actions={[
        read.data?.can.edit && {
          label: 'Manage this event',
          icon: 'create-outline',
          onPress: manage,
        },
      ]}
      footer={read.data && <SignupButtons event={read.data} />}
    >
      <Scroll onRefresh={read.refetch}>
        <Loaded read={read}>
          {event => (
            <>
              <EventSummary event={event} />
              {event.myPosition ? (
                <Notice
                  tone="warning"
                  icon="hourglass-outline"
                  message={`${waitlistedAt(event.myPosition)}. If your turn comes before the start, we'll give you the seat and tell you.`}
                />
              ) : null}
              {event.description ? (
                <Card>
                  <Text variant="row" heading={3}>
                    About
                  </Text>
                  <LinkedText text={event.description} />
                </Card>
              ) : null}
            </>
          )}
        </Loaded>
      </Scroll>
    </Screen>
  );
}
