// Everything that any signed-in member can open.

import { isStaff } from '@domain/rules/roles';
import { tabs } from '@/components/navigation/destinations';
import { MembersOnly } from '@/components/navigation/MembersOnly';
import { RailStack } from '@/components/navigation/RailStack';
import { useMe } from '@/hooks/useMe';

const manage = { href: '/manage', label: 'Manage', icon: 'briefcase-outline' } as const;

function MemberArea() {
  return <RailStack destinations={tabs} exit={isStaff(useMe().role) ? manage : undefined} />;
}

export default function MemberLayout() {
  return (
    <MembersOnly>
      <MemberArea />
    </MembersOnly>
  );
}
