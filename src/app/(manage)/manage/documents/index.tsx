// Every published document.

import { router } from 'expo-router';
import { useState } from 'react';
import { DocumentRow } from '@/components/documents/DocumentRow';
import { noMatchingDocuments } from '@/components/documents/ShelfList';
import { Button, Chips, PagedList, Screen, SearchBox } from '@/components/ui';
import { useDocumentSearch } from '@/hooks/useDocuments';
import { shelves } from '@/lib/document-labels';

const filters = [
  { value: '', label: 'All' },
  ...Object.values(shelves).map(({ title, sections }) => ({
    value: sections.join(),
    label: title,
  })),
];

const nothingPublished = {
  icon: 'document-text-outline',
  title: 'Nothing published',
  message: 'Upload a PDF or write a page for members to read.',
} as const;

export default function ManageDocumentsScreen() {
  const [q, setQ] = useState('');
  const [section, setSection] = useState('');
  return (
    <Screen
      title="Documents"
      footer={
        <Button
          label="Add a document"
          icon="add"
          onPress={() => router.navigate('/manage/documents/new')}
        />
      }
    >
      <PagedList
        grouped
        read={useDocumentSearch({ q, section: section || undefined })}
        header={
          <>
            <SearchBox label="Search documents" onSearch={setQ} />
            <Chips label="Show" choices={filters} value={section} onChange={setSection} />
          </>
        }
        renderItem={item => (
          <DocumentRow
            item={item}
            plain
            onPress={() => router.navigate(`/manage/documents/${item.id}`)}
          />
        )}
        empty={q ? noMatchingDocuments : nothingPublished}
      />
    </Screen>
  );
}
