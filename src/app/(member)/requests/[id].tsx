// One of the member's requests.

import { useLocalSearchParams } from 'expo-router';
import { RequestDetail } from '@/components/requests/RequestDetail';
import { Screen } from '@/components/ui';

export default function RequestScreen() {
  return (
    <Screen title="Service request" parent="/requests">
      <RequestDetail id={useLocalSearchParams<{ id: string }>().id} />
    </Screen>
  );
}
