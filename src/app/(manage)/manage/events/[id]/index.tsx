import { useLocalSearchParams } from 'expo-router';
import { AttendeeList } from '@/components/schedule/AttendeeList';
import { Screen } from '@/components/ui';

export default function AttendeesScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Screen title="Manage event" parent="/manage/events">
      <AttendeeList eventId={id} />
    </Screen>
  );
}
