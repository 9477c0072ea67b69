import fc from 'fast-check';
import { expect } from 'vitest';
import { inboxOf, listen, refusal, statusOf, test } from '@server/__tests__/college';
import {
  addEvent,
  attendeesOf,
  changeEvent,
  enrolMany,
  inHours,
  leave,
  seenBy,
  signUp,
} from './scene';

const statesOf = (members, event) =>
  Promise.all(members.map(async member => (await seenBy(member, event)).mySignup?.state));

async function eventWith(staff, members, capacity) {
  const event = await addEvent(staff, { capacity });
  for (const member of members) await signUp(member, event);
  return event;
}

test('a full event saves a waitlist place, and a cancellation promotes it', async ({
  college,
  staff,
  resident,
  neighbour,
}) => {
  const event = await eventWith(staff, [neighbour], 1);
  const { heard } = await listen(college, resident);
  expect(await refusal(resident.call('POST /events/:id/signup', { params: event }))).toMatchObject({
    status: 409,
    code: 'waitlisted',
    message: "You're 1st on the waitlist",
    signup: { state: 'waitlisted', position: 1, userId: resident.id },
  });
  await leave(neighbour, event);
  expect(await seenBy(resident, event)).toMatchObject({
    mySignup: { state: 'confirmed' },
    myPosition: null,
    signedUpCount: 1,
    waitlistCount: 0,
  });
  expect(await inboxOf(resident)).toMatchObject([
    { category: 'events', title: "You're in: Ball", link: `/events/${event.id}` },
  ]);
  expect(await heard()).toContainEqual(['signup:promoted', { eventId: event.id }]);
});

test('signing up twice keeps the place, and rejoining goes to the back', async ({
  college,
  staff,
}) => {
  const members = await enrolMany(college, 3);
  const event = await eventWith(staff, members, 1);
  expect((await signUp(members[1], event)).position).toBe(1);
  await leave(members[1], event);
  const taps = await Promise.all([1, 2, 3].map(() => signUp(members[1], event)));
  expect(taps.map(tap => tap.position)).toEqual([2, 2, 2]);
  expect(await seenBy(members[2], event)).toMatchObject({ myPosition: 1, waitlistCount: 2 });
});

test('raising the capacity from 2 to 4 confirms the first two of three, and lowering it evicts nobody', async ({
  college,
  staff,
}) => {
  const members = await enrolMany(college, 5);
  const event = await eventWith(staff, members, 2);
  await changeEvent(staff, event, { capacity: 4 });
  expect((await Promise.all(members.map(inboxOf))).map(inbox => inbox.length)).toEqual([
    0, 0, 1, 1, 0,
  ]);
  expect((await changeEvent(staff, event, { capacity: 1 })).signedUpCount).toBe(4);
  await leave(members[0], event);
  expect(await statesOf(members, event)).toEqual([
    'cancelled',
    'confirmed',
    'confirmed',
    'confirmed',
    'waitlisted',
  ]);
});

test('from the start, sign-up is closed and a cancellation promotes nobody', async ({
  college,
  staff,
  resident,
  neighbour,
}) => {
  const event = await eventWith(staff, [resident, neighbour], 1);
  college.setTime(event.startsAt);
  expect((await refusal(signUp(staff, event))).code).toBe('signup_closed');
  await leave(resident, event);
  expect(await seenBy(neighbour, event)).toMatchObject({
    myPosition: 1,
    signedUpCount: 0,
    waitlistCount: 1,
  });
  expect(await inboxOf(neighbour)).toEqual([]);
});

test('cancelling an event cancels its sign-ups and tells each member once', async ({
  staff,
  resident,
  neighbour,
}) => {
  const event = await eventWith(staff, [resident, neighbour], 1);
  await changeEvent(staff, event, { status: 'cancelled' });
  expect(await changeEvent(staff, event, { status: 'cancelled' })).toMatchObject({
    signedUpCount: 0,
    waitlistCount: 0,
  });
  expect(await statesOf([resident, neighbour], event)).toEqual(['cancelled', 'cancelled']);
  for (const member of [resident, neighbour])
    expect(await inboxOf(member)).toMatchObject([{ title: 'Cancelled: Ball' }]);
  expect((await refusal(signUp(resident, event))).code).toBe('cancelled');
});

