// Matches a verified identity to its enrolment.

import { and, eq, isNull, or } from 'drizzle-orm';
import { notEnrolled } from '@domain/rules/sign-in';
import { Refusal } from '@server/platform/http/refusal';
import type { SystemTx } from '@server/platform/scope';
import { users } from '../accounts/tables';
import type { Identity } from './identity';

export const refuseStranger = () => new Refusal(403, 'not_enrolled', notEnrolled);

export async function admit({ db }: SystemTx, { authId, email }: Identity) {
  const matches = await db
    .select()
    .from(users)
    .where(and(isNull(users.retiredAt), or(eq(users.authId, authId), eq(users.email, email))))
    .for('no key update');
  const addressHolder = matches.find(user => user.email === email);
  const member =
    matches.find(user => user.authId === authId) ??
    (addressHolder?.authId === null ? addressHolder : undefined);
  if (!member?.active) throw refuseStranger();

  // A new address follows its owner, unless another enrolment holds it.
  await db
    .update(users)
    .set({ authId, email: addressHolder ? member.email : email })
    .where(eq(users.id, member.id));
  return member;
}
