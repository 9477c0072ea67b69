// Says who can read a case.

import type { Person } from '@domain/contract/fields';
import { Notice } from '@/components/ui';
import { useMe } from '@/hooks/useMe';

export function ReadersNotice({ member, readers }: { member: Person; readers: Person[] | null }) {
  const me = useMe();
  const names = [member, ...(readers ?? [])].map(({ id, name }) => (id === me.id ? 'you' : name));
  const listed = [names.slice(0, -1).join(', '), names.at(-1)].filter(Boolean).join(' and ');
  return readers ? (
    <Notice tone="brand" icon="lock-closed-outline" message={`Only ${listed} can read this.`} />
  ) : (
    <Notice icon="people-outline" message="All college staff can read this." />
  );
}
