import { router } from 'expo-router';
import { DeadEnd } from '@/components/navigation/DeadEnd';

export default function NotFoundScreen() {
  return (
    <DeadEnd
      icon="compass-outline"
      title="There's no such page"
      message="The link may be old or mistyped."
      action={{ label: 'Go to the feed', onPress: () => router.replace('/') }}
    />
  );
}
