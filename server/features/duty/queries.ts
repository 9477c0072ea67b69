import { and, eq, gt, lte, sql } from 'drizzle-orm';
import { DAY } from '@domain/rules/college-time';
import { ascending, paged } from '@server/platform/database/paging';
import { arg, callTime } from '@server/platform/database/prepared';
import { presented } from '@server/platform/database/presented';
import { found } from '@server/platform/http/refusal';
import type { Scope } from '@server/platform/scope';
import { personOf } from '../accounts/person';
import { emergencyContacts as contacts, shifts } from './tables';

// A week and a night, so that a phone which was online today knows next week's overnight shift.
const KNOWN_AHEAD = 8 * DAY;

const shiftFields = {
  id: shifts.id,
  person: personOf(shifts.userId),
  phone: shifts.phone,
  startsAt: shifts.startsAt,
  endsAt: shifts.endsAt,
  repeats: sql<boolean>`${shifts.seriesId} is not null`,
};
const contactFields = {
  id: contacts.id,
  name: contacts.name,
  phone: contacts.phone,
  note: contacts.note,
};

const notEnded = gt(shifts.endsAt, callTime);
const soonestFirst = ascending({ at: shifts.startsAt, id: shifts.id });

const selectShift = presented(shiftFields, select =>
  select.from(shifts).where(eq(shifts.id, arg('id')))
);

const selectStartingBy = presented(shiftFields, select =>
  select
    .from(shifts)
    .where(and(notEnded, lte(shifts.startsAt, arg('by'))))
    .orderBy(...soonestFirst.terms)
);

const selectContact = presented(contactFields, select =>
  select.from(contacts).where(eq(contacts.id, arg('id')))
);

const selectContacts = presented(contactFields, select =>
  select.from(contacts).orderBy(contacts.position)
);

export const loadShift = async (scope: Scope, id: string) =>
  found(await selectShift(scope, { id }), 'shift');

export const listShifts = paged(shiftFields, soonestFirst, (select, after) =>
  select.from(shifts).where(and(notEnded, after))
);

export const idsOnDuty = async (scope: Scope) =>
  (await selectStartingBy(scope, { by: scope.now })).map(({ person }) => person.id);

export const loadContact = async (scope: Scope, id: string) =>
  found(await selectContact(scope, { id }), 'contact');

export async function loadEmergency(scope: Scope) {
  const [allContacts, comingShifts] = await Promise.all([
    selectContacts(scope),
    selectStartingBy(scope, { by: new Date(+scope.now + KNOWN_AHEAD) }),
  ]);
  return { contacts: allContacts, shifts: comingShifts };
}
