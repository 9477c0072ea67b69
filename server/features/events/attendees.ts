// An event's list, as staff see and keep it.

import { and, eq } from 'drizzle-orm';
import type { PageQuery } from '@domain/contract/fields';
import { listProblem } from '@domain/rules/events';
import { ascending, paged, wholeList } from '@server/platform/database/paging';
import { arg, args, prepared } from '@server/platform/database/prepared';
import { jsonOf } from '@server/platform/database/presented';
import { csvAnswer } from '@server/platform/http/csv';
import { found } from '@server/platform/http/refusal';
import type { Call, Tx } from '@server/platform/scope';
import { loadName, personFields } from '../accounts/person';
import { users } from '../accounts/tables';
import { audit } from '../audit/record';
import { isHeld, loadEvent, signupFields } from './queries';
import { lockEvent } from './seats';
import { heldPlace, join, release } from './signups';
import { signups } from './tables';
import { tell } from './telling';

const attendeeFields = {
  ...signupFields,
  attended: signups.attended,
  member: jsonOf(personFields),
  room: users.room,
};

const pageOfAttendees = paged(attendeeFields, ascending({ rank: signups.turn }), (select, after) =>
  select
    .from(signups)
    .innerJoin(users, eq(users.id, signups.userId))
    .where(and(eq(signups.eventId, arg('eventId')), isHeld, after))
);

const updateAttended = prepared(db =>
  db.update(signups).set(args('attended')).where(heldPlace).returning({ id: signups.id })
);

export async function listAttendees(call: Call, eventId: string, query: PageQuery) {
  const page = await pageOfAttendees(call, { eventId, ...query });
  // Tells an empty list from a missing event.
  if (!page.items.length) await loadEvent(call, eventId);
  return page;
}

/** Without e-mail addresses, which a member may have hidden from staff too. */
export async function exportAttendees(call: Call, eventId: string) {
  const { items } = await listAttendees(call, eventId, wholeList);
  return csvAnswer(call, 'attendees.csv', items, {
    Name: row => row.member.name,
    Room: row => row.room,
    Status: row => (row.position ? 'Waitlisted' : 'Confirmed'),
    'Waitlist position': row => row.position,
    Attended: row => row.attended,
    'Signed up': row => new Date(row.createdAt),
  });
}

export async function addAttendee(tx: Tx, eventId: string, userId: string) {
  const { id, state, event, isNew } = await join(tx, eventId, userId, listProblem);
  if (!isNew) return id;
  const news = state === 'confirmed' ? "You're in" : 'On the waitlist';
  await tell(tx, [userId], event, news, `Added by ${tx.member.name}`);
  await audit(
    tx,
    'signup.added',
    eventId,
    `Added ${await loadName(tx, userId)} to “${event.title}”`
  );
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
    `Removed ${await loadName(tx, userId)} from “${event.title}”`
  );
}

export async function tickAttendance(tx: Tx, eventId: string, userId: string, attended: boolean) {
  found(await updateAttended(tx, { eventId, userId, attended }), 'sign-up');
  tx.emit('staff', 'seats:updated', { eventId });
}
