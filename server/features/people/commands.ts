import type { Enrolment } from '@domain/contract/people';
import { roleNames } from '@domain/rules/roles';
import { invalid, taken } from '@server/platform/http/refusal';
import type { SystemTx } from '@server/platform/scope';
import { isCollegeAddress } from '../accounts/policy';
import { users } from '../accounts/tables';
import { audit } from '../audit/record';

export async function enrol(tx: SystemTx, { room, department, ...member }: Enrolment) {
  if (!isCollegeAddress(tx.college, member.email)) {
    throw invalid('email', `Use an address at ${tx.college.domains.join(' or ')}`);
  }
  const [user] = await tx.db
    .insert(users)
    .values({ ...member, room: room || null, department: department || null })
    .onConflictDoNothing()
    .returning({ id: users.id });
  if (!user) throw taken('email', 'Someone is already enrolled with that address');
  await audit(tx, 'user.enrolled', user.id, `Enrolled ${member.name} (${roleNames[member.role]})`);
  return user.id;
}
