// A shelf of documents.

import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { ShelfList } from '@/components/documents/ShelfList';
import { Screen, SearchBox } from '@/components/ui';
import { shelves } from '@/lib/document-labels';

export default function ShelfScreen() {
  const asked = useLocalSearchParams().shelf;
  const shelf = shelves[asked === 'handbook' || asked === 'library' ? asked : 'key'];
  const [words, setWords] = useState('');
  return (
    <Screen title={shelf.title} parent="/resources">
      <ShelfList
        shelf={shelf}
        words={words}
        header={<SearchBox label="Search all documents" onSearch={setWords} />}
      />
    </Screen>
  );
}
