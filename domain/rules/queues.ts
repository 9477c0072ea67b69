// What requests, cases and expenses share: each has a member on one side and staff on the other.

import { isStaff, type Viewer } from './roles';

export type Side = 'member' | 'staff';

/** Null for someone who may not see the record. On their own records, staff are members. */
export function sideOf(viewer: Viewer, { userId }: { userId: string }): Side | null {
  if (userId === viewer.id) return 'member';
  return isStaff(viewer.role) ? 'staff' : null;
}

export const requestCategories = ['maintenance', 'it', 'house'] as const;
export type RequestCategory = (typeof requestCategories)[number];

/** The kinds of new work that staff can choose to hear of. */
export const queueTopics = [...requestCategories, 'cases', 'expenses'] as const;
export type QueueTopic = (typeof queueTopics)[number];
