import { useLocalSearchParams } from 'expo-router';
import { PlaceEditor } from '@/components/map/PlaceEditor';
import { ScreenFor } from '@/components/ui';
import { usePlaceToEdit } from '@/hooks/usePlaces';

export default function EditPlaceScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <ScreenFor title="Edit place" read={usePlaceToEdit(id)}>
      {place => <PlaceEditor place={place} />}
    </ScreenFor>
  );
}
