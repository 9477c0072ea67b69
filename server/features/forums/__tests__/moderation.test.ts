import { expect } from 'vitest';
import { inboxOf, listen, statusOf, test } from '@server/__tests__/college';
import { changePost, deletePost, postsIn, reload, reply, startThread } from './conversation';

const report = (member, post) =>
  member.call('POST /posts/:id/reports', { params: post, body: { reason: 'Unkind' } });
const reportsFor = async member => (await member.call('GET /reports')).items;

test('a hidden reply shows only to staff and its author, and counts for nothing', async ({
  resident,
  neighbour,
  staff,
}) => {
  const thread = await startThread(resident);
  const post = await reply(neighbour, thread);
  expect(await statusOf(changePost(resident, post, { hidden: true }))).toBe(403);
  await changePost(staff, post, { hidden: true });

  expect(await postsIn(resident, thread)).toHaveLength(1);
  expect(await reload(resident, thread)).toMatchObject({
    replyCount: 0,
    lastPostAt: thread.createdAt,
  });
  expect(await inboxOf(resident)).toEqual([]);
  expect(await statusOf(report(resident, post))).toBe(404);
  for (const reader of [neighbour, staff])
    expect((await postsIn(reader, thread))[1].hidden).toBe(true);

  expect((await changePost(neighbour, post, { body: 'Sorry' })).hidden).toBe(true);
  expect(await statusOf(changePost(neighbour, post, { hidden: false }))).toBe(403);
  await changePost(staff, post, { hidden: false });
  expect(await reload(resident, thread)).toMatchObject({
    replyCount: 1,
    lastPostAt: post.createdAt,
  });
});

test('a hidden opening post takes its thread away from other residents', async ({
  college,
  resident,
  neighbour,
  staff,
}) => {
  const thread = await startThread(neighbour);
  await reply(resident, thread);
  await reply(neighbour, thread);
  await changePost(staff, (await postsIn(staff, thread))[0], { hidden: true });
  const { heard } = await listen(college, resident);
  const later = await reply(staff, thread);

  expect((await resident.call('GET /feed')).items).toEqual([]);
  expect(
    (await resident.call('GET /forums/:id/threads', { params: { id: thread.forumId } })).items
  ).toEqual([]);
  expect((await resident.call('GET /forums')).items[0].lastPostAt).toBeNull();
  for (const attempt of [reload, postsIn, reply])
    expect(await statusOf(attempt(resident, thread))).toBe(404);
  expect(await inboxOf(resident)).toEqual([]);
  expect(JSON.stringify(await heard())).not.toContain(later.id);
  for (const reader of [neighbour, staff])
    expect((await reader.call('GET /feed')).items).toMatchObject([{ hidden: true }]);
});

test('a report keeps the text as reported, whatever its author does next', async ({
  resident,
  neighbour,
  staff,
}) => {
  const [post] = await postsIn(resident, await startThread(neighbour));
  await report(resident, post);
  await report(resident, post);
  await changePost(neighbour, post, { body: 'Something kind' });
  expect(await reportsFor(staff)).toMatchObject([
    { body: post.body, postState: 'edited', reason: 'Unkind' },
  ]);
  await deletePost(neighbour, post);
  expect(await reportsFor(staff)).toMatchObject([
    { body: post.body, postState: 'deleted', threadId: null },
  ]);
});

test('hiding from a report closes every report of that post', async ({
  resident,
  neighbour,
  staff,
  admin,
}) => {
  const thread = await startThread(resident);
  const post = await reply(neighbour, thread);
  await Promise.all([report(resident, post), report(admin, post)]);
  expect((await staff.call('GET /manage/counts')).reports).toBe(2);
  await staff.call('POST /reports/:id/close', {
    params: (await reportsFor(staff))[0],
    body: { hidePost: true },
  });
  expect(await reportsFor(staff)).toEqual([]);
  expect(await postsIn(resident, thread)).toHaveLength(1);
});

test('staff neither see nor close a report of their own post', async ({
  resident,
  staff,
  admin,
}) => {
  await report(resident, (await postsIn(resident, await startThread(staff)))[0]);
  expect(await reportsFor(staff)).toEqual([]);
  expect(
    await statusOf(
      staff.call('POST /reports/:id/close', {
        params: (await reportsFor(admin))[0],
        body: { hidePost: false },
      })
    )
  ).toBe(404);
});

test('the second of two staff to close a report is told, and changes nothing', async ({
  resident,
  neighbour,
  staff,
  admin,
}) => {
  const thread = await startThread(resident);
  await report(resident, await reply(neighbour, thread));
  const [params] = await reportsFor(staff);
  const close = (who, hidePost) =>
    who.call('POST /reports/:id/close', { params, body: { hidePost } });
  await close(staff, false);
  expect([await statusOf(close(admin, true)), await statusOf(close(admin, false))]).toEqual([
    409, 409,
  ]);
  expect(await postsIn(resident, thread)).toHaveLength(2);
});
