import { randomUUID } from 'node:crypto';
import { and, eq, gt, gte } from 'drizzle-orm';
import type { ShiftFields } from '@domain/contract/duty';
import { DAY, dayIn } from '@domain/rules/college-time';
import { weeksLater } from '@domain/rules/duty';
import { isStaff } from '@domain/rules/roles';
import { counted } from '@domain/rules/text';
import { only } from '@server/platform/database/prepared';
import type { StandingChange } from '@server/platform/feature';
import { found, invalid } from '@server/platform/http/refusal';
import type { Tx } from '@server/platform/scope';
import { users } from '../accounts/tables';
import { audit } from '../audit/record';
import { shifts } from './tables';

const MOST_WEEKS = 53;

/** Gives the name of who is on. Their row stays locked, so they can't leave the staff meanwhile. */
async function checkShift({ db, now }: Tx, { userId, startsAt, endsAt }: ShiftFields) {
  if (endsAt <= startsAt) throw invalid('endsAt', 'It must end after it starts');
  if (endsAt <= now) throw invalid('endsAt', 'That time has already passed');
  const [user] = await db.select().from(users).where(eq(users.id, userId)).for('share');
  if (!user?.active || !isStaff(user.role)) throw invalid('userId', 'Choose a staff member');
  return user.name;
}

function repeatsOf(zone: string, shift: ShiftFields, until: string) {
  const weeks = Math.floor(
    (Date.parse(until) - Date.parse(dayIn(zone, shift.startsAt))) / (7 * DAY)
  );
  if (weeks < 0) throw invalid('repeatUntil', 'Choose a day after the first shift');
  if (weeks > MOST_WEEKS) throw invalid('repeatUntil', 'Repeat for at most a year');
  return Array.from({ length: weeks }, (_, index) => {
    const startsAt = weeksLater(zone, shift.startsAt, index + 1);
    const endsAt = weeksLater(zone, shift.endsAt, index + 1);
    if (startsAt && endsAt && endsAt > startsAt) return { ...shift, startsAt, endsAt };
    throw invalid(
      'repeatUntil',
      `Daylight saving skips this time in week ${index + 2}. Choose another time.`
    );
  });
}

export async function addShifts(
  tx: Tx,
  { repeatUntil, ...first }: ShiftFields & { repeatUntil?: string }
) {
  const name = await checkShift(tx, first);
  const all = [first, ...(repeatUntil ? repeatsOf(tx.college.timeZone, first, repeatUntil) : [])];
  const seriesId = all.length > 1 ? randomUUID() : null;
  const { id } = only(
    await tx.db
      .insert(shifts)
      .values(all.map(shift => ({ ...shift, seriesId })))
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

export async function removeShifts(tx: Tx, id: string, scope: 'one' | 'following') {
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
export async function clearLeaversShifts(tx: Tx, { memberId, after }: StandingChange) {
  if (after.active && isStaff(after.role)) return;
  const { rowCount } = await tx.db
    .delete(shifts)
    .where(and(eq(shifts.userId, memberId), gt(shifts.endsAt, tx.now)));
  if (rowCount) tx.emit('everyone', 'duty:updated');
}
