// The parts of Manage, for its menu and its rail.

import { hasAccess, type Access } from '@domain/rules/roles';
import { counted } from '@domain/rules/text';
import type { Destination } from '@/components/navigation/destinations';
import { useManageCounts } from '@/hooks/useManageCounts';
import { useMe } from '@/hooks/useMe';
import type { Tone } from '@/theme';

export const sectionGroups = ['Queues', 'Publish', 'Safety', 'College'] as const;

interface ManageSection extends Destination {
  group: (typeof sectionGroups)[number];
  /** The menu's fuller form of the rail's label. */
  title: string;
  tone: Tone;
  access?: Access;
  /** The caption while there is nothing to count. */
  about: string;
  /** A key of some feature's `manageCounts`, and its caption. A queue's count is also a badge. */
  tally?: [key: string, caption: (count: number) => string];
}

const sections: ManageSection[] = [
  {
    group: 'Queues',
    href: '/manage/reports',
    label: 'Reports',
    title: 'Reported posts',
    icon: 'flag-outline',
    tone: 'danger',
    about: 'Posts that members have flagged',
    tally: ['reports', count => `${count} to review`],
  },
  {
    group: 'Publish',
    href: '/manage/news',
    label: 'News',
    title: 'News and announcements',
    icon: 'megaphone-outline',
    tone: 'warning',
    about: 'Write, publish and pin',
    tally: ['newsDrafts', count => counted(count, 'draft')],
  },
  {
    group: 'Publish',
    href: '/manage/forums',
    label: 'Forums',
    title: 'Forums',
    icon: 'chatbubbles-outline',
    tone: 'brand',
    about: 'Add, rename and order',
  },
];

/** Those that this staff member may open, with their live captions. */
export function useManageSections() {
  const { role } = useMe();
  const counts = useManageCounts();
  return sections
    .filter(({ access = 'staff' }) => hasAccess(role, access))
    .map(({ tally, about, ...section }) => {
      const count = tally && counts?.[tally[0]];
      return {
        ...section,
        caption: count ? tally[1](count) : about,
        count: section.group === 'Queues' ? count : undefined,
      };
    });
}
