import { and, eq, or } from 'drizzle-orm';
import { isStaff } from '@domain/rules/roles';
import { arg } from '@server/platform/database/prepared';
import type { Actor, CollegeSettings } from '@server/platform/scope';
import { users } from './tables';

/** An exact match, so that neither a subdomain nor a look-alike passes. */
export function isCollegeAddress({ domains }: CollegeSettings, email: string) {
  const domain = /^[^@]+@([^@]+)$/.exec(email)?.[1];
  return domain !== undefined && domains.includes(domain.toLowerCase());
}

export const addressProblem = (college: CollegeSettings, email: string) =>
  isCollegeAddress(college, email) ? null : `Use an address at ${college.domains.join(' or ')}`;

/** For a condition that depends on who is looking. */
export const viewerArgs = ({ id, role }: Actor) => ({ viewerId: id, viewerIsStaff: isStaff(role) });

/** Needs `viewerArgs`. */
export const inDirectory = and(
  users.active,
  or(users.directoryVisible, arg('viewerIsStaff'), eq(users.id, arg('viewerId')))
);
