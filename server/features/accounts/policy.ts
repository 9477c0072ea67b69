import type { CollegeSettings } from '@server/platform/scope';

/** An exact match, so that neither a subdomain nor a look-alike passes. */
export function isCollegeAddress({ domains }: CollegeSettings, email: string) {
  const domain = /^[^@]+@([^@]+)$/.exec(email)?.[1];
  return domain !== undefined && domains.includes(domain.toLowerCase());
}

export const addressProblem = (college: CollegeSettings, email: string) =>
  isCollegeAddress(college, email) ? null : `Use an address at ${college.domains.join(' or ')}`;
