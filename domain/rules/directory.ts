// What a profile card shows, and to whom.

import { isStaff, type Role } from './roles';

interface Details {
  email: string;
  showEmail: boolean;
  room: string | null;
}

export const sharedDetails = (viewer: Role, { email, showEmail, room }: Details) => ({
  email: showEmail ? email : null,
  room: isStaff(viewer) ? room : null,
});
