// What only the server's operator can do.

import { and, eq, isNull } from 'drizzle-orm';
import { enrolment } from '@domain/contract/people';
import { counted } from '@domain/rules/text';
import { validate } from '@server/platform/http/input';
import type { SystemTx } from '@server/platform/scope';
import { endEverySession, endSessionsOf } from '../accounts/sessions';
import { users } from '../accounts/tables';
import { audit } from '../audit/record';
import { enrol } from '../people/commands';

/** Enrols the first admin, or lets a college back in when its admins have left. */
export async function makeAdmin(tx: SystemTx, address?: string, name?: string) {
  const admin = validate(enrolment, { email: address, name, role: 'admin' });
  const enrolled = and(eq(users.email, admin.email), isNull(users.retiredAt));
  const [member] = await tx.db.select().from(users).where(enrolled).for('no key update');
  if (member?.role === 'counsellor') {
    throw new Error('A counsellor would lose their bookings. Choose someone else.');
  }
  if (member) {
    await tx.db.update(users).set({ role: 'admin', active: true }).where(enrolled);
    await endSessionsOf(tx, member.id);
    await audit(tx, 'user.role_changed', member.id, `Made ${member.name} an administrator`);
  } else await enrol(tx, admin);
  return `${admin.email} can now sign in as an administrator.`;
}

/** Each account binds to the new provider, by its address, at its next sign-in. */
export async function forgetProvider(tx: SystemTx) {
  const { rowCount } = await tx.db
    .update(users)
    .set({ authId: null })
    .where(isNull(users.retiredAt));
  await endEverySession(tx);
  await audit(tx, 'college.provider_changed', null, 'Moved the college to a new login provider');
  return `Signed everyone out. ${counted(rowCount ?? 0, 'account')} will bind to the new provider.`;
}
