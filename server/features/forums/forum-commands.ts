import { eq, sql } from 'drizzle-orm';
import type { ForumChange, ForumInput } from '@domain/contract/forums';
import { onBreach } from '@server/platform/database/faults';
import { only } from '@server/platform/database/prepared';
import { found, taken } from '@server/platform/http/refusal';
import type { Tx } from '@server/platform/scope';
import { audit } from '../audit/record';
import { forums } from './tables';

const refuseTakenName = onBreach('forums_name', () =>
  taken('name', 'There is already a forum with that name')
);

/** The order runs from 0 without gaps, so changes to the list take turns. Reads carry on. */
async function lockForums({ db }: Tx) {
  await db.execute(sql`lock table ${forums} in share row exclusive mode`);
  return db.select().from(forums).orderBy(forums.order);
}

export async function createForum(tx: Tx, input: ForumInput) {
  const order = (await lockForums(tx)).length;
  const { id } = only(
    await tx.db
      .insert(forums)
      .values({ ...input, order })
      .returning()
      .catch(refuseTakenName)
  );
  await audit(tx, 'forum.created', id, `Created the forum “${input.name}”`);
  tx.emit('everyone', 'forums:updated');
  return id;
}

export async function changeForum(tx: Tx, id: string, change: ForumChange) {
  const all = await lockForums(tx);
  const forum = {
    ...found(
      all.filter(row => row.id === id),
      'forum'
    ),
    ...change,
  };
  await tx.db.update(forums).set(forum).where(eq(forums.id, id)).catch(refuseTakenName);

  const ids = all
    .map(row => row.id)
    .filter(other => other !== id)
    .toSpliced(forum.order, 0, id);
  await tx.db
    .update(forums)
    .set({ order: sql`array_position(${sql.param(ids)}::uuid[], ${forums.id}) - 1` });
  await audit(tx, 'forum.changed', id, `Changed the forum “${forum.name}”`);
  tx.emit('everyone', 'forums:updated');
  return id;
}
