import { expect } from 'vitest';
import { inboxOf, refusal, statusOf, test } from '@server/__tests__/college';
import { addEvent, addPlace, changeEvent, inHours, signUp } from './scene';

const listed = async (member, query = {}) => (await member.call('GET /events', { query })).items;
const titles = async (member, query) => (await listed(member, query)).map(event => event.title);
const starts = async member => (await listed(member)).map(event => event.startsAt.slice(5, 16));

/** Tuesdays at 19:00 in Melbourne, across the start of daylight saving. */
function addTutorials(college, staff, fields = {}) {
  college.setTime('2027-09-01T00:00Z');
  return addEvent(staff, {
    kind: 'tutorial',
    title: 'Chemistry',
    startsAt: '2027-09-28T19:00:00+10:00',
    endsAt: '2027-09-28T20:00:00+10:00',
    repeat: { until: '2027-10-26', skip: ['2027-10-12'] },
    ...fields,
  });
}

test('the filters, the period and paging choose the right events', async ({ staff, resident }) => {
  const at = hours => ({ startsAt: inHours(hours), endsAt: inHours(hours + 1) });
  await addEvent(staff, { title: 'Over', ...at(-5) });
  await addEvent(staff, { title: 'Term', startsAt: inHours(-900), endsAt: inHours(900) });
  await addEvent(staff, { title: 'Chemistry', kind: 'tutorial', ...at(10) });
  await signUp(
    resident,
    await addEvent(staff, { title: 'Essays', kind: 'support_session', ...at(20) })
  );

  expect(await titles(resident, { filter: 'events' })).toEqual(['Term']);
  expect(await titles(resident, { filter: 'tutorials' })).toEqual(['Chemistry', 'Essays']);
  expect(await titles(resident, { filter: 'mine' })).toEqual(['Essays']);
  expect(await titles(resident, { from: inHours(-6), to: inHours(15) })).toEqual([
    'Term',
    'Over',
    'Chemistry',
  ]);
  const { items, nextCursor: cursor } = await resident.call('GET /events', { query: { limit: 2 } });
  expect(items.map(event => event.mySignup)).toEqual([null, null]);
  expect(await titles(resident, { cursor })).toEqual(['Essays']);
});

test('bad input gets its reason beside the field', async ({ college, staff, resident }) => {
  const skipped = {
    startsAt: '2027-09-26T02:30:00+10:00',
    endsAt: '2027-09-26T04:00:00+10:00',
    repeat: { until: '2027-10-10' },
  };
  for (const [fields, problem] of [
    [{ endsAt: '2027-09-28T18:00:00+10:00' }, { endsAt: 'The end must be after the start' }],
    [{ capacity: 0 }, { capacity: 'Allow at least 1 seat' }],
    [{ placeId: staff.id }, { placeId: "That place isn't on the map" }],
    [{ repeat: { until: '2027-09-27' } }, { repeat: 'Choose a date after the first one' }],
    [{ repeat: { until: '2029-01-01' } }, { repeat: 'Repeat for at most a year' }],
    [
      { repeat: { until: '2027-10-26', skip: ['2027-10-11'] } },
      { repeat: 'There is no session on 11 October to skip' },
    ],
    [skipped, { startsAt: 'Daylight saving skips the start or end on 3 October' }],
  ]) {
    expect((await refusal(addTutorials(college, staff, fields))).fields).toEqual(problem);
  }
  expect(await statusOf(addEvent(resident))).toBe(403);
  expect(await listed(staff)).toEqual([]);
});

test('an all-day event covers whole college days, and can need no sign-up', async ({
  college,
  staff,
  resident,
}) => {
  college.setTime('2027-09-01T00:00Z');
  const event = await addEvent(staff, {
    allDay: true,
    needsSignup: false,
    startsAt: '2027-10-03T01:00:00Z',
    endsAt: '2027-10-03T02:00:00Z',
  });
  const span = { startsAt: '2027-10-02T14:00:00.000Z', endsAt: '2027-10-03T13:00:00.000Z' };
  expect(event).toMatchObject(span);
  expect(await changeEvent(staff, event, { title: 'Open day' })).toMatchObject(span);
  expect((await refusal(signUp(resident, event))).code).toBe('no_signup');
});

test('repeats keep their wall-clock time, also when the following ones move', async ({
  college,
  staff,
  resident,
}) => {
  const first = await addTutorials(college, staff);
  expect(await starts(resident)).toEqual([
    '09-28T09:00',
    '10-05T08:00',
    '10-19T08:00',
    '10-26T08:00',
  ]);
  await changeEvent(staff, first, {
    scope: 'following',
    startsAt: '2027-09-29T18:00:00+10:00',
    endsAt: '2027-09-29T19:00:00+10:00',
  });
  expect(await starts(resident)).toEqual([
    '09-29T08:00',
    '10-06T07:00',
    '10-20T07:00',
    '10-27T07:00',
  ]);
});

test('one tap signs up for what remains, and cancelling the following tells each member once', async ({
  college,
  staff,
  resident,
  neighbour,
}) => {
  await addTutorials(college, staff, { capacity: 1 });
  const [first, second, third] = await listed(resident);
  await signUp(neighbour, second);
  college.setTime(first.startsAt);
  expect(await resident.call('POST /events/:id/series/signup', { params: third })).toEqual({
    remaining: 3,
    confirmed: 2,
    waitlisted: 1,
  });

  await changeEvent(staff, second, { title: 'Revision' });
  await changeEvent(staff, third, { scope: 'following', status: 'cancelled' });
  expect((await listed(resident)).map(({ title, status }) => `${title} ${status}`)).toEqual([
    'Chemistry scheduled',
    'Revision scheduled',
    'Chemistry cancelled',
    'Chemistry cancelled',
  ]);
  expect(await inboxOf(resident)).toMatchObject([
    { title: 'Cancelled: Chemistry', body: 'Tue 19 Oct, 7:00 pm · Also the following weeks' },
  ]);
});

test('a new time or place notifies those signed up, and a new title does not', async ({
  staff,
  resident,
  neighbour,
}) => {
  const event = await addEvent(staff);
  await signUp(resident, event);
  await changeEvent(staff, event, { title: 'Winter ball', startsAt: event.startsAt });
  await changeEvent(staff, event, { startsAt: inHours(49) });
  await changeEvent(staff, event, { placeId: (await addPlace(staff, 'Gym')).id });
  expect(await inboxOf(resident)).toMatchObject([
    { title: 'New place: Winter ball', body: expect.stringContaining('Gym') },
    { title: 'New time: Winter ball' },
  ]);
  expect(await inboxOf(neighbour)).toEqual([]);
  expect((await refusal(changeEvent(staff, event, { needsSignup: false }))).fields).toHaveProperty(
    'needsSignup'
  );
});

test('those confirmed are reminded once, an hour before, however many servers run', async ({
  college,
  staff,
  resident,
  neighbour,
}) => {
  const servers = [college, await college.addServer()];
  const event = await addEvent(staff, { capacity: 1 });
  for (const member of [resident, neighbour]) await signUp(member, event);
  const counts = [];
  for (const minutes of [61, 60, 30]) {
    college.setTime(Date.parse(event.startsAt) - minutes * 60_000);
    await Promise.all(servers.map(server => server.jobs.run('remind of events')));
    counts.push((await inboxOf(resident)).length);
  }
  expect(counts).toEqual([0, 1, 1]);
  expect(await inboxOf(neighbour)).toEqual([]);
});
