import { randomUUID } from 'node:crypto';
import { and, eq, gt, gte } from 'drizzle-orm';
import type { ShiftFields } from '@domain/contract/duty';
import { counted } from '@domain/rules/text';
import { only } from '@server/platform/database/prepared';
import type { StandingChange } from '@server/platform/feature';
import { found, invalid } from '@server/platform/http/refusal';
import type { SystemTx, Tx } from '@server/platform/scope';
import { checkedSpan, weeklySpans } from '@server/platform/spans';
import { holdStaff, leavesStaff } from '../accounts/staff';
import { audit } from '../audit/record';
import { shifts } from './tables';

/** Gives the name of who is on. Their row stays locked, so they can't leave the staff meanwhile. */
async function checkShift(tx: Tx, shift: ShiftFields) {
  const { endsAt } = checkedSpan(tx.college.timeZone, shift);
  if (endsAt <= tx.now) throw invalid('endsAt', 'That time has already passed');
  const [person] = await holdStaff(tx, [shift.userId]);
  if (!person) throw invalid('userId', 'Choose a staff member');
  return person.name;
}

export async function createShifts(
  tx: Tx,
  { repeatUntil, ...first }: ShiftFields & { repeatUntil?: string }
) {
  const name = await checkShift(tx, first);
  const all = repeatUntil
    ? weeklySpans(tx.college.timeZone, first, { until: repeatUntil, field: 'repeatUntil' })
    : [first];
  const seriesId = all.length > 1 ? randomUUID() : null;
  const { id } = only(
    await tx.db
      .insert(shifts)
      .values(all.map(span => ({ ...first, ...span, seriesId })))
      .returning()
  );
  await audit(tx, 'shift.added', id, `Rostered ${name} for ${counted(all.length, 'duty shift')}`);
  tx.emit('everyone', 'duty:updated');
  return id;
}

const lockShift = async ({ db }: Tx, id: string) =>
  found(await db.select().from(shifts).where(eq(shifts.id, id)).for('update'), 'shift');

export async function changeShift(tx: Tx, id: string, change: Partial<ShiftFields>) {
  const shift = { ...(await lockShift(tx, id)), ...change };
  const name = await checkShift(tx, shift);
  await tx.db.update(shifts).set(shift).where(eq(shifts.id, id));
  await audit(tx, 'shift.changed', id, `Changed a duty shift, which ${name} now has`);
  tx.emit('everyone', 'duty:updated');
  return id;
}

export async function deleteShifts(tx: Tx, id: string, scope: 'one' | 'following') {
  const { seriesId, startsAt } = await lockShift(tx, id);
  const which =
    scope === 'following' && seriesId
      ? and(eq(shifts.seriesId, seriesId), gte(shifts.startsAt, startsAt))
      : eq(shifts.id, id);
  const removed = await tx.db.delete(shifts).where(which).returning();
  await audit(tx, 'shift.removed', id, `Removed ${counted(removed.length, 'duty shift')}`);
  tx.emit('everyone', 'duty:updated');
}

/** Nobody should be sent to someone who has left the staff. */
export async function clearLeaversShifts(tx: SystemTx, change: StandingChange) {
  if (!leavesStaff(change)) return;
  const { rowCount } = await tx.db
    .delete(shifts)
    .where(and(eq(shifts.userId, change.memberId), gt(shifts.endsAt, tx.now)));
  if (rowCount) tx.emit('everyone', 'duty:updated');
}
