// Months, whole days and weekly repeats. Days are `YYYY-MM-DD` and months `YYYY-MM`.

import { TZDate } from '@date-fns/tz';
import { clockIn, DAY, dayIn, instantIn, shiftDay, type Instant } from './college-time';

export interface Span<Time = Instant> {
  startsAt: Time;
  endsAt: Time;
}

export const daysBetween = (from: string, to: string) => (Date.parse(to) - Date.parse(from)) / DAY;

/** From `first` to `last`, every `step` days. */
export const daysFrom = (first: string, last: string, step = 1) =>
  Array.from({ length: Math.floor(daysBetween(first, last) / step) + 1 }, (_, index) =>
    shiftDay(first, index * step)
  );

export const monthOf = (day: string) => day.slice(0, 7);

export const shiftMonth = (month: string, by: 1 | -1) => monthOf(shiftDay(`${month}-15`, by * 30));

/** A month's weeks, Monday to Sunday, filled out with its neighbours' days. */
export function weeksOf(month: string) {
  const first = `${month}-01`;
  const firstMonday = shiftDay(first, -((new Date(first).getUTCDay() + 6) % 7));
  const last = shiftDay(`${shiftMonth(month, 1)}-01`, -1);
  return daysFrom(firstMonday, last, 7).map(monday => daysFrom(monday, shiftDay(monday, 6)));
}

function dayStartIn(zone: string, day: string) {
  const date = new Date(day);
  return new Date(+new TZDate(date.getUTCFullYear(), date.getUTCMonth(), date.getUTCDate(), zone));
}

/** Something that ends at midnight doesn't reach into the next day. */
export const daysOf = (zone: string, { startsAt, endsAt }: Span) => ({
  first: dayIn(zone, startsAt),
  last: dayIn(zone, +new Date(endsAt) - 1),
});

export function wholeDays(zone: string, { first, last }: { first: string; last: string }) {
  return { startsAt: dayStartIn(zone, first), endsAt: dayStartIn(zone, shiftDay(last, 1)) };
}

/** The same wall-clock times some days on, or null when daylight saving skips either. */
export function daysLater(zone: string, span: Span<Date>, days: number): Span<Date> | null {
  const move = (at: Date) =>
    days ? instantIn(zone, shiftDay(dayIn(zone, at), days), clockIn(zone, at)) : at;
  const [startsAt, endsAt] = [move(span.startsAt), move(span.endsAt)];
  return startsAt && endsAt && { startsAt, endsAt };
}
