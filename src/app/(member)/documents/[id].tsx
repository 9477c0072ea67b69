// The document viewer.

import { router, useLocalSearchParams } from 'expo-router';
import { DocumentContents } from '@/components/documents/DocumentContents';
import { SaveControl } from '@/components/documents/SaveControl';
import { Screen, ScreenFor } from '@/components/ui';
import { shareDocument, useDocument } from '@/hooks/useOpenDocument';
import { sectionLabels } from '@/lib/document-labels';

export default function DocumentScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const read = useDocument(id);
  const edit = () => router.navigate(`/manage/documents/${id}`);
  return (
    <ScreenFor title="Document" read={read}>
      {item => (
        <Screen
          title={sectionLabels[item.section].name}
          parent="/resources"
          actions={[
            read.canEdit && { label: 'Edit', icon: 'create-outline', onPress: edit },
            { label: 'Share', icon: 'share-outline', onPress: () => shareDocument(item) },
          ]}
          footer={<SaveControl item={item} />}
        >
          <DocumentContents key={`${item.id} ${item.version}`} item={item} />
        </Screen>
      )}
    </ScreenFor>
  );
}
