// One version of a document: a PDF or a rich-text page.

import { StyleSheet } from 'react-native';
import { Card, Column, column, Loaded, Markdown, ProgressBar, Scroll, Text } from '@/components/ui';
import { useDocumentContents } from '@/hooks/useOpenDocument';
import { editionOf } from '@/lib/document-labels';
import type { OpenableDocument } from '@/services/documents.service';
import { space } from '@/theme';
import { PdfReader } from './PdfReader';

export function DocumentContents({ item }: { item: OpenableDocument }) {
  const contents = useDocumentContents(item);
  const heading = (
    <Column gap="none">
      <Text
        variant={item.fileId ? 'section' : 'title'}
        heading={2}
        numberOfLines={item.fileId ? 2 : undefined}
      >
        {item.title}
      </Text>
      <Text variant="caption" color="muted">
        {editionOf(item)}
      </Text>
    </Column>
  );

  if (contents.data && 'uri' in contents.data) {
    return (
      <>
        <Column style={[column, styles.abovePdf]}>{heading}</Column>
        <PdfReader uri={contents.data.uri} />
      </>
    );
  }
  return (
    <Scroll>
      {heading}
      {contents.progress !== undefined && (
        <ProgressBar label="Downloading" share={contents.progress} />
      )}
      <Loaded read={contents}>
        {page =>
          'markdown' in page && (
            <Card>
              <Markdown source={page.markdown} />
            </Card>
          )
        }
      </Loaded>
    </Scroll>
  );
}

const styles = StyleSheet.create({ abovePdf: { paddingTop: space.md } });
