// Duty shifts and the numbers that members dial.

import type { Span } from './calendar';

export const emergencyNumber = '000';

export const dialable = (phone: string) => phone.replace('(0)', '').replace(/[^\d+]/g, '');

export const isPhoneNumber = (phone: string) =>
  /^\+?[\d\s().-]+$/.test(phone) && /^\+?\d{3,15}$/.test(dialable(phone));

export const isOnAt = (shift: Span, now: number) =>
  +new Date(shift.startsAt) <= now && now < +new Date(shift.endsAt);
