// Explains a link to a part of Manage that this staff member's role doesn't open.

import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { hasAccess } from '@domain/rules/roles';
import { Placeholder, Screen, Scroll } from '@/components/ui';
import { useMe } from '@/hooks/useMe';
import { sectionAt } from './sections';

export function ForRole({ path, children }: { path: string; children: ReactNode }) {
  const { role } = useMe();
  const section = sectionAt(path);
  if (!section?.access || hasAccess(role, section.access)) return children;
  return (
    <Screen title={section.title}>
      <Scroll>
        <Placeholder
          icon="lock-closed-outline"
          tone="warning"
          title={`This is for ${section.access === 'admin' ? 'administrators' : 'counsellors'}`}
          message="If you need it, ask an administrator to change your role."
          action={{ label: 'Go to Manage', onPress: () => router.dismissTo('/manage') }}
        />
      </Scroll>
    </Screen>
  );
}
