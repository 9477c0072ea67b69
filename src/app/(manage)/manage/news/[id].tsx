import { useLocalSearchParams } from 'expo-router';
import { NewsEditor } from '@/components/news/NewsEditor';
import { ScreenFor } from '@/components/ui';
import { useNewsToEdit } from '@/hooks/useNews';

export default function EditNewsScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <ScreenFor title="Edit item" read={useNewsToEdit(id)}>
      {item => <NewsEditor item={item} />}
    </ScreenFor>
  );
}
