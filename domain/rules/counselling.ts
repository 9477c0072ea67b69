// Who may do what with an appointment, and when.

import { HOUR, MINUTE, type Instant } from './college-time';
import type { Viewer } from './roles';

export const slotStates = ['open', 'booked', 'closed'] as const;
export const appointmentStates = ['booked', 'cancelled', 'attended', 'no_show'] as const;
export type AppointmentState = (typeof appointmentStates)[number];

export const MOST_FUTURE_BOOKINGS = 2;
const NOTICE = 24 * HOUR;

export const slotJustTaken = 'Slot just taken';
export const noticeRule = 'You can cancel only up to 24 hours before the start.';
export const tooLateToCancel = `${noticeRule} If you can't make it, please tell your counsellor.`;
export const bookingLimitReached = `You can hold at most ${MOST_FUTURE_BOOKINGS} future appointments at a time`;

export const isShortNotice = (startsAt: Instant, now: Date) => +new Date(startsAt) - +now < NOTICE;

interface Run {
  startsAt: Date;
  durationMin: number;
  breakMin: number;
  count: number;
}

export const slotTimes = ({ startsAt, durationMin, breakMin, count }: Run) =>
  Array.from({ length: count }, (_, index) => {
    const start = +startsAt + index * (durationMin + breakMin) * MINUTE;
    return { startsAt: new Date(start), endsAt: new Date(start + durationMin * MINUTE) };
  });

interface Parties {
  userId: string;
  counsellorId: string;
}

/** Someone who has lost the role no longer reads the notes that were written to them. */
export const isItsCounsellor = (viewer: Viewer, { counsellorId }: Parties) =>
  viewer.role === 'counsellor' && viewer.id === counsellorId;

/** An appointment, even the fact of it, is known only to its member and its counsellor. */
export const knowsOf = (viewer: Viewer, appointment: Parties) =>
  appointment.userId === viewer.id || isItsCounsellor(viewer, appointment);

/** `mark` is attended or no-show. Either can be corrected to the other. */
export function appointmentAbilities(
  viewer: Viewer,
  appointment: Parties & { state: AppointmentState; startsAt: Instant },
  now: Date
) {
  const { state, startsAt } = appointment;
  const asCounsellor = isItsCounsellor(viewer, appointment);
  return {
    cancel: state === 'booked' && (asCounsellor || !isShortNotice(startsAt, now)),
    mark: asCounsellor && state !== 'cancelled',
  };
}
