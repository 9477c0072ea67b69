import { expect } from 'vitest';
import { HOUR } from '@domain/rules/college-time';
import { inboxOf, listen, refusal, statusOf, test, withDevice } from '@server/__tests__/college';
import { auditEntries } from '../../audit/tables';
import { inHours } from '../../events/__tests__/scene';
import { addSlot, book } from './scene';

const openSlots = async member => (await member.call('GET /slots')).items;
const mark = (member, { id }, state) =>
  member.call('PATCH /appointments/:id', { params: { id }, body: { state } });
const outcomesOf = async calls =>
  (await Promise.allSettled(calls)).map(({ value, reason }) => value?.state ?? reason.code).sort();

test('slots may touch but not overlap, and a run is all or nothing', async ({
  college,
  counsellor,
  admin,
}) => {
  college.setTime('2027-03-01T00:00Z');
  const at = (clock, fields) => addSlot(counsellor, `2027-03-10T${clock}:00+11:00`, fields);
  const overlap = { startsAt: 'That overlaps another of your slots' };
  const first = await at('09:30', { durationMin: 60 });
  expect((await refusal(at('09:15', { durationMin: 45 }))).fields).toEqual(overlap);
  expect((await refusal(at('07:00', { count: 4 }))).fields).toEqual(overlap);
  await at('10:30', { durationMin: 30, count: 2, breakMin: 15, location: 'Cottage' });
  await counsellor.call('PATCH /slots/:id', { params: first, body: { state: 'closed' } });
  await at('09:15', { durationMin: 45 });
  expect(
    (await openSlots(admin)).map(slot => [
      slot.startsAt.slice(11, 16),
      slot.durationMin,
      slot.location,
    ])
  ).toEqual([
    ['22:15', 45, ''],
    ['23:30', 30, 'Cottage'],
    ['00:15', 30, 'Cottage'],
  ]);
  expect((await refusal(addSlot(counsellor, '2027-02-28T00:00:00Z'))).fields).toEqual({
    startsAt: 'Choose a time in the future',
  });
  expect(await statusOf(addSlot(admin, '2027-03-11T00:00:00Z'))).toBe(403);
});

test('a retried booking gives the same appointment, and anyone else finds the slot taken', async ({
  counsellor,
  resident,
  neighbour,
}) => {
  const slot = await addSlot(counsellor, inHours(48));
  const [first, again] = await Promise.all([book(resident, slot), book(resident, slot)]);
  expect(again.id).toBe(first.id);
  expect(await refusal(book(neighbour, slot))).toMatchObject({
    status: 409,
    message: 'Slot just taken',
  });
  expect(
    await statusOf(counsellor.call('PATCH /slots/:id', { params: slot, body: { state: 'closed' } }))
  ).toBe(409);
  expect(await openSlots(neighbour)).toEqual([]);
});

test('the limit of two future bookings holds when the requests arrive together', async ({
  counsellor,
  resident,
}) => {
  await addSlot(counsellor, inHours(48), { count: 5 });
  expect(await outcomesOf((await openSlots(resident)).map(slot => book(resident, slot)))).toEqual([
    'booked',
    'booked',
    ...Array(3).fill('booking_limit'),
  ]);
  expect(await openSlots(resident)).toHaveLength(3);
});

test('nobody books a past slot, their own, or two at one time', async ({
  college,
  counsellor,
  resident,
}) => {
  const slot = await addSlot(counsellor, inHours(48));
  await book(resident, await addSlot(await college.enrol({ role: 'counsellor' }), inHours(48.5)));
  expect((await refusal(book(resident, slot))).code).toBe('clash');
  expect((await refusal(book(counsellor, slot))).code).toBe('own_slot');
  college.setTime(slot.startsAt);
  expect((await refusal(book(resident, slot))).code).toBe('slot_passed');
});

test('a member can cancel until exactly 24 h before, which reopens the slot without the note', async ({
  college,
  counsellor,
  resident,
  neighbour,
}) => {
  const slot = await addSlot(counsellor, inHours(48));
  const appointment = await book(resident, slot, 'Sleep');
  college.setTime(Date.parse(slot.startsAt) - 24 * HOUR + 1);
  expect(await refusal(mark(resident, appointment, 'cancelled'))).toMatchObject({
    status: 409,
    message: expect.stringContaining('24 hours'),
  });
  college.setTime(Date.parse(slot.startsAt) - 24 * HOUR);
  expect(await mark(resident, appointment, 'cancelled')).toMatchObject({
    state: 'cancelled',
    note: null,
  });
  expect(await book(neighbour, slot)).toMatchObject({ state: 'booked', note: null });
  await mark(resident, appointment, 'cancelled');
  expect(await openSlots(resident)).toEqual([]);
});

