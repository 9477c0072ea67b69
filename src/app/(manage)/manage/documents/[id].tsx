import { useLocalSearchParams } from 'expo-router';
import { DocumentEditor } from '@/components/documents/DocumentEditor';
import { ScreenFor } from '@/components/ui';
import { useDocumentToEdit } from '@/hooks/useDocuments';

export default function EditDocumentScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <ScreenFor title="Edit document" read={useDocumentToEdit(id)}>
      {item => <DocumentEditor item={item} />}
    </ScreenFor>
  );
}
