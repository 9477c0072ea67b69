// The documents of one shelf or, given words, those of any shelf that hold them.

import type { ReactNode } from 'react';
import { PagedList } from '@/components/ui';
import { useAllDocuments, useDocumentSearch } from '@/hooks/useDocuments';
import { sectionLabels, type Shelf } from '@/lib/document-labels';
import { DocumentRow } from './DocumentRow';

export const noMatchingDocuments = {
  icon: 'search-outline',
  title: 'No documents found',
  message: 'Try fewer words. A PDF is found by its title.',
} as const;

export function ShelfList({
  shelf,
  words = '',
  header,
}: {
  shelf: Shelf;
  words?: string;
  header: ReactNode;
}) {
  const all = useAllDocuments();
  const matches = useDocumentSearch({ q: words }, Boolean(words));
  const { data } = all;
  const shelved =
    data && shelf.sections.flatMap(section => data.filter(item => item.section === section));
  const bare = {
    icon: sectionLabels[shelf.sections[0]].icon,
    title: 'Nothing here yet',
    message: 'Documents appear here when the college publishes them.',
  };
  return (
    <PagedList
      grouped
      read={words ? matches : { ...all, data: shelved }}
      header={header}
      renderItem={item => <DocumentRow item={item} />}
      empty={words ? noMatchingDocuments : bare}
    />
  );
}
