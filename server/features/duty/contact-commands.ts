import { eq } from 'drizzle-orm';
import type { ContactInput } from '@domain/contract/duty';
import { found } from '@server/platform/http/refusal';
import type { Tx } from '@server/platform/scope';
import { auditVerb } from '../audit/record';
import { emergencyContacts as contacts } from './tables';

async function record(tx: Tx, verb: string, rows: (typeof contacts.$inferSelect)[]) {
  const { id, name, phone } = found(rows, 'contact');
  await auditVerb(tx, 'contact', id, verb, `the emergency contact ${name} (${phone})`);
  tx.emit('everyone', 'duty:updated');
  return id;
}

export const createContact = async (tx: Tx, input: ContactInput) =>
  record(tx, 'Added', await tx.db.insert(contacts).values(input).returning());

export const changeContact = async (tx: Tx, id: string, input: ContactInput) =>
  record(
    tx,
    'Changed',
    await tx.db.update(contacts).set(input).where(eq(contacts.id, id)).returning()
  );

export const deleteContact = async (tx: Tx, id: string) =>
  record(tx, 'Removed', await tx.db.delete(contacts).where(eq(contacts.id, id)).returning());
