import { expect, test } from 'vitest';
import { dayIn, instantIn, shiftDay } from '../college-time';

const zone = 'Australia/Melbourne';

test("the day is the college's, not the machine's", () => {
  expect(dayIn(zone, '2027-03-09T21:30:00Z')).toBe('2027-03-10');
  expect(shiftDay('2027-10-02', 2)).toBe('2027-10-04');
});

test('a wall-clock time follows daylight saving, and one that it skips has no instant', () => {
  expect(instantIn(zone, '2027-09-28', '19:00').toISOString()).toBe('2027-09-28T09:00:00.000Z');
  expect(instantIn(zone, '2027-10-05', '19:00').toISOString()).toBe('2027-10-05T08:00:00.000Z');
  expect(instantIn(zone, '2027-10-03', '02:30')).toBeNull();
  expect(instantIn(zone, '', '')).toBeNull();
});
