// The schedule.

import { router } from 'expo-router';
import { useState } from 'react';
import { TabScreen } from '@/components/navigation/TabScreen';
import { CalendarSheet } from '@/components/schedule/CalendarSheet';
import { ScheduleList } from '@/components/schedule/ScheduleList';
import { IconButton } from '@/components/ui';
import { useAgenda } from '@/hooks/useEvents';
import { longDay, today } from '@/lib/dates';

export default function ScheduleScreen() {
  const [day, setDay] = useState<string>();
  const [subscribing, setSubscribing] = useState(false);
  // Read now, so that my sign-ups are on the device when the connection goes.
  useAgenda('mine');

  return (
    <TabScreen title="Schedule" overline={longDay(today())}>
      <ScheduleList
        day={day ?? today()}
        onChooseDay={setDay}
        onOpen={id => router.navigate(`/events/${id}`)}
        actions={
          <IconButton
            variant="quiet"
            icon="calendar-number-outline"
            label="Add to my calendar"
            onPress={() => setSubscribing(true)}
          />
        }
      />
      {subscribing && <CalendarSheet onClose={() => setSubscribing(false)} />}
    </TabScreen>
  );
}
