// Who may do what with an appointment, and when.

import { HOUR, type Instant } from './college-time';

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

/** `mark` is attended or no-show. Either can be corrected to the other. */
export const appointmentAbilities = (
  asCounsellor: boolean,
  { state, startsAt }: { state: AppointmentState; startsAt: Instant },
  now: Date
) => ({
  cancel: state === 'booked' && (asCounsellor || !isShortNotice(startsAt, now)),
  mark: asCounsellor && state !== 'cancelled',
});
