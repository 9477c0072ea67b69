// How each category of notification is named and drawn.

import type { NotifyCategory } from '@domain/rules/notifications';
import type { IconName } from '@/components/ui';
import type { Tone } from '@/theme';

export const categoryLabels: Record<
  NotifyCategory,
  { name: string; covers: string; icon: IconName; tone: Tone }
> = {
  announcements: {
    name: 'Announcements',
    covers: 'Notices from the college',
    icon: 'megaphone-outline',
    tone: 'warning',
  },
  events: {
    name: 'Events',
    covers: 'Reminders, changes and waitlist places',
    icon: 'calendar-outline',
    tone: 'info',
  },
  cases: {
    name: 'Cases',
    covers: 'Requests, support cases and counselling',
    icon: 'help-buoy-outline',
    tone: 'brand',
  },
  expenses: {
    name: 'Expenses',
    covers: 'Decisions and payments',
    icon: 'receipt-outline',
    tone: 'success',
  },
  forum_replies: {
    name: 'Forum replies',
    covers: "Threads that you've posted in",
    icon: 'chatbubbles-outline',
    tone: 'brand',
  },
};
