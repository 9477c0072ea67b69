// Between an event and the values of its form. The times are named as the API's fields are, so
// that a refusal lands beside them.

import type { CollegeEvent, NewEventInput } from '@domain/contract/events';
import { daysBetween, daysFrom, daysOf, wholeDays } from '@domain/rules/calendar';
import { LONGEST_DAYS } from '@domain/rules/events';
import { clockOf } from '@/lib/dates';
import { dayFrom, instantFrom, numberFrom } from '@/lib/form-values';

export type EventValues = ReturnType<typeof valuesOf>;

export function valuesOf(zone: string, day: string, event?: CollegeEvent) {
  const { first, last } = event ? daysOf(zone, event) : { first: day, last: day };
  const timed = event && !event.allDay;
  return {
    scope: 'this' as 'this' | 'following',
    kind: event?.kind ?? 'event',
    title: event?.title ?? '',
    description: event?.description ?? '',
    allDay: event?.allDay ?? false,
    severalDays: first !== last,
    firstDay: first,
    lastDay: last,
    startsAt: timed ? clockOf(event.startsAt) : '19:00',
    endsAt: timed ? clockOf(event.endsAt) : '20:00',
    placeId: event?.placeId ?? '',
    needsSignup: event?.needsSignup ?? true,
    capacity: String(event?.capacity ?? ''),
    weekly: false,
    /** The day to repeat until. */
    repeat: '',
    skip: [] as string[],
  };
}

function spanOf(zone: string, values: EventValues) {
  const lastField = values.severalDays ? 'lastDay' : 'firstDay';
  const days = wholeDays(zone, {
    first: dayFrom(values, 'firstDay'),
    last: dayFrom(values, lastField),
  });
  // An end at midnight means the end of that day.
  const toMidnight = values.allDay || values.endsAt === '00:00';
  return {
    startsAt: values.allDay
      ? days.startsAt.toISOString()
      : instantFrom(values, 'firstDay', 'startsAt'),
    endsAt: toMidnight ? days.endsAt.toISOString() : instantFrom(values, lastField, 'endsAt'),
  };
}

/** Empty until both days make sense. */
export function weeklyDays(first: string, until: string) {
  const extent = daysBetween(first, until);
  return extent >= 0 && extent <= LONGEST_DAYS ? daysFrom(first, until, 7) : [];
}

export function inputOf(zone: string, values: EventValues): NewEventInput {
  const { kind, title, description, allDay, needsSignup } = values;
  const skip = weeklyDays(values.firstDay, values.repeat).filter(day => values.skip.includes(day));
  return {
    kind,
    title,
    description,
    allDay,
    needsSignup,
    ...spanOf(zone, values),
    placeId: values.placeId || null,
    capacity: needsSignup && values.capacity.trim() ? numberFrom(values, 'capacity') : null,
    repeat: values.weekly ? { until: values.repeat, skip } : undefined,
  };
}

/** Only what was edited, so that following sessions keep whatever else sets them apart. */
export function changesBetween(
  before: NewEventInput,
  after: NewEventInput
): Partial<NewEventInput> {
  return Object.fromEntries(
    Object.entries(after).filter(([field, value]) => value !== before[field as keyof NewEventInput])
  );
}
