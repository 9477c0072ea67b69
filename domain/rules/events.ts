// Kinds of event, seats, and when signing up and leaving are open.

import { enUS } from 'date-fns/locale/en-US';
import { daysOf, type Span } from './calendar';
import { formatDay, formatIn, HOUR, type Instant } from './college-time';
import { isStaff, type Role } from './roles';

export const eventKinds = ['event', 'tutorial', 'support_session'] as const;
export type EventKind = (typeof eventKinds)[number];
export const eventStatuses = ['scheduled', 'cancelled'] as const;
export const signupStates = ['confirmed', 'waitlisted', 'cancelled'] as const;
export type SignupState = (typeof signupStates)[number];
export const eventFilters = ['all', 'events', 'tutorials', 'mine'] as const;
export type EventFilter = (typeof eventFilters)[number];

export const REMINDER_LEAD = HOUR;
/** The longest that an event, or a series, may run. */
export const LONGEST_DAYS = 366;

export const kindsShownBy: Record<EventFilter, readonly EventKind[]> = {
  all: eventKinds,
  events: ['event'],
  tutorials: ['tutorial', 'support_session'],
  mine: eventKinds,
};

type MySignup = { state: SignupState } | null;

interface Standing extends Span {
  status: (typeof eventStatuses)[number];
  needsSignup: boolean;
}

const holdsPlace = (signup: MySignup) => signup !== null && signup.state !== 'cancelled';

export const matchesFilter = (
  event: { kind: EventKind; mySignup: MySignup },
  filter: EventFilter
) => (filter === 'mine' ? holdsPlace(event.mySignup) : kindsShownBy[filter].includes(event.kind));

/** Never negative, although a lowered capacity evicts nobody. */
export const seatsLeft = (event: { capacity: number | null; signedUpCount: number }) =>
  Math.max(0, (event.capacity ?? Infinity) - event.signedUpCount);

export const hasPassed = (instant: Instant, now: Date) => +new Date(instant) <= +now;

/** Why not even staff can put someone on an event's list. */
export function listProblem({ status, needsSignup }: Standing) {
  if (status === 'cancelled') return { code: 'cancelled', message: 'This has been cancelled' };
  return needsSignup ? null : { code: 'no_signup', message: 'No need to sign up for this' };
}

const closed = { code: 'signup_closed', message: 'Sign-up closed when this started' };

export const signupProblem = (event: Standing, now: Date) =>
  listProblem(event) ?? (hasPassed(event.startsAt, now) ? closed : null);

export const eventAbilities = (role: Role, event: Standing, mine: MySignup, now: Date) => ({
  signUp: !holdsPlace(mine) && !signupProblem(event, now),
  leave: holdsPlace(mine) && !hasPassed(event.endsAt, now),
  edit: isStaff(role),
});

/** "1st", "12th", "22nd". This locale is the one that date-fns bundles anyway. */
export const ordinal = (position: number) => enUS.localize.ordinalNumber(position);

export const waitlistedAt = (position: number) => `You're ${ordinal(position)} on the waitlist`;

/** For notifications: "Wed 10 Mar, 8:15 pm". */
export const startInWords = (zone: string, event: Span & { allDay?: boolean }) =>
  event.allDay
    ? formatDay(daysOf(zone, event).first, 'EEE d MMM')
    : formatIn(zone, event.startsAt, 'EEE d MMM, h:mm aaa');
