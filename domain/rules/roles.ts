// Roles, and the levels of access that routes ask for.

export const roles = ['resident', 'staff', 'counsellor', 'admin'] as const;
export type Role = (typeof roles)[number];

export interface Viewer {
  id: string;
  role: Role;
}

export const roleNames: Record<Role, string> = {
  resident: 'Resident',
  staff: 'Staff',
  counsellor: 'Counsellor',
  admin: 'Administrator',
};

export type Access = 'public' | 'member' | 'staff' | 'counsellor' | 'admin';

export const isStaff = (role: Role) => role !== 'resident';

export function hasAccess(role: Role, access: Access) {
  if (access === 'public' || access === 'member') return true;
  return access === 'staff' ? isStaff(role) : role === access;
}
