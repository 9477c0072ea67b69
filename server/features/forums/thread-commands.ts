import { and, eq } from 'drizzle-orm';
import type { ThreadChange, ThreadInput } from '@domain/contract/forums';
import { threadAbilities } from '@domain/rules/forums';
import { excerptOf } from '@domain/rules/text';
import { arg, only, prepared } from '@server/platform/database/prepared';
import { forbidden, found } from '@server/platform/http/refusal';
import type { Tx } from '@server/platform/scope';
import { viewerArgs } from '../accounts/policy';
import { auditVerb } from '../audit/record';
import { loadForum } from './forum-queries';
import { hintReaders } from './hints';
import { visible } from './policy';
import { addPost } from './reply';
import { threadMutes, threads } from './tables';

const insertThread = prepared(db =>
  db
    .insert(threads)
    .values({
      forumId: arg('forumId'),
      title: arg('title'),
      excerpt: arg('excerpt'),
      authorId: arg('authorId'),
      createdAt: arg('now'),
      lastPostAt: arg('now'),
    })
    .returning({ threadId: threads.id })
);

const lockThread = prepared(db =>
  db
    .select()
    .from(threads)
    .where(and(eq(threads.id, arg('threadId')), visible(threads)))
    .for('update')
);

export async function startThread(tx: Tx, forumId: string, { title, body }: ThreadInput) {
  const { db, member, now } = tx;
  await loadForum(tx, forumId);
  const { threadId } = only(
    await insertThread(db, { forumId, title, excerpt: excerptOf(body), authorId: member.id, now })
  );
  await addPost(tx, { threadId, position: 0, body });
  tx.emit('everyone', 'feed:updated', { threadId, forumId });
  return threadId;
}

async function setMuted({ db, member }: Tx, threadId: string, muted: boolean) {
  const mute = and(eq(threadMutes.threadId, threadId), eq(threadMutes.userId, member.id));
  if (muted)
    await db.insert(threadMutes).values({ threadId, userId: member.id }).onConflictDoNothing();
  else await db.delete(threadMutes).where(mute);
}

export async function changeThread(tx: Tx, threadId: string, { locked, muted }: ThreadChange) {
  const thread = found(await lockThread(tx.db, { threadId, ...viewerArgs(tx.member) }), 'thread');
  if (muted !== undefined) await setMuted(tx, threadId, muted);
  if (locked !== undefined) {
    if (!threadAbilities(tx.member, thread).lock) throw forbidden('Only staff can lock a thread');
    await tx.db.update(threads).set({ locked }).where(eq(threads.id, threadId));
    const verb = locked ? 'Locked' : 'Unlocked';
    await auditVerb(tx, 'thread', threadId, verb, `“${thread.title}”`);
    hintReaders(tx, [thread], 'thread:updated', { threadId, forumId: thread.forumId });
  }
  return threadId;
}
