// Reads who signed in from an ID token whose signature, issuer and audience have been checked.

import type { CollegeSettings } from '@server/platform/scope';
import { isCollegeAddress } from '../accounts/policy';

export interface Identity {
  authId: string;
  email: string;
}

type Claims = { iss: string; sub: string } & Record<string, unknown>;

function vouchedFor(claims: Claims, college: CollegeSettings) {
  const { iss, sub, tid, oid, hd } = claims;
  const verified =
    claims.email_verified === undefined ? null : String(claims.email_verified) === 'true';

  // Entra's issuer names the tenant, which vouches for its accounts without `email_verified`.
  if (typeof tid === 'string' && typeof oid === 'string') {
    if (verified === false) return null;
    return { authId: `${tid} ${oid}`, email: claims.email ?? claims.preferred_username };
  }
  // Anyone can make a personal Google account with a college address; only managed ones have `hd`.
  const unmanaged =
    iss === 'https://accounts.google.com' && !college.domains.includes(String(hd).toLowerCase());
  return verified && !unmanaged ? { authId: `${iss} ${sub}`, email: claims.email } : null;
}

export function identityFrom(claims: Claims, college: CollegeSettings): Identity | null {
  const { authId, email } = vouchedFor(claims, college) ?? {};
  // Lower-casing would turn some other letters, such as the kelvin sign, into ASCII ones.
  if (!authId || typeof email !== 'string' || /[^!-~]/.test(email)) return null;
  return isCollegeAddress(college, email) ? { authId, email: email.toLowerCase() } : null;
}
