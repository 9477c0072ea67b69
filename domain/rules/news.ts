// Who may read a news item, and which marks it may carry.

import { isStaff, type Viewer } from './roles';

export const newsStatuses = ['draft', 'published'] as const;

export const mayReadItem = (viewer: Viewer, item: { status: (typeof newsStatuses)[number] }) =>
  item.status === 'published' || isStaff(viewer.role);

interface Marks {
  isAnnouncement: boolean;
  isSafety: boolean;
  pinned: boolean;
}

/** Applies a change. An item that stops being an announcement loses the marks that need one. */
export function withMarks(current: Marks, change: Partial<Marks>): Marks {
  const isAnnouncement = change.isAnnouncement ?? current.isAnnouncement;
  return {
    isAnnouncement,
    isSafety: change.isSafety ?? (isAnnouncement && current.isSafety),
    pinned: change.pinned ?? (isAnnouncement && current.pinned),
  };
}

export function markProblem({ isAnnouncement, isSafety, pinned }: Marks) {
  if (isAnnouncement) return null;
  if (pinned) return { field: 'pinned', message: 'Only announcements can be pinned' };
  if (isSafety) return { field: 'isSafety', message: 'Only announcements can be safety notices' };
  return null;
}
