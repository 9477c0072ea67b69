// One request from the queue.

import { useLocalSearchParams } from 'expo-router';
import { RequestDetail } from '@/components/requests/RequestDetail';
import { Screen } from '@/components/ui';

export default function QueuedRequestScreen() {
  return (
    <Screen title="Service request" parent="/manage/requests">
      <RequestDetail id={useLocalSearchParams<{ id: string }>().id} />
    </Screen>
  );
}
