// Days and wall-clock times in the college's zone, whatever the zone of the machine.

import { TZDate } from '@date-fns/tz';
import { format } from 'date-fns/format';

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export type Instant = Date | string | number;

/** Formats an instant with a date-fns pattern. */
export const formatIn = (zone: string, instant: Instant, pattern: string) =>
  format(new TZDate(+new Date(instant), zone), pattern);

/** The `YYYY-MM-DD` day that an instant falls on. */
export const dayIn = (zone: string, instant: Instant) => formatIn(zone, instant, 'yyyy-MM-dd');

/** The `HH:mm` on the wall at an instant. */
export const clockIn = (zone: string, instant: Instant) => formatIn(zone, instant, 'HH:mm');

/** Formats a `YYYY-MM-DD` day, which belongs to no zone. */
export const formatDay = (day: string, pattern: string) => formatIn('UTC', day, pattern);

export const shiftDay = (day: string, days: number) => dayIn('UTC', Date.parse(day) + days * DAY);

/** The instant of a day and an `HH:mm`, or null when daylight saving skips that time. */
export function instantIn(zone: string, day: string, clock: string) {
  const [year = NaN, month = NaN, date = NaN] = day.split('-').map(Number);
  const [hours = NaN, minutes = NaN] = clock.split(':').map(Number);
  const instant = +new TZDate(year, month - 1, date, hours, minutes, zone);
  if (Number.isNaN(instant)) return null;
  return dayIn(zone, instant) === day && clockIn(zone, instant) === clock
    ? new Date(instant)
    : null;
}

export const skippedByDaylightSaving = 'Daylight saving skips that time. Choose another.';
