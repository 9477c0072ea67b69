// The staff console.

import { Redirect } from 'expo-router';
import { isStaff } from '@domain/rules/roles';
import { ForRole } from '@/components/manage/ForRole';
import { useManageSections } from '@/components/manage/sections';
import { MembersOnly } from '@/components/navigation/MembersOnly';
import { RailStack } from '@/components/navigation/RailStack';
import { InManage } from '@/hooks/useGoBack';
import { useMe } from '@/hooks/useMe';

const overview = { href: '/manage', label: 'Overview', icon: 'speedometer-outline' } as const;
const feed = { href: '/', label: 'Leave Manage', icon: 'arrow-back' } as const;

function Console() {
  return (
    <InManage value>
      <RailStack
        destinations={[overview, ...useManageSections()]}
        exit={feed}
        screenLayout={({ route, children }) => (
          <ForRole path={`/${route.name}`}>{children}</ForRole>
        )}
      />
    </InManage>
  );
}

function StaffOnly() {
  return isStaff(useMe().role) ? <Console /> : <Redirect href="/" />;
}

export default function ManageLayout() {
  return (
    <MembersOnly>
      <StaffOnly />
    </MembersOnly>
  );
}
