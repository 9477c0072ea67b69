// The five tabs.

import type { IconName } from '@/components/ui';

export interface Destination {
  href: string;
  label: string;
  icon: IconName;
  count?: number;
  /** Other paths under which the rail marks it as current. */
  leadsTo?: string[];
}

export const tabs: (Destination & { name: string; activeIcon: IconName })[] = [
  {
    name: 'index',
    href: '/',
    label: 'Feed',
    icon: 'newspaper-outline',
    activeIcon: 'newspaper',
    leadsTo: ['/news', '/forums', '/threads'],
  },
  {
    name: 'schedule',
    href: '/schedule',
    label: 'Schedule',
    icon: 'calendar-outline',
    activeIcon: 'calendar',
    leadsTo: ['/events'],
  },
  {
    name: 'services',
    href: '/services',
    label: 'Services',
    icon: 'grid-outline',
    activeIcon: 'grid',
    leadsTo: ['/counselling', '/requests', '/cases', '/expenses'],
  },
  {
    name: 'resources',
    href: '/resources',
    label: 'Resources',
    icon: 'library-outline',
    activeIcon: 'library',
    leadsTo: ['/directory', '/documents', '/safety', '/map'],
  },
  {
    name: 'profile',
    href: '/profile',
    label: 'Profile',
    icon: 'person-outline',
    activeIcon: 'person',
  },
];
