import { useLocalSearchParams } from 'expo-router';
import { EventEditor } from '@/components/schedule/EventEditor';
import { ScreenFor } from '@/components/ui';
import { useEventToEdit } from '@/hooks/useEvents';

export default function EditEventScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <ScreenFor title="Edit event" read={useEventToEdit(id)}>
      {event => <EventEditor event={event} />}
    </ScreenFor>
  );
}
