import { expect } from 'vitest';
import { inboxOf, listen, statusOf, test, withDevice } from '@server/__tests__/college';
import { apiClient } from '../../../../dev/api-client';

const start = staff =>
  staff.call('POST /roll-calls', { body: { message: 'Go to the Front Lawn' } });
const answer = (member, params, body) =>
  member.call('PUT /roll-calls/:id/answer', { params, body });
const entriesOf = async (staff, params, query) =>
  (await staff.call('GET /roll-calls/:id/entries', { params, query })).items;
const titlesFor = async member => (await inboxOf(member)).map(({ title }) => title);

test('it asks active residents and staff with a room, whatever their preferences', async ({
  college,
  resident,
  staff,
  counsellor,
}) => {
  const tutor = await college.enrol({ role: 'staff', room: 'N001' });
  await college.enrol({ name: 'Gone' });
  await college.db.execute(`update users set active = false where name = 'Gone'`);
  await withDevice(resident);
  await resident.call('PATCH /me', { body: { notifyPrefs: { announcements: false } } });

  expect(await start(staff)).toMatchObject({
    counts: { safe: 0, needHelp: 0, away: 0, unanswered: 2 },
    unreachable: 1,
  });
  expect(await college.pushes()).toMatchObject([{ channel: 'safety', link: '/roll-call' }]);
  expect((await tutor.call('GET /me/roll-call')).rollCall).toMatchObject({ answer: null });
  expect([
    (await counsellor.call('GET /me/roll-call')).rollCall,
    await inboxOf(counsellor),
  ]).toEqual([null, []]);
});

test('only one runs at a time, and an ended one keeps its record', async ({
  resident,
  staff,
  admin,
}) => {
  const tries = await Promise.allSettled([start(staff), start(admin)]);
  expect(tries.map(({ reason }) => reason?.status ?? 201).sort()).toEqual([201, 409]);
  const params = tries.find(({ value }) => value).value;
  await answer(resident, params, { answer: 'away' });
  await staff.call('POST /roll-calls/:id/end', { params });
  expect(await statusOf(answer(resident, params, { answer: 'safe' }))).toBe(409);
  expect((await start(staff)).counts.away).toBe(0);
  expect((await staff.call('GET /roll-calls/:id', { params })).counts).toEqual({
    safe: 0,
    needHelp: 0,
    away: 1,
    unanswered: 0,
  });
});

test('a call for help reaches the starter and whoever is on duty, once, and no resident', async ({
  college,
  resident,
  neighbour,
  staff,
  counsellor,
  admin,
}) => {
  const hours = count => new Date(Date.now() + count * 3_600_000).toISOString();
  await staff.call('POST /shifts', {
    body: { userId: counsellor.id, phone: '0491 570 156', startsAt: hours(-1), endsAt: hours(1) },
  });
  await withDevice(staff);
  const params = await start(staff);
  const { heard } = await listen(college, neighbour);
  for (let sent = 0; sent < 2; sent++)
    await answer(resident, params, { answer: 'need_help', note: 'Stuck in the lift' });

  for (const told of [staff, counsellor])
    expect(await titlesFor(told)).toEqual(['Mia Thompson needs help']);
  expect(await titlesFor(admin)).toEqual([]);
  expect(
    JSON.stringify([
      await college.pushes(),
      await heard(),
      await neighbour.call('GET /me/roll-call'),
    ])
  ).not.toMatch(/lift|answered/);
  expect(await statusOf(neighbour.call('GET /roll-calls/:id', { params }))).toBe(403);
});

test('when the starter needs help and nobody is on duty, all staff hear', async ({
  college,
  admin,
}) => {
  const tutor = await college.enrol({ name: 'Priya', role: 'staff', room: 'N001' });
  await answer(tutor, await start(tutor), { answer: 'need_help' });
  expect(await titlesFor(admin)).toEqual(['Priya needs help']);
});

test('the board lists help first, then the unanswered by room, who alone are reminded', async ({
  college,
  resident,
  staff,
}) => {
  const [, silent, hurt] = await Promise.all(
    ['E10', 'E9', 'W1'].map(room => college.enrol({ room }))
  );
  const params = await start(staff);
  await answer(hurt, params, { answer: 'safe' });
  await answer(hurt, params, { answer: 'need_help', note: '=1+1' });
  await staff.call('PUT /roll-calls/:id/entries/:userId', {
    params: { id: params.id, userId: resident.id },
    body: { answer: 'safe' },
  });
  await staff.call('POST /roll-calls/:id/remind', { params });

  expect(await entriesOf(staff, params)).toMatchObject([
    { room: 'W1' },
    { room: 'E9' },
    { room: 'E10' },
    { room: 'E214', markedBy: 'Sam Lee' },
  ]);
  expect(await entriesOf(staff, params, { q: 'mia' })).toHaveLength(1);
  expect([(await inboxOf(silent)).length, (await inboxOf(resident)).length]).toEqual([2, 1]);
  expect(await (await staff.raw('GET /roll-calls/:id/export', { params })).text()).toContain(
    `"W1","Needs help","'=1+1"`
  );
});

test('without a relay, nobody is shown as getting pushes', async ({ college, resident, staff }) => {
  await withDevice(resident);
  const params = await start(staff);
  expect(await entriesOf(staff, params)).toMatchObject([{ hasDevice: true }]);
  const withoutRelay = apiClient((await college.addServer({ push: null })).origin, staff.token);
  expect(await entriesOf(withoutRelay, params)).toMatchObject([{ hasDevice: false }]);
  expect((await withoutRelay.call('GET /roll-calls/:id', { params })).unreachable).toBe(1);
});

test('a push that is still unsent when it ends is never sent', async ({
  college,
  resident,
  staff,
}) => {
  await college.jobs.stop();
  await withDevice(resident);
  await staff.call('POST /roll-calls/:id/end', { params: await start(staff) });
  expect(await college.pushes()).toEqual([]);
  expect(await titlesFor(resident)).toEqual(['Roll call: are you safe?']);
});

test('the board is searched by present name and any part of a room', async ({
  neighbour,
  staff,
  admin,
}) => {
  const params = await start(staff);
  await admin.call('PATCH /users/:id', { params: neighbour, body: { name: 'Zoë Porter' } });
  const namesFor = async q => (await entriesOf(staff, params, { q })).map(({ name }) => name);
  for (const q of ['port', 'zoe 208', '208 zoe', 'E208'])
    expect(await namesFor(q)).toEqual(['Zoë Porter']);
  for (const q of ['linh', 'zoe 214']) expect(await namesFor(q)).toEqual([]);
});
