import { expect, test } from 'vitest';
import { daysOf, shiftMonth, weeksOf } from '../calendar';
import { ordinal } from '../events';

test.each([
  ['2027-04', '2027-04-04', '2027-03-29', '2027-05-02'],
  ['2027-10', '2027-10-03', '2027-09-27', '2027-10-31'],
  ['2027-02', '2027-02-28', '2027-02-01', '2027-02-28'],
])('%s shows %s once, in whole weeks from Monday', (month, day, first, last) => {
  const days = weeksOf(month).flat();
  expect([days[0], days.filter(other => other === day), days.at(-1)]).toEqual([first, [day], last]);
});

test('months step across years and February', () => {
  expect([shiftMonth('2027-01', -1), shiftMonth('2027-02', 1), shiftMonth('2027-03', -1)]).toEqual([
    '2026-12',
    '2027-03',
    '2027-02',
  ]);
});

test('an end at midnight belongs to the day before', () => {
  const span = { startsAt: '2027-03-10T19:00+11:00', endsAt: '2027-03-11T00:00+11:00' };
  expect(daysOf('Australia/Melbourne', span)).toEqual({ first: '2027-03-10', last: '2027-03-10' });
});

test('positions read as ordinals', () => {
  expect([1, 2, 3, 4, 11, 13, 21, 112].map(ordinal).join(' ')).toBe(
    '1st 2nd 3rd 4th 11th 13th 21st 112th'
  );
});
