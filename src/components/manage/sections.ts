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
  /** Has a card at the top of the Manage home, in place of a row in the menu. */
  headline?: true;
  /** The caption while there is nothing to count. */
  about: string;
  /** A key of some feature's `manageCounts`, and its caption. A queue's count is also a badge. */
  tally?: [key: string, caption: (count: number) => string];
}

const sections: ManageSection[] = [
  {
    group: 'Queues',
    href: '/manage/requests',
    label: 'Requests',
    headline: true,
    title: 'Service requests',
    icon: 'construct-outline',
    tone: 'warning',
    about: 'Maintenance, IT and house',
    tally: ['requests', count => `${count} open`],
  },
  {
    group: 'Queues',
    href: '/manage/cases',
    label: 'Cases',
    headline: true,
    title: 'Support cases',
    icon: 'help-buoy-outline',
    tone: 'info',
    about: 'Members asking for help',
    tally: ['cases', count => `${count} awaiting a reply`],
  },
  {
    group: 'Queues',
    href: '/manage/expenses',
    label: 'Expenses',
    headline: true,
    title: 'Expenses',
    icon: 'receipt-outline',
    tone: 'success',
    about: 'Claims to review and pay',
    tally: ['expenses', count => `${count} to review or pay`],
  },
  {
    group: 'Queues',
    href: '/manage/counselling',
    label: 'Counselling',
    title: 'Counselling',
    icon: 'heart-outline',
    tone: 'danger',
    access: 'counsellor',
    about: 'Your slots and bookings',
    tally: ['appointments', count => `${count} booked with you`],
  },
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
  {
    group: 'Publish',
    href: '/manage/events',
    label: 'Events',
    title: 'Events and tutorials',
    icon: 'calendar-outline',
    tone: 'info',
    about: 'Create them and see who is coming',
    tally: ['eventsThisWeek', count => `${count} in the next 7 days`],
  },
  {
    group: 'Publish',
    href: '/manage/documents',
    label: 'Documents',
    title: 'Documents',
    icon: 'document-text-outline',
    tone: 'brand',
    about: 'Handbook, policies and guides',
    tally: ['documents', count => `${count} published`],
  },
  {
    group: 'Publish',
    href: '/manage/places',
    label: 'Places',
    title: 'Places',
    icon: 'map-outline',
    tone: 'success',
    about: 'Pins on the college map',
    tally: ['places', count => counted(count, 'pin')],
  },
  {
    group: 'Safety',
    href: '/manage/roll-calls',
    label: 'Roll call',
    title: 'Roll call',
    icon: 'shield-checkmark-outline',
    tone: 'danger',
    about: 'Find out who is safe',
    tally: ['rollCalls', () => 'Running now'],
  },
  {
    group: 'Safety',
    href: '/manage/duty',
    label: 'Duty roster',
    title: 'Duty roster',
    icon: 'moon-outline',
    tone: 'info',
    about: 'Who to call, and when',
  },
  {
    group: 'Safety',
    href: '/manage/contacts',
    label: 'Contacts',
    title: 'Emergency contacts',
    icon: 'call-outline',
    tone: 'success',
    about: 'The numbers that members see',
  },
  {
    group: 'College',
    href: '/manage/people',
    label: 'People',
    title: 'People',
    icon: 'people-outline',
    tone: 'neutral',
    access: 'admin',
    about: 'Enrol members and assign roles',
    tally: ['members', count => counted(count, 'member')],
  },
  {
    group: 'College',
    href: '/manage/audit',
    label: 'Audit trail',
    title: 'Audit trail',
    icon: 'time-outline',
    tone: 'neutral',
    access: 'admin',
    about: 'What staff have changed',
  },
];

export const sectionAt = (path: string) =>
  sections.find(({ href }) => `${path}/`.startsWith(`${href}/`));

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
