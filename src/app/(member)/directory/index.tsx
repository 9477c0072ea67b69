// The directory.

import { router } from 'expo-router';
import { useState } from 'react';
import type { DirectoryQuery } from '@domain/contract/directory';
import { memberFilters, MemberRow } from '@/components/directory/MemberRow';
import { Chips, PagedList, Screen, SearchBox } from '@/components/ui';
import { useDirectory } from '@/hooks/useDirectory';

export default function DirectoryScreen() {
  const [q, setQ] = useState('');
  const [filter, setFilter] = useState<DirectoryQuery['filter']>('all');
  return (
    <Screen title="Directory" parent="/resources">
      <PagedList
        grouped
        read={useDirectory({ q, filter })}
        header={
          <>
            <SearchBox
              label="Search the directory"
              placeholder="Name, role, room or department"
              onSearch={setQ}
            />
            <Chips label="Show" choices={memberFilters} value={filter} onChange={setFilter} />
          </>
        }
        renderItem={card => (
          <MemberRow
            member={card}
            pill={!card.directoryVisible && { label: 'Hidden' }}
            onPress={() => router.navigate(`/directory/${card.id}`)}
          />
        )}
        empty={{
          icon: 'search-outline',
          title: 'No results',
          message: 'Try another name, a role, a department or a whole room number.',
        }}
      />
    </Screen>
  );
}
