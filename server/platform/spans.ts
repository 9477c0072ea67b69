// Checks the times of an event or a shift, and works out those of its weekly repeats.

import {
  daysBetween,
  daysFrom,
  daysLater,
  daysOf,
  wholeDays,
  type Span,
} from '@domain/rules/calendar';
import { DAY, dayIn, formatDay, shiftDay } from '@domain/rules/college-time';
import { LONGEST_DAYS } from '@domain/rules/events';
import { invalid } from './http/refusal';

export function checkedSpan(
  zone: string,
  { startsAt, endsAt, allDay }: Span<Date> & { allDay?: boolean }
) {
  if (endsAt <= startsAt) throw invalid('endsAt', 'The end must be after the start');
  if (+endsAt - +startsAt > LONGEST_DAYS * DAY)
    throw invalid('endsAt', 'It can last at most a year');
  return allDay ? wholeDays(zone, daysOf(zone, { startsAt, endsAt })) : { startsAt, endsAt };
}

export function repeatedAfter(zone: string, span: Span<Date>, days: number) {
  const repeated = daysLater(zone, span, days);
  if (repeated) return checkedSpan(zone, repeated);
  const day = formatDay(shiftDay(dayIn(zone, span.startsAt), days), 'd MMMM');
  throw invalid('startsAt', `Daylight saving skips the start or end on ${day}`);
}

/** `field` is the input that a refusal of the repeat is shown beside. */
export function weeklySpans(
  zone: string,
  span: Span<Date>,
  { until, skip = [], field }: { until: string; skip?: string[]; field: string }
) {
  const first = dayIn(zone, span.startsAt);
  if (until < first) throw invalid(field, 'Choose a date after the first one');
  if (daysBetween(first, until) > LONGEST_DAYS) throw invalid(field, 'Repeat for at most a year');
  const days = daysFrom(first, until, 7);
  const stray = skip.find(day => !days.includes(day));
  if (stray) throw invalid(field, `There is no session on ${formatDay(stray, 'd MMMM')} to skip`);
  const kept = days.filter(day => !skip.includes(day));
  if (!kept.length) throw invalid(field, 'Keep at least one week');
  return kept.map(day => repeatedAfter(zone, span, daysBetween(first, day)));
}
