import { and, eq } from 'drizzle-orm';
import type { ThreadChange, ThreadInput } from '@domain/contract/forums';
import { threadAbilities } from '@domain/rules/forums';
import { excerptOf } from '@domain/rules/text';
import { onBreach } from '@server/platform/database/faults';
import { arg, args, callerId, callTime, only, prepared } from '@server/platform/database/prepared';
import { forbidden, found, notFound } from '@server/platform/http/refusal';
import type { Tx } from '@server/platform/scope';
import { auditVerb } from '../audit/record';
import { hintReaders } from './telling';
import { visible } from './policy';
import { addPost } from './reply';
import { threadMutes, threads } from './tables';

const insertThread = prepared(db =>
  db
    .insert(threads)
    .values({
      ...args('forumId', 'title', 'excerpt'),
      authorId: callerId,
      createdAt: callTime,
      lastPostAt: callTime,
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

const mute = prepared(db =>
  db
    .insert(threadMutes)
    .values({ ...args('threadId'), userId: callerId })
    .onConflictDoNothing()
);

const unmute = prepared(db =>
  db
    .delete(threadMutes)
    .where(and(eq(threadMutes.threadId, arg('threadId')), eq(threadMutes.userId, callerId)))
);

const refuseUnknownForum = onBreach('threads_forum_id_forums_id_fk', () => notFound('forum'));

export async function startThread(tx: Tx, forumId: string, { title, body }: ThreadInput) {
  const { threadId } = only(
    await insertThread(tx, { forumId, title, excerpt: excerptOf(body) }).catch(refuseUnknownForum)
  );
  await addPost(tx, { threadId, position: 0, body });
  tx.emit('everyone', 'feed:updated', { threadId, forumId });
  return threadId;
}

export async function changeThread(tx: Tx, threadId: string, { locked, muted }: ThreadChange) {
  const thread = found(await lockThread(tx, { threadId }), 'thread');
  if (muted !== undefined) await (muted ? mute : unmute)(tx, { threadId });
  if (locked !== undefined) {
    if (!threadAbilities(tx.member, thread).lock) throw forbidden('Only staff can lock a thread');
    await tx.db.update(threads).set({ locked }).where(eq(threads.id, threadId));
    const verb = locked ? 'Locked' : 'Unlocked';
    await auditVerb(tx, 'thread', threadId, verb, `“${thread.title}”`);
    hintReaders(tx, [thread], 'thread:updated', { threadId, forumId: thread.forumId });
  }
  return threadId;
}
