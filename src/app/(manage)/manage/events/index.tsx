// The schedule, with the chosen event's attendees beside it.

import { router } from 'expo-router';
import { AttendeeList } from '@/components/schedule/AttendeeList';
import { ScheduleList } from '@/components/schedule/ScheduleList';
import { Button, Screen, SplitView, useSelection } from '@/components/ui';
import { useDayParam } from '@/hooks/useDayParam';

export default function ManageEventsScreen() {
  const day = useDayParam();
  const { selectedId, select } = useSelection(id => `/manage/events/${id}`);
  return (
    <Screen
      split
      title="Events and tutorials"
      footer={
        <Button
          label="New event"
          icon="add"
          onPress={() => router.navigate(`/manage/events/new?day=${day}`)}
        />
      }
    >
      <SplitView
        list={
          <ScheduleList
            day={day}
            onChooseDay={chosen => router.setParams({ day: chosen })}
            selectedId={selectedId}
            onOpen={select}
          />
        }
        detail={selectedId && <AttendeeList eventId={selectedId} />}
        unselected={{
          icon: 'people-outline',
          title: 'Choose an event',
          message: 'Its attendees and waitlist will appear here.',
        }}
      />
    </Screen>
  );
}
