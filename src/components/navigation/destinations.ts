// The five tabs.

import type { IconName } from '@/components/ui';

export interface Destination {
  href: string;
  label: string;
  icon: IconName;
  count?: number;
}

export const tabs: (Destination & { name: string; activeIcon: IconName })[] = [
  { name: 'index', href: '/', label: 'Feed', icon: 'newspaper-outline', activeIcon: 'newspaper' },
  {
    name: 'schedule',
    href: '/schedule',
    label: 'Schedule',
    icon: 'calendar-outline',
    activeIcon: 'calendar',
  },
  {
    name: 'services',
    href: '/services',
    label: 'Services',
    icon: 'grid-outline',
    activeIcon: 'grid',
  },
  {
    name: 'resources',
    href: '/resources',
    label: 'Resources',
    icon: 'library-outline',
    activeIcon: 'library',
  },
  {
    name: 'profile',
    href: '/profile',
    label: 'Profile',
    icon: 'person-outline',
    activeIcon: 'person',
  },
];
