import { and, eq, gt } from 'drizzle-orm';
import type { PlaceInput } from '@domain/contract/places';
import { counted } from '@domain/rules/text';
import { conflict, found } from '@server/platform/http/refusal';
import type { Tx } from '@server/platform/scope';
import { auditVerb } from '../audit/record';
import { events } from '../events/tables';
import { places } from './tables';

async function record(tx: Tx, verb: string, rows: (typeof places.$inferSelect)[]) {
  const { id, name } = found(rows, 'place');
  await auditVerb(tx, 'place', id, verb, `the place “${name}”`);
  tx.emit('everyone', 'places:updated');
  return id;
}

export const createPlace = async (tx: Tx, input: PlaceInput) =>
  record(tx, 'Added', await tx.db.insert(places).values(input).returning());

export const changePlace = async (tx: Tx, id: string, change: Partial<PlaceInput>) =>
  record(
    tx,
    'Changed',
    await tx.db
      .update(places)
      .set({ id, ...change })
      .where(eq(places.id, id))
      .returning()
  );

export async function deletePlace(tx: Tx, id: string) {
  // The lock keeps an event from taking the place after the count.
  await tx.db.select().from(places).where(eq(places.id, id)).for('update');
  const coming = await tx.db.$count(
    events,
    and(eq(events.placeId, id), eq(events.status, 'scheduled'), gt(events.endsAt, tx.now))
  );
  if (coming) {
    throw conflict(
      'in_use',
      `First move or cancel the ${counted(coming, 'coming event')} at this place`
    );
  }
  await record(tx, 'Removed', await tx.db.delete(places).where(eq(places.id, id)).returning());
}
