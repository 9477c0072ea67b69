import { expect } from 'vitest';
import { inboxOf, listen, statusOf, test } from '@server/__tests__/college';
import {
  changePost,
  changeThread,
  deletePost,
  postsIn,
  reload,
  reply,
  startThread,
} from './conversation';

test('only its author edits or deletes a post, and an edit is marked', async ({
  resident,
  neighbour,
  admin,
}) => {
  const thread = await startThread(neighbour);
  const post = await reply(resident, thread);
  for (const other of [neighbour, admin]) {
    expect(await statusOf(changePost(other, post, { body: 'Mine now' }))).toBe(403);
    expect(await statusOf(deletePost(other, post))).toBe(403);
  }
  expect((await changePost(resident, post, { body: post.body })).editedAt).toBeNull();
  expect(await changePost(resident, post, { body: 'Taken?' })).toMatchObject({
    body: 'Taken?',
    editedAt: expect.any(String),
  });
  expect((await reload(resident, thread)).replyCount).toBe(1);
});

test('a post holds up to 5,000 characters', async ({ resident }) => {
  const thread = await startThread(resident);
  expect((await reply(resident, thread, 'é'.repeat(5000))).body).toHaveLength(5000);
  expect(await statusOf(reply(resident, thread, 'é'.repeat(5001)))).toBe(422);
});

test('simultaneous replies are all counted, and page in one order', async ({ resident }) => {
  const thread = await startThread(resident);
  await Promise.all(
    Array.from({ length: 30 }, (_, index) => reply(resident, thread, `Reply ${index}`))
  );
  const first = await resident.call('GET /threads/:id/posts', { params: thread });
  const second = await resident.call('GET /threads/:id/posts', {
    params: thread,
    query: { cursor: first.nextCursor },
  });
  expect(new Set([...first.items, ...second.items].map(post => post.id)).size).toBe(31);
  expect([
    first.items[0].isOpening,
    second.nextCursor,
    (await reload(resident, thread)).replyCount,
  ]).toEqual([true, null, 30]);
});

test('a reply lifts a thread in its forum, but not in the feed', async ({ resident }) => {
  const older = await startThread(resident, 'Older');
  await startThread(resident, 'Newer');
  await reply(resident, older);
  const { items } = await resident.call('GET /forums/:id/threads', {
    params: { id: older.forumId },
  });
  expect(items.map(thread => thread.title)).toEqual(['Older', 'Newer']);
  expect((await resident.call('GET /feed')).items.map(item => item.title)).toEqual([
    'Newer',
    'Older',
  ]);
});

test('a reply notifies the author and earlier posters, unless they muted it', async ({
  college,
  resident,
  neighbour,
  staff,
}) => {
  const { heard } = await listen(college, resident);
  const thread = await startThread(resident);
  const post = await reply(neighbour, thread);
  await changeThread(resident, thread, { muted: true });
  await reply(staff, thread);
  expect(await inboxOf(resident)).toMatchObject([
    { category: 'forum_replies', title: 'Linh Đặng replied', link: `/threads/${thread.id}` },
  ]);
  expect(await inboxOf(neighbour)).toMatchObject([{ title: 'Sam Lee replied' }]);
  expect(await inboxOf(staff)).toEqual([]);
  expect(await heard()).toContainEqual([
    'post:new',
    { threadId: thread.id, postId: post.id, forumId: thread.forumId },
  ]);
});

test('staff lock a thread, which refuses new replies but answers a retried one', async ({
  resident,
  staff,
}) => {
  const thread = await startThread(resident);
  const send = () =>
    resident.call('POST /threads/:id/posts', {
      params: thread,
      body: { body: 'Mine' },
      headers: { 'Idempotency-Key': 'k' },
    });
  const { id } = await send();
  expect(await statusOf(changeThread(resident, thread, { locked: true }))).toBe(403);
  await changeThread(staff, thread, { locked: true });
  expect(await statusOf(reply(resident, thread))).toBe(409);
  expect((await send()).id).toBe(id);
  expect(await reload(resident, thread)).toMatchObject({ replyCount: 1, can: { reply: false } });
});

test('deleting an opening post leaves its replies under a marker, until they go too', async ({
  resident,
  neighbour,
}) => {
  const thread = await startThread(resident);
  const answer = await reply(neighbour, thread);
  await deletePost(resident, (await postsIn(resident, thread))[0]);
  expect(await postsIn(neighbour, thread)).toMatchObject([
    { deleted: true, body: '' },
    { id: answer.id },
  ]);
  expect(await reload(neighbour, thread)).toMatchObject({ excerpt: '', replyCount: 1 });

  await deletePost(neighbour, answer);
  expect(await statusOf(reload(resident, thread))).toBe(404);
  expect(await inboxOf(resident)).toEqual([]);
});

test('staff add, rename and order forums', async ({ staff }) => {
  const { lastPostAt } = await startThread(staff);
  await staff.call('POST /forums', { body: { name: 'Sport' } });
  const study = await staff.call('POST /forums', { body: { name: 'Study', description: 'Notes' } });
  expect(
    await statusOf(staff.call('PATCH /forums/:id', { params: study, body: { name: 'SPORT' } }))
  ).toBe(409);
  await staff.call('PATCH /forums/:id', { params: study, body: { name: 'Study help', order: 0 } });
  expect((await staff.call('GET /forums')).items).toMatchObject([
    { name: 'Study help', description: 'Notes', order: 0, lastPostAt: null },
    { name: 'General', order: 1, lastPostAt },
    { name: 'Sport', order: 2 },
  ]);
});
