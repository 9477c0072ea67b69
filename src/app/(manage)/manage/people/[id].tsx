import { useLocalSearchParams } from 'expo-router';
import { UserDetail } from '@/components/people/UserDetail';
import { Screen } from '@/components/ui';

export default function UserScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Screen title="Member" parent="/manage/people">
      <UserDetail id={id} />
    </Screen>
  );
}
