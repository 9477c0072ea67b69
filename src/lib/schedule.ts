// How events and appointments read in lists and details.

import type { CollegeEvent } from '@domain/contract/events';
import type { Span } from '@domain/rules/calendar';
import { MINUTE } from '@domain/rules/college-time';
import { ordinal, seatsLeft, type EventKind } from '@domain/rules/events';
import { counted } from '@domain/rules/text';
import type { PillProps } from '@/components/ui';
import type { Tone } from '@/theme';
import { dayOf, today } from './dates';

export const kindLooks: Record<EventKind, { label: string; tone: Tone }> = {
  event: { label: 'Event', tone: 'warning' },
  tutorial: { label: 'Tutorial', tone: 'info' },
  support_session: { label: 'Support session', tone: 'info' },
};

const FEW_SEATS = 10;

export function seatsInWords(event: CollegeEvent) {
  const left = seatsLeft(event);
  return left ? `${counted(left, 'seat')} left` : 'Full';
}

/** Whether the event is cancelled, or else where I stand in it. */
export function standingOf({ status, mySignup, myPosition }: CollegeEvent): PillProps | undefined {
  if (status === 'cancelled') return { label: 'Cancelled', tone: 'danger' };
  if (myPosition) return { label: `Waitlist · ${ordinal(myPosition)}`, tone: 'warning' };
  return mySignup?.state === 'confirmed' ? { label: 'Going', tone: 'success' } : undefined;
}

export function scarcityOf(event: CollegeEvent): PillProps | undefined {
  if (!event.can.signUp || seatsLeft(event) > FEW_SEATS) return undefined;
  return { label: seatsInWords(event), tone: seatsLeft(event) ? 'info' : 'neutral' };
}

/** "50 min", "2 h", "3 h 30". */
export function lengthOf({ startsAt, endsAt }: Span<string>) {
  const minutes = Math.round((Date.parse(endsAt) - Date.parse(startsAt)) / MINUTE);
  if (minutes < 120 && minutes !== 60) return `${minutes} min`;
  return `${Math.floor(minutes / 60)} h ${minutes % 60 || ''}`.trim();
}

/** Takes items in order of time. Any that began before today are listed under today. */
export function byDay<Item extends { startsAt: string }>(items: Item[]) {
  const days: { id: string; items: Item[] }[] = [];
  const first = today();
  for (const item of items) {
    const day = dayOf(item.startsAt);
    const id = day < first ? first : day;
    if (days.at(-1)?.id !== id) days.push({ id, items: [] });
    days.at(-1)?.items.push(item);
  }
  return days;
}
