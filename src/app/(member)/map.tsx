// The college map. `?place=` opens a pin.

import { router, useLocalSearchParams } from 'expo-router';
import { PlaceBrowser } from '@/components/map/PlaceBrowser';
import { Screen } from '@/components/ui';

export default function MapScreen() {
  const { place } = useLocalSearchParams<{ place?: string }>();
  return (
    <Screen title="Map" parent="/resources">
      <PlaceBrowser selectedId={place} onSelect={id => router.setParams({ place: id })} />
    </Screen>
  );
}
