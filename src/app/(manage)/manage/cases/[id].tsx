// One case from the queue.

import { useLocalSearchParams } from 'expo-router';
import { CaseScreen } from '@/components/cases/CaseDetail';

export default function QueuedCaseScreen() {
  return <CaseScreen id={useLocalSearchParams<{ id: string }>().id} parent="/manage/cases" />;
}
