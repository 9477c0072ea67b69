// The map's pins, to add to or edit.

import { router } from 'expo-router';
import { PlaceBrowser } from '@/components/map/PlaceBrowser';
import { Button, Screen } from '@/components/ui';

export default function ManagePlacesScreen() {
  return (
    <Screen
      title="Places"
      footer={
        <Button
          label="New place"
          icon="add"
          onPress={() => router.navigate('/manage/places/new')}
        />
      }
    >
      <PlaceBrowser onSelect={id => router.navigate(`/manage/places/${id}`)} />
    </Screen>
  );
}
