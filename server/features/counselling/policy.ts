// An appointment, even the fact of it, is known only to its member and its counsellor.

import type { Actor } from '@server/platform/scope';

interface Parties {
  userId: string;
  counsellorId: string;
}

/** Someone who has lost the role no longer reads the notes that were written to them. */
export const isItsCounsellor = (member: Actor, { counsellorId }: Parties) =>
  member.role === 'counsellor' && member.id === counsellorId;

export const visibleTo = (member: Actor) => (appointment: Parties) =>
  appointment.userId === member.id || isItsCounsellor(member, appointment);
