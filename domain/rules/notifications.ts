// The categories that members can turn pushes on and off by, and the phones that take them.

export const notifyCategories = [
  'announcements',
  'events',
  'cases',
  'expenses',
  'forum_replies',
] as const;

export type NotifyCategory = (typeof notifyCategories)[number];
export type NotifyPrefs = Record<NotifyCategory, boolean>;

export const pushPlatforms = ['ios', 'android'] as const;

export const allCategoriesOn: NotifyPrefs = {
  announcements: true,
  events: true,
  cases: true,
  expenses: true,
  forum_replies: true,
};
