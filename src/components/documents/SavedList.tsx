// What is saved on this device.

import { StyleSheet } from 'react-native';
import { isAlwaysSaved } from '@domain/rules/documents';
import { Column, Group, IconButton, Inline, Section, Text } from '@/components/ui';
import { useSavedDocuments } from '@/store/saved-documents.store';
import { space } from '@/theme';
import { DocumentRow } from './DocumentRow';
import { confirmRemoval } from './SaveControl';

export function SavedList() {
  const saved = useSavedDocuments(state => state.documents);
  return (
    <Section title="Saved offline">
      {saved.length ? (
        <Group>
          {saved.map(item => (
            <Inline key={item.id} gap="none">
              <Column fill>
                <DocumentRow item={item} plain />
              </Column>
              {!isAlwaysSaved(item.section) && (
                <Column style={styles.remove}>
                  <IconButton
                    label={`Remove ${item.title} from this device`}
                    icon="trash-outline"
                    onPress={() => confirmRemoval(item)}
                  />
                </Column>
              )}
            </Inline>
          ))}
        </Group>
      ) : (
        <Text color="secondary">
          Open a document and choose Save offline to read it without a connection.
        </Text>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ remove: { marginRight: space.md } });
