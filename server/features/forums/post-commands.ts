// Editing, hiding and deleting posts.

import { and, eq, not, sql } from 'drizzle-orm';
import type { PostChange } from '@domain/contract/forums';
import { maySee, postAbilities } from '@domain/rules/forums';
import { excerptOf } from '@domain/rules/text';
import { arg, args, only, prepared } from '@server/platform/database/prepared';
import { countOf } from '@server/platform/database/presented';
import { forbidden, found, notFound } from '@server/platform/http/refusal';
import type { Tx } from '@server/platform/scope';
import { audit } from '../audit/record';
import { retract } from '../notifications/notify';
import { hintReaders } from './telling';
import { posts, threads } from './tables';

const byId = eq(posts.id, arg('id'));
const selectPost = prepared(db => db.select().from(posts).where(byId));
const lockThreadOfPost = prepared(db =>
  db
    .select()
    .from(threads)
    .where(eq(threads.id, db.select({ id: posts.threadId }).from(posts).where(byId)))
    .for('update')
);

const deleteReply = prepared(db => db.delete(posts).where(byId));
const updateWords = prepared(db =>
  db
    .update(posts)
    .set(args('body', 'editedAt', 'deleted'))
    .where(byId)
);

const itsThread = eq(threads.id, arg('threadId'));
const inItsThread = eq(posts.threadId, arg('threadId'));
const shownReplies = and(inItsThread, sql`${posts.position} > 0`, not(posts.hidden));

const updateExcerpt = prepared(db => db.update(threads).set(args('excerpt')).where(itsThread));

/** Also tells how many posts still stand, hidden ones included. */
const recount = prepared(db =>
  db
    .update(threads)
    .set({
      replyCount: countOf(posts, shownReplies),
      lastPostAt: sql`coalesce((select max(${posts.createdAt}) from ${posts} where ${shownReplies}), ${threads.createdAt})`,
    })
    .where(itsThread)
    .returning({ standing: countOf(posts, and(inItsThread, not(posts.deleted))) })
);

/** A thread's lock covers its posts, so the post is read only once that is held. */
export async function lockPost(tx: Tx, id: string) {
  const { member } = tx;
  const thread = found(await lockThreadOfPost(tx, { id }), 'post');
  const post = found(await selectPost(tx, { id }), 'post');
  if (!maySee(member, thread) || !maySee(member, post)) throw notFound('post');
  return { thread, post, isOpening: post.position === 0, can: postAbilities(member, post) };
}

type LockedPost = Awaited<ReturnType<typeof lockPost>>;

function hint(tx: Tx, { thread, post, isOpening }: LockedPost, seenAs = [thread, post]) {
  const ids = { threadId: thread.id, forumId: thread.forumId };
  hintReaders(tx, seenAs, 'thread:updated', ids);
  if (isOpening) hintReaders(tx, seenAs, 'feed:updated', ids);
}

async function postIdsIn({ db }: Tx, threadId: string) {
  const rows = await db.select({ id: posts.id }).from(posts).where(eq(posts.threadId, threadId));
  return rows.map(row => row.id);
}

async function rewrite(tx: Tx, locked: LockedPost, change: Partial<LockedPost['post']>) {
  const post = { ...locked.post, ...change };
  await updateWords(tx, post);
  if (locked.isOpening) await updateExcerpt(tx, { ...post, excerpt: excerptOf(post.body) });
}

export async function setHidden(tx: Tx, locked: LockedPost, hidden: boolean) {
  const { thread, post, isOpening, can } = locked;
  if (!can.hide) throw forbidden('Only staff can hide or show a post');
  if (hidden === post.hidden) return;

  await tx.db.update(posts).set({ hidden }).where(eq(posts.id, post.id));
  if (isOpening) await tx.db.update(threads).set({ hidden }).where(eq(threads.id, thread.id));
  else await recount(tx, post);
  if (hidden) await retract(tx, isOpening ? await postIdsIn(tx, thread.id) : [post.id]);

  const summary = `${hidden ? 'Hid' : 'Restored'} a post in “${thread.title}”`;
  await audit(tx, hidden ? 'post.hidden' : 'post.restored', post.id, summary);
  // Everyone who could see it before, or can now, needs to refetch.
  hint(tx, locked, isOpening ? [] : [thread]);
}

export async function changePost(tx: Tx, id: string, { body, hidden }: PostChange) {
  const locked = await lockPost(tx, id);
  if (body !== undefined && !locked.can.edit) throw forbidden('Only its author can edit a post');
  if (body !== undefined && body !== locked.post.body) {
    await rewrite(tx, locked, { body, editedAt: tx.now });
    hint(tx, locked);
  }
  if (hidden !== undefined) await setHidden(tx, locked, hidden);
  return id;
}

export async function deletePost(tx: Tx, id: string) {
  const locked = await lockPost(tx, id);
  const threadId = locked.thread.id;
  if (!locked.can.delete) throw forbidden('Only its author can delete a post');

  if (locked.isOpening) await rewrite(tx, locked, { body: '', editedAt: null, deleted: true });
  else await deleteReply(tx, { id });

  const { standing } = only(await recount(tx, { threadId }));
  if (!standing) await tx.db.delete(threads).where(eq(threads.id, threadId));
  await retract(tx, [id]);
  hint(tx, locked);
}
