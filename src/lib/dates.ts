// Every date and time that the app shows, in the college's zone.

import {
  clockIn,
  DAY,
  dayIn,
  formatDay,
  formatIn,
  HOUR,
  instantIn,
  MINUTE,
  shiftDay,
  type Instant,
} from '@domain/rules/college-time';
import { counted } from '@domain/rules/text';
import { useAccount } from '@/store/session.store';

const zone = () => useAccount.getState().me?.college.timeZone ?? 'UTC';

/** `YYYY-MM-DD` */
export const dayOf = (instant: Instant) => dayIn(zone(), instant);
/** `HH:mm` */
export const clockOf = (instant: Instant) => clockIn(zone(), instant);
export const today = () => dayOf(Date.now());
/** Null when daylight saving skips that time. */
export const instantOf = (day: string, clock: string) => instantIn(zone(), day, clock);

const withYearIfOther = (day: string, pattern: string) =>
  formatDay(day, day.slice(0, 4) === today().slice(0, 4) ? pattern : `${pattern} yyyy`);

/** "Wednesday 10 March" */
export const longDay = (day: string) => withYearIfOther(day, 'EEEE d MMMM');
/** "10 Mar" */
export const shortDay = (day: string) => withYearIfOther(day, 'd MMM');
/** "8:15 pm" */
export const timeOf = (instant: Instant) => formatIn(zone(), instant, 'h:mm aaa');
/** "Wed 10 Mar, 8:15 pm" */
export const dayAndTime = (instant: Instant) =>
  `${withYearIfOther(dayOf(instant), 'EEE d MMM')}, ${timeOf(instant)}`;

/** "Wed 10 Mar, 7:00 am to 6:00 pm", with the end's day if it is another. */
export const spanOf = ({ startsAt, endsAt }: { startsAt: Instant; endsAt: Instant }) =>
  `${dayAndTime(startsAt)} to ${(dayOf(startsAt) === dayOf(endsAt) ? timeOf : dayAndTime)(endsAt)}`;

/** The time, with its day unless that is today. */
export const whenOf = (instant: Instant) =>
  (dayOf(instant) === today() ? timeOf : dayAndTime)(instant);

/** How long something has waited: "25 min", "5 h", "3 days". */
export function ageOf(instant: Instant) {
  const age = Date.now() - +new Date(instant);
  if (age < MINUTE) return 'Just now';
  if (age < HOUR) return `${Math.floor(age / MINUTE)} min`;
  return age < DAY ? `${Math.floor(age / HOUR)} h` : counted(Math.floor(age / DAY), 'day');
}

/** When something happened: "14 min", "2 h", "Yesterday", "3 Mar". */
export function recency(instant: Instant) {
  if (Date.now() - +new Date(instant) < DAY) return ageOf(instant);
  const day = dayOf(instant);
  return day === shiftDay(today(), -1) ? 'Yesterday' : shortDay(day);
}
