import { expect } from 'vitest';
import { refusal, statusOf, test } from '@server/__tests__/college';

const overnight = {
  phone: '0491 570 156',
  startsAt: '2027-09-25T18:00:00+10:00',
  endsAt: '2027-09-26T07:00:00+10:00',
};
const roster = (staff, fields) =>
  staff.call('POST /shifts', { body: { userId: staff.id, ...overnight, ...fields } });
const spans = shifts =>
  shifts.map(({ startsAt, endsAt }) => `${startsAt.slice(5, 16)} ${endsAt.slice(5, 16)}`);

test('weekly shifts keep their wall-clock times, and members get the coming week', async ({
  college,
  staff,
  resident,
}) => {
  college.setTime('2027-09-25T09:00:00Z');
  await roster(staff, { repeatUntil: '2027-10-09' });
  const { items } = await staff.call('GET /shifts');
  expect(spans(items)).toEqual([
    '09-25T08:00 09-25T21:00',
    '10-02T08:00 10-02T20:00',
    '10-09T07:00 10-09T20:00',
  ]);
  expect((await resident.call('GET /emergency')).shifts).toEqual(items.slice(0, 2));

  await staff.call('DELETE /shifts/:id', { params: items[1], query: { scope: 'following' } });
  expect((await staff.call('GET /shifts')).items).toEqual([items[0]]);
});

test('a bad shift gets its reason beside the field', async ({ college, staff, resident }) => {
  college.setTime('2027-09-20T00:00:00Z');
  const cases = [
    [{ endsAt: overnight.startsAt }, 'endsAt', 'after the start'],
    [{ startsAt: '2027-09-01T00:00:00Z', endsAt: '2027-09-02T00:00:00Z' }, 'endsAt', 'passed'],
    [{ userId: resident.id }, 'userId', 'staff member'],
    [{ phone: 'ask at the desk' }, 'phone', 'in digits'],
    [{ repeatUntil: '2027-09-24' }, 'repeatUntil', 'after the first'],
    [{ repeatUntil: '2029-01-01' }, 'repeatUntil', 'at most a year'],
    [
      { endsAt: '2027-09-26T02:30:00+10:00', repeatUntil: '2027-10-09' },
      'startsAt',
      'Daylight saving',
    ],
  ];
  for (const [fields, field, words] of cases)
    expect((await refusal(roster(staff, fields))).fields[field]).toContain(words);
  expect((await staff.call('GET /shifts')).items).toEqual([]);
});

test('a shift can be handed over, and goes when its holder leaves the staff', async ({
  college,
  staff,
  counsellor,
  admin,
}) => {
  college.setTime('2027-09-20T00:00:00Z');
  const handed = await staff.call('PATCH /shifts/:id', {
    params: await roster(staff),
    body: { userId: counsellor.id },
  });
  expect(handed).toMatchObject({ person: { name: counsellor.name }, phone: overnight.phone });
  await admin.call('PATCH /users/:id', { params: { id: counsellor.id }, body: { active: false } });
  expect((await staff.call('GET /shifts')).items).toEqual([]);
});

test('contacts start with 000 and Lifeline, and only staff edit them', async ({
  staff,
  resident,
}) => {
  const phones = async () =>
    (await resident.call('GET /emergency')).contacts.map(({ phone }) => phone);
  const body = { name: 'Security', phone: '5550 0142' };
  expect(await statusOf(resident.call('POST /emergency-contacts', { body }))).toBe(403);
  const params = await staff.call('POST /emergency-contacts', { body });
  await staff.call('PUT /emergency-contacts/:id', {
    params,
    body: { ...body, phone: '(03) 5550 0142' },
  });
  expect(await phones()).toEqual(['000', '13 11 14', '(03) 5550 0142']);
  await staff.call('DELETE /emergency-contacts/:id', { params });
  expect(await phones()).toEqual(['000', '13 11 14']);
});
