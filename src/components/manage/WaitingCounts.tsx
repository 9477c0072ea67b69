// How much is waiting in each of the three main queues.

import { router } from 'expo-router';
import { Counts } from '@/components/ui';
import { useManageSections } from './sections';

export function WaitingCounts() {
  const counts = useManageSections()
    .filter(section => section.headline)
    .map(({ href, label, count }) => ({ label, count, onPress: () => router.navigate(href) }));
  return <Counts counts={counts} />;
}
