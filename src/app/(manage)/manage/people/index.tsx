// Everyone who is or was enrolled.

import { router } from 'expo-router';
import { useState } from 'react';
import type { UserQuery } from '@domain/contract/people';
import { describeMember, memberFilters, MemberRow } from '@/components/directory/MemberRow';
import { standingPillOf } from '@/components/people/standing';
import { UserDetail } from '@/components/people/UserDetail';
import { UserSheet } from '@/components/people/UserSheet';
import {
  Button,
  Buttons,
  Chips,
  PagedList,
  Screen,
  SearchBox,
  SplitView,
  useSelection,
} from '@/components/ui';
import { usePeople } from '@/hooks/usePeople';

const filters = [...memberFilters, { value: 'inactive', label: 'Inactive' }] as const;

export default function PeopleScreen() {
  const [q, setQ] = useState('');
  const [filter, setFilter] = useState<UserQuery['filter']>('all');
  const [enrolling, setEnrolling] = useState(false);
  const { selectedId, select } = useSelection(id => `/manage/people/${id}`);

  return (
    <Screen
      split
      title="People"
      footer={
        <Buttons>
          <Button
            variant="secondary"
            label="Import a roster"
            onPress={() => router.navigate('/manage/people/import')}
          />
          <Button label="Enrol" icon="add" onPress={() => setEnrolling(true)} />
        </Buttons>
      }
    >
      <SplitView
        list={
          <PagedList
            grouped
            read={usePeople({ q, filter })}
            header={
              <>
                <SearchBox
                  label="Search people"
                  placeholder="Name, e-mail, role or room"
                  onSearch={setQ}
                />
                <Chips label="Show" choices={filters} value={filter} onChange={setFilter} />
              </>
            }
            renderItem={user => (
              <MemberRow
                member={user}
                caption={`${user.email}\n${describeMember(user)}`}
                pill={standingPillOf(user)}
                selected={user.id === selectedId}
                onPress={() => select(user.id)}
              />
            )}
            empty={{
              icon: 'search-outline',
              title: 'Nobody found',
              message: 'Try other words, or another filter.',
            }}
          />
        }
        detail={selectedId && <UserDetail key={selectedId} id={selectedId} />}
        unselected={{
          icon: 'people-outline',
          title: 'Choose a member',
          message: 'Their details, role and access will show here.',
        }}
      />
      {enrolling && <UserSheet onClose={() => setEnrolling(false)} />}
    </Screen>
  );
}
