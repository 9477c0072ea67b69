import { eq, sql } from 'drizzle-orm';
import type { MeChange } from '@domain/contract/accounts';
import type { Tx } from '@server/platform/scope';
import { attachFiles } from '../files/attachments';
import { users } from './tables';

export async function changeMe(tx: Tx, { notifyPrefs = {}, ...change }: MeChange) {
  const { id } = tx.member;
  await tx.db
    .update(users)
    .set({ ...change, notifyPrefs: sql`${users.notifyPrefs} || ${JSON.stringify(notifyPrefs)}` })
    .where(eq(users.id, id));
  if (change.photoId !== undefined) {
    const fileIds = change.photoId ? [change.photoId] : [];
    await attachFiles(tx, { kind: 'profile', recordId: id, fileIds, field: 'photoId' });
  }
  return id;
}
