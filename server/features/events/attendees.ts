// An event's list, as staff see and keep it.

import { and, eq, gt } from 'drizzle-orm';
import type { Attendee } from '@domain/contract/events';
import type { PageQuery } from '@domain/contract/fields';
import { listProblem } from '@domain/rules/events';
import { byPosition, pageLimit } from '@server/platform/database/paging';
import { arg, only, prepared, type RowOf } from '@server/platform/database/prepared';
import { csvAnswer } from '@server/platform/http/csv';
import { found } from '@server/platform/http/refusal';
import type { Call, Tx } from '@server/platform/scope';
import { personColumns, presentPerson } from '../accounts/person';
import { selectUser } from '../accounts/queries';
import { users } from '../accounts/tables';
import { audit } from '../audit/record';
import { isHeld, loadEvent, signupColumns } from './queries';
import { lockEvent, tell } from './seats';
import { heldPlace, join, release } from './signups';
import { signups } from './tables';

const selectAttendees = prepared(db =>
  db
    .select({
      ...signupColumns(db),
      turn: signups.turn,
      attended: signups.attended,
      member: personColumns(users),
      room: users.room,
    })
    .from(signups)
    .innerJoin(users, eq(users.id, signups.userId))
    .where(and(eq(signups.eventId, arg('eventId')), isHeld, gt(signups.turn, arg('position'))))
    .orderBy(signups.turn)
    .limit(pageLimit)
);

const updateAttended = prepared(db =>
  db
    .update(signups)
    .set({ attended: arg('attended') })
    .where(heldPlace)
    .returning({ id: signups.id })
);

const present = ({ turn: _turn, ...row }: RowOf<typeof selectAttendees>): Attendee => ({
  ...row,
  member: presentPerson(row.member),
  createdAt: row.createdAt.toISOString(),
});

export async function listAttendees(call: Call, eventId: string, query: PageQuery) {
  const rows = await selectAttendees(call.db, { eventId, ...byPosition.args(query) });
  if (!rows.length) await loadEvent(call, eventId);
  return byPosition.page(rows, query, row => ({ position: row.turn }), present);
}

/** Without e-mail addresses, which a member may have hidden from staff too. */
export async function exportAttendees(call: Call, eventId: string) {
  await loadEvent(call, eventId);
  const rows = await selectAttendees(call.db, { eventId, position: 0, limit: null });
  return csvAnswer(call, 'attendees.csv', rows, {
    Name: row => row.member.name,
    Room: row => row.room,
    Status: row => (row.position ? 'Waitlisted' : 'Confirmed'),
    'Waitlist position': row => row.position,
    Attended: row => row.attended,
    'Signed up': row => row.createdAt,
  });
}

const nameOf = async ({ db }: Tx, id: string) => only(await selectUser(db, { id })).name;

export async function addAttendee(tx: Tx, eventId: string, userId: string) {
  const { id, state, event, isNew } = await join(tx, eventId, userId, listProblem);
  if (!isNew) return id;
  const news = state === 'confirmed' ? "You're in" : 'On the waitlist';
  await tell(tx, [userId], event, news, `Added by ${tx.member.name}`);
  await audit(tx, 'signup.added', eventId, `Added ${await nameOf(tx, userId)} to “${event.title}”`);
  return id;
}

export async function removeAttendee(tx: Tx, eventId: string, userId: string) {
  const event = await lockEvent(tx, eventId);
  if (!(await release(tx, event, userId))) return;
  await tell(tx, [userId], event, 'Sign-up cancelled', `Removed by ${tx.member.name}`);
  await audit(
    tx,
    'signup.removed',
    eventId,
    `Removed ${await nameOf(tx, userId)} from “${event.title}”`
  );
}

export async function tickAttendance(tx: Tx, eventId: string, userId: string, attended: boolean) {
  found(await updateAttended(tx.db, { eventId, userId, attended }), 'sign-up');
  tx.emit('staff', 'seats:updated', { eventId });
}
