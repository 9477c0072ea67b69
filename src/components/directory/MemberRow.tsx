// A member in a list.

import type { ProfileCard } from '@domain/contract/directory';
import { roleNames } from '@domain/rules/roles';
import { Avatar, Row, type RowProps } from '@/components/ui';
import { dotted } from '@/lib/words';

type Described = Pick<ProfileCard, 'role' | 'department' | 'room'>;

export const memberFilters = [
  { value: 'all', label: 'Everyone' },
  { value: 'residents', label: 'Residents' },
  { value: 'staff', label: 'Staff' },
] as const;

export const describeMember = ({ role, department, room }: Described) =>
  dotted(roleNames[role], department, room);

export function MemberRow({
  member,
  ...row
}: Partial<RowProps> & { member: Described & Pick<ProfileCard, 'name' | 'photoUrl'> }) {
  return (
    <Row
      leading={<Avatar person={member} />}
      title={member.name}
      caption={describeMember(member)}
      {...row}
    />
  );
}