test('only staff see and keep the list', async ({ college, staff, resident, neighbour }) => {
  const event = await eventWith(staff, [resident], 1);
  const formula = await college.enrol({ name: '=SUM(A1)' });
  const about = ({ id }) => ({ params: { id: event.id, userId: id } });
  for (const route of [
    'GET /events/:id/attendees',
    'GET /events/:id/attendees.csv',
    'DELETE /events/:id/attendees/:userId',
  ]) {
    expect(await statusOf(resident.call(route, about(resident)))).toBe(403);
  }
  for (const { id } of [neighbour, formula])
    await staff.call('POST /events/:id/attendees', { params: event, body: { userId: id } });
  expect(
    await statusOf(
      staff.call('POST /events/:id/attendees', { params: event, body: { userId: event.id } })
    )
  ).toBe(404);
  await staff.call('DELETE /events/:id/attendees/:userId', about(resident));
  await staff.call('PATCH /events/:id/attendees/:userId', {
    ...about(neighbour),
    body: { attended: true },
  });

  expect(await inboxOf(resident)).toMatchObject([{ title: 'Sign-up cancelled: Ball' }]);
  const csv = await (await staff.raw('GET /events/:id/attendees.csv', { params: event })).text();
  expect(csv.trim().split('\r\n').slice(1)).toEqual([
    expect.stringContaining('"Linh Đặng","E208","Confirmed",,"Yes"'),
    expect.stringContaining(`"'=SUM(A1)",,"Waitlisted",1,"No"`),
  ]);
});

test('deactivation frees future seats only, and tells even the admin who gains one', async ({
  college,
  staff,
  admin,
  resident,
}) => {
  const past = await addEvent(staff, { startsAt: inHours(2), endsAt: inHours(3) });
  await signUp(resident, past);
  const coming = await eventWith(staff, [resident, admin], 1);
  college.setTime(inHours(4));
  await admin.call('PATCH /users/:id', { params: resident, body: { active: false } });
  expect(await attendeesOf(staff, coming)).toMatchObject([
    { userId: admin.id, state: 'confirmed' },
  ]);
  expect(await attendeesOf(staff, past)).toMatchObject([{ userId: resident.id }]);
  expect(await inboxOf(admin)).toMatchObject([{ title: "You're in: Ball" }]);
});

test('any mix of sign-ups, cancellations and capacity changes keeps the seats right', async ({
  college,
  staff,
}) => {
  const members = await enrolMany(college, 6);
  const someone = fc.nat(members.length - 1);
  const step = fc.oneof(
    { weight: 3, arbitrary: fc.record({ joins: someone }) },
    { weight: 2, arbitrary: fc.record({ leaves: someone }) },
    fc.record({ capacity: fc.option(fc.integer({ min: 1, max: 4 })) })
  );

  async function holds(rounds) {
    const event = await addEvent(staff, { capacity: 2 });
    const act = ({ joins, leaves, capacity }) => {
      if (joins !== undefined) return signUp(members[joins], event);
      return leaves === undefined
        ? changeEvent(staff, event, { capacity })
        : leave(members[leaves], event);
    };
    let before = [];
    for (const together of rounds) {
      await Promise.all(together.map(act));
      const [{ capacity, signedUpCount, waitlistCount }, list] = await Promise.all([
        seenBy(staff, event),
        attendeesOf(staff, event),
      ]);
      // Everyone confirmed is ahead of everyone waiting, and both counts match the rows.
      expect(list.map(row => row.position)).toEqual([
        ...Array(signedUpCount).fill(null),
        ...Array.from({ length: waitlistCount }, (_, index) => index + 1),
      ]);
      if (waitlistCount) expect(signedUpCount).toBeGreaterThanOrEqual(capacity ?? Infinity);

      const stayed = before.filter(
        row => !together.some(({ leaves }) => members[leaves]?.id === row.userId)
      );
      expect(list.slice(0, stayed.length)).toMatchObject(
        stayed.map(({ userId, state }) => (state === 'confirmed' ? { userId, state } : { userId }))
      );
      if (!together.some(change => 'capacity' in change)) {
        expect(signedUpCount).toBeLessThanOrEqual(
          Math.max(capacity ?? Infinity, before.filter(row => !row.position).length)
        );
      }
      before = list;
    }
  }
  const rounds = fc.array(fc.array(step, { minLength: 1, maxLength: 4 }), {
    minLength: 6,
    maxLength: 10,
  });
  await fc.assert(fc.asyncProperty(rounds, holds), { seed: 2027, numRuns: 15 });
});
