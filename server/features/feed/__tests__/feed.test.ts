import { expect } from 'vitest';
import { test } from '@server/__tests__/college';

async function titlesOf(member, query) {
  const { items, nextCursor } = await member.call('GET /feed', { query });
  const titles = items.map(item => item.title);
  return nextCursor
    ? [...titles, ...(await titlesOf(member, { ...query, cursor: nextCursor }))]
    : titles;
}

async function post(staff, title) {
  const [forum] = (await staff.call('GET /forums')).items;
  const pinned = title.startsWith('pin');
  return title.startsWith('thread')
    ? staff.call('POST /forums/:id/threads', { params: forum, body: { title, body: 'Words' } })
    : staff.call('POST /news', {
        body: { title, body: 'Words', status: 'published', isAnnouncement: pinned, pinned },
      });
}

test('a new college has one forum and an empty feed', async ({ resident }) => {
  expect(await resident.call('GET /feed')).toEqual({ items: [], nextCursor: null });
  expect((await resident.call('GET /forums')).items).toMatchObject([
    { name: 'General', lastPostAt: null },
  ]);
});

test('pinned items lead, then the newest, at any page size and filter', async ({
  college,
  resident,
  staff,
}) => {
  const posted = [];
  for (const [minute, title] of [
    'pin 1',
    'thread 1',
    'pin 2',
    'news 1',
    'thread 2',
    'news 2',
  ].entries()) {
    college.setTime(`2027-03-01T00:0${minute}:00Z`);
    posted.push(await post(staff, title));
  }
  for (const limit of [1, 2, 3, 20]) {
    expect(await titlesOf(resident, { limit })).toEqual([
      'pin 2',
      'pin 1',
      'news 2',
      'thread 2',
      'news 1',
      'thread 1',
    ]);
    expect(await titlesOf(resident, { limit, filter: 'news' })).toEqual([
      'pin 2',
      'pin 1',
      'news 2',
      'news 1',
    ]);
    expect(await titlesOf(resident, { limit, filter: 'forums' })).toEqual(['thread 2', 'thread 1']);
  }
  await staff.call('PATCH /news/:id', { params: posted[0], body: { pinned: false } });
  expect((await titlesOf(resident)).at(-1)).toBe('pin 1');
});

test('items from the same instant each appear once', async ({ college, staff }) => {
  college.setTime('2027-03-01T00:00:00.123Z');
  const titles = ['news 1', 'news 2', 'news 3', 'thread 1', 'thread 2', 'thread 3'];
  for (const title of titles) await post(staff, title);
  expect((await titlesOf(staff, { limit: 2 })).sort()).toEqual(titles);
});
