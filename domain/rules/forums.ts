// Who may see and do what in the forums.

import { isStaff, type Viewer } from './roles';

interface Authored {
  authorId: string;
  hidden: boolean;
}

export const maySee = (viewer: Viewer, { authorId, hidden }: Authored) =>
  !hidden || authorId === viewer.id || isStaff(viewer.role);

export function postAbilities(viewer: Viewer, post: Authored & { deleted: boolean }) {
  const own = post.authorId === viewer.id;
  return {
    edit: own && !post.deleted,
    delete: own && !post.deleted,
    // A deleted opening post can still be hidden, because its thread's title stands.
    hide: isStaff(viewer.role),
    report: !own && !post.deleted && !post.hidden,
  };
}

export const threadAbilities = (viewer: Viewer, thread: { locked: boolean }) => ({
  reply: !thread.locked,
  lock: isStaff(viewer.role),
});
