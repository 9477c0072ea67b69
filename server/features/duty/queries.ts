import { and, eq, gt, lte } from 'drizzle-orm';
import type { Shift } from '@domain/contract/duty';
import type { PageQuery } from '@domain/contract/fields';
import { DAY } from '@domain/rules/college-time';
import type { Db } from '@server/platform/database/connection';
import { oldestFirst, pageLimit } from '@server/platform/database/paging';
import { arg, prepared, type RowOf } from '@server/platform/database/prepared';
import { found } from '@server/platform/http/refusal';
import type { Scope } from '@server/platform/scope';
import { personColumns, presentPerson } from '../accounts/person';
import { users } from '../accounts/tables';
import { emergencyContacts as contacts, shifts } from './tables';

// A week and a night, so that a phone which was online today knows next week's overnight shift.
const KNOWN_AHEAD = 8 * DAY;

const shiftRows = (db: Db) =>
  db
    .select({ shift: shifts, person: personColumns(users) })
    .from(shifts)
    .innerJoin(users, eq(users.id, shifts.userId));

const notEnded = gt(shifts.endsAt, arg('now'));

const selectShift = prepared(db => shiftRows(db).where(eq(shifts.id, arg('id'))));

const selectStartingBy = prepared(db =>
  shiftRows(db)
    .where(and(notEnded, lte(shifts.startsAt, arg('by'))))
    .orderBy(shifts.startsAt, shifts.id)
);

const selectPage = prepared(db =>
  shiftRows(db)
    .where(and(notEnded, oldestFirst.after(shifts.startsAt, shifts.id)))
    .orderBy(shifts.startsAt, shifts.id)
    .limit(pageLimit)
);

const selectContacts = prepared(db =>
  db
    .select({ id: contacts.id, name: contacts.name, phone: contacts.phone, note: contacts.note })
    .from(contacts)
    .orderBy(contacts.position)
);

const presentShift = ({ shift, person }: RowOf<typeof selectShift>): Shift => ({
  id: shift.id,
  person: presentPerson(person),
  phone: shift.phone,
  startsAt: shift.startsAt.toISOString(),
  endsAt: shift.endsAt.toISOString(),
  repeats: shift.seriesId !== null,
});

export const loadShift = async ({ db }: Scope, id: string) =>
  presentShift(found(await selectShift(db, { id }), 'shift'));

export async function listShifts({ db, now }: Scope, query: PageQuery) {
  const rows = await selectPage(db, { now, ...oldestFirst.args(query) });
  return oldestFirst.page(
    rows,
    query,
    ({ shift }) => ({ at: shift.startsAt, id: shift.id }),
    presentShift
  );
}

export async function idsOnDuty({ db, now }: Scope) {
  return (await selectStartingBy(db, { now, by: now })).map(({ person }) => person.id);
}

export const loadContact = async ({ db }: Scope, id: string) =>
  found(
    (await selectContacts(db)).filter(contact => contact.id === id),
    'contact'
  );

export async function loadEmergency({ db, now }: Scope) {
  const by = new Date(+now + KNOWN_AHEAD);
  const [allContacts, rows] = await Promise.all([
    selectContacts(db),
    selectStartingBy(db, { now, by }),
  ]);
  return { contacts: allContacts, shifts: rows.map(presentShift) };
}
