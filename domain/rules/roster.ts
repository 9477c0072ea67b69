// What a roster holds, and what importing one may change.

import type { Role } from './roles';

export const mostRosterRows = 10_000;

/** Besides the address, which is what a row is matched by. */
export const rosterFields = ['name', 'role', 'room', 'department'] as const;

/** Counsellors and admins each have powers that the other lacks, so neither is above the other. */
const heights: Record<Role, number> = { resident: 0, staff: 1, counsellor: 2, admin: 2 };

export const roleAfterImport = (current: Role, listed: Role) =>
  heights[listed] > heights[current] ? listed : current;
