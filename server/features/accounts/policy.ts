import { and, eq, or } from 'drizzle-orm';
import { callerId, callerIsStaff } from '@server/platform/database/prepared';
import type { CollegeSettings } from '@server/platform/scope';
import { users } from './tables';

/** An exact match, so that neither a subdomain nor a look-alike passes. */
export function isCollegeAddress({ domains }: CollegeSettings, email: string) {
  const domain = /^[^@]+@([^@]+)$/.exec(email)?.[1];
  return domain !== undefined && domains.includes(domain.toLowerCase());
}

export const addressProblem = (college: CollegeSettings, email: string) =>
  isCollegeAddress(college, email) ? null : `Use an address at ${college.domains.join(' or ')}`;

export const inDirectory = and(
  users.active,
  or(users.directoryVisible, callerIsStaff, eq(users.id, callerId))
);
