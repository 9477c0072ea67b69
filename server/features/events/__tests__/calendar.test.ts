import ICAL from 'ical.js';
import { expect } from 'vitest';
import { test } from '@server/__tests__/college';
import { addSlot, book } from '../../counselling/__tests__/scene';
import { addEvent, changeEvent, signUp } from './scene';

test('the calendar holds my sign-ups and no counselling, follows a move, and can be reset', async ({
  college,
  staff,
  admin,
  counsellor,
  resident,
}) => {
  college.setTime('2027-09-01T00:00Z');
  const title = 'Dinner; gowns, please\nEND:VEVENT';
  const dinner = await addEvent(staff, {
    title,
    startsAt: '2027-09-28T09:00:00Z',
    endsAt: '2027-09-28T11:00:00Z',
  });
  const camp = await addEvent(staff, {
    title: 'Camp',
    allDay: true,
    startsAt: '2027-10-03T01:00:00Z',
    endsAt: '2027-10-04T01:00:00Z',
  });
  for (const event of [dinner, camp]) await signUp(resident, event);
  await book(resident, await addSlot(counsellor, '2027-09-20T01:00:00Z'));
  expect(await resident.call('GET /me/calendar')).toEqual({ url: null });

  const fetchLink = ({ url }) => fetch(college.origin + url);
  const link = await resident.call('POST /me/calendar');
  const entries = async () =>
    ICAL.Component.fromString(await (await fetchLink(link)).text())
      .getAllSubcomponents('vevent')
      .map(entry => {
        const { uid, summary, sequence, startDate, endDate } = new ICAL.Event(entry);
        return [uid, summary, sequence, `${startDate}`, `${endDate}`];
      });
  expect(await entries()).toEqual([
    [dinner.id, title, 0, '2027-09-28T09:00:00Z', '2027-09-28T11:00:00Z'],
    [camp.id, 'Camp', 0, '2027-10-03', '2027-10-05'],
  ]);
  await changeEvent(staff, dinner, { startsAt: '2027-09-28T10:00:00Z' });
  expect((await entries())[0]).toEqual([
    dinner.id,
    title,
    1,
    '2027-09-28T10:00:00Z',
    '2027-09-28T11:00:00Z',
  ]);

  const renewed = await resident.call('POST /me/calendar');
  expect([(await fetchLink(link)).status, (await fetchLink(renewed)).status]).toEqual([404, 200]);
  await admin.call('PATCH /users/:id', { params: resident, body: { active: false } });
  expect((await fetchLink(renewed)).status).toBe(404);
});

test('typed text stays within its line of the calendar, however it breaks or runs on', async ({
  college,
  staff,
  resident,
}) => {
  college.setTime('2027-09-01T00:00Z');
  const event = await addEvent(staff, {
    title: 'Dinner; gowns, please',
    description: `One\r\nTwo\rEND:VEVENT\n${'é🎓 x'.repeat(40)}`,
    startsAt: '2027-09-28T09:00:00Z',
    endsAt: '2027-09-28T11:00:00Z',
  });
  await signUp(resident, event);
  const { url } = await resident.call('POST /me/calendar');
  const text = await (await fetch(college.origin + url)).text();

  expect(text.split('\r\n').filter(line => Buffer.byteLength(line) > 75)).toEqual([]);
  expect(text.replaceAll('\r\n ', '').split('\r\n')).toEqual([
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    'PRODID:-//Verandah//Sign-ups//EN',
    `NAME:${resident.college.name}`,
    `X-WR-CALNAME:${resident.college.name}`,
    'REFRESH-INTERVAL;VALUE=DURATION:PT1H',
    'X-PUBLISHED-TTL:PT1H',
    'BEGIN:VEVENT',
    `UID:${event.id}`,
    'SEQUENCE:0',
    'DTSTAMP:20270901T000000Z',
    'DTSTART:20270928T090000Z',
    'DTEND:20270928T110000Z',
    'SUMMARY:Dinner\\; gowns\\, please',
    `DESCRIPTION:One\\nTwo\\nEND:VEVENT\\n${'é🎓 x'.repeat(40)}`,
    'STATUS:CONFIRMED',
    'END:VEVENT',
    'END:VCALENDAR',
    '',
  ]);
});
