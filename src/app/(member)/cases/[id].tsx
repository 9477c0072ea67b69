// One of the member's cases.

import { useLocalSearchParams } from 'expo-router';
import { CaseScreen } from '@/components/cases/CaseDetail';

export default function MyCaseScreen() {
  return <CaseScreen id={useLocalSearchParams<{ id: string }>().id} parent="/cases" />;
}