test('a counsellor records outcomes, and cancelling closes the slot and tells the member discreetly', async ({
  college,
  counsellor,
  resident,
}) => {
  await withDevice(resident);
  const kept = await book(resident, await addSlot(counsellor, inHours(2)));
  const dropped = await book(resident, await addSlot(counsellor, inHours(4)));
  expect((await counsellor.call('GET /manage/counts')).appointments).toBe(2);
  expect(await statusOf(mark(resident, kept, 'attended'))).toBe(403);
  await mark(counsellor, dropped, 'cancelled');
  const queue = async view =>
    (await counsellor.call('GET /queues/appointments', { query: { view } })).items.map(
      ({ id }) => id
    );
  expect([await queue('booked'), await queue('finished')]).toEqual([[kept.id], [dropped.id]]);

  await mark(counsellor, kept, 'no_show');
  expect((await mark(counsellor, kept, 'attended')).state).toBe('attended');
  expect(
    await outcomesOf([
      mark(counsellor, dropped, 'attended'),
      mark(counsellor, kept, 'booked'),
      mark(resident, kept, 'cancelled'),
    ])
  ).toEqual(Array(3).fill('settled'));
  expect(await openSlots(resident)).toEqual([]);
  expect(await inboxOf(resident)).toMatchObject([
    { category: 'cases', title: 'Your appointment was cancelled' },
  ]);
  expect(await college.pushes()).toMatchObject([{ body: 'You have an update', link: '/inbox' }]);
});

test('nobody else learns of an appointment', async ({
  college,
  counsellor,
  resident,
  neighbour,
  staff,
  admin,
}) => {
  const colleagues = [staff, admin, await college.enrol({ role: 'counsellor' })];
  const slot = await addSlot(counsellor, inHours(48));
  const { heard } = await listen(college, admin);
  const appointment = await book(resident, slot, 'Homesick');
  expect((await counsellor.call('GET /appointments/:id', { params: appointment })).note).toBe(
    'Homesick'
  );

  for (const other of [neighbour, ...colleagues]) {
    expect(await statusOf(other.call('GET /appointments/:id', { params: appointment }))).toBe(404);
    expect(await statusOf(mark(other, appointment, 'attended'))).toBe(404);
    expect([(await other.call('GET /appointments')).items, await inboxOf(other)]).toEqual([[], []]);
  }
  for (const other of colleagues) {
    expect((await other.call('GET /queues/appointments')).items).toEqual([]);
    expect((await other.call('GET /manage/counts')).appointments).toBe(0);
  }
  expect(await heard()).toEqual([['slots:updated', {}]]);
  expect(await college.db.select().from(auditEntries)).toEqual([]);
  expect(college.logLines.join()).not.toMatch(
    new RegExp(`Homesick|${resident.id}|${appointment.id}`)
  );
});

test('a member is reminded once, an hour before', async ({ college, counsellor, resident }) => {
  const servers = [college, await college.addServer()];
  const { startsAt } = await book(resident, await addSlot(counsellor, inHours(48)));
  const counts = [];
  for (const lead of [HOUR + 1, HOUR, HOUR / 2]) {
    college.setTime(Date.parse(startsAt) - lead);
    await Promise.all(servers.map(server => server.jobs.run('remind of appointments')));
    counts.push((await inboxOf(resident)).length);
  }
  expect(counts).toEqual([0, 1, 1]);
});

test("a member's deactivation reopens their slots", async ({ counsellor, resident, admin }) => {
  const slot = await addSlot(counsellor, inHours(5));
  await book(resident, slot);
  await admin.call('PATCH /users/:id', { params: resident, body: { active: false } });
  expect(await openSlots(admin)).toMatchObject([{ id: slot.id }]);
  expect(await inboxOf(admin)).toEqual([]);
});

test.for([{ active: false }, { role: 'staff' }])(
  "%o closes a counsellor's future slots and tells those booked, the acting admin too",
  async (body, { college, counsellor, resident, admin }) => {
    await addSlot(counsellor, inHours(48), { count: 3 });
    const slots = await openSlots(resident);
    const appointment = await book(resident, slots[0]);
    await book(admin, slots[1]);
    await admin.call('PATCH /users/:id', { params: counsellor, body });
    expect(await openSlots(resident)).toEqual([]);
    for (const member of [resident, admin]) {
      expect((await member.call('GET /appointments')).items).toMatchObject([
        { state: 'cancelled' },
      ]);
      expect(await inboxOf(member)).toMatchObject([{ title: 'Your appointment was cancelled' }]);
    }
    const former = body.role ? await college.signIn(counsellor.email) : counsellor;
    expect(await statusOf(former.call('GET /appointments/:id', { params: appointment }))).toBe(
      body.role ? 404 : 401
    );
  }
);
