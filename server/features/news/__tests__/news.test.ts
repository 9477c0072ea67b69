import { expect } from 'vitest';
import { inboxOf, listen, refusal, statusOf, test } from '@server/__tests__/college';
import { auditEntries } from '../../audit/tables';

const publish = (staff, fields) =>
  staff.call('POST /news', {
    body: {
      title: 'Water off',
      body: 'From **9 am** to [noon](https://college.example) &amp; beyond',
      status: 'published',
      ...fields,
    },
  });
const change = (staff, { id }, body) => staff.call('PATCH /news/:id', { params: { id }, body });

test('a draft is unknown to residents until it is published', async ({
  college,
  resident,
  staff,
}) => {
  const { heard } = await listen(college, resident);
  const draft = await publish(staff, { status: 'draft', isAnnouncement: true });
  expect(await statusOf(resident.call('GET /news/:id', { params: draft }))).toBe(404);
  expect([
    (await resident.call('GET /feed')).items,
    await inboxOf(resident),
    await heard(),
  ]).toEqual([[], [], []]);

  await change(staff, draft, { status: 'published' });
  expect((await resident.call('GET /feed')).items).toMatchObject([
    { id: draft.id, type: 'announcement', excerpt: 'From 9 am to noon & beyond' },
  ]);
});

test('announcements notify others once, and plain news notifies nobody', async ({
  resident,
  staff,
}) => {
  await publish(staff);
  const announcement = await publish(staff, { isAnnouncement: true });
  const edited = await change(staff, announcement, { title: 'Water back on' });
  expect(edited.publishedAt).toBe(announcement.publishedAt);
  expect(await inboxOf(resident)).toMatchObject([
    {
      category: 'announcements',
      title: 'Water off',
      link: `/news/${announcement.id}`,
      readAt: null,
    },
  ]);
  expect(await inboxOf(staff)).toEqual([]);
});

test('withdrawing or deleting an announcement takes it out of inboxes', async ({
  resident,
  staff,
}) => {
  await change(staff, await publish(staff, { isAnnouncement: true }), { status: 'draft' });
  await staff.call('DELETE /news/:id', { params: await publish(staff, { isAnnouncement: true }) });
  expect(await inboxOf(resident)).toEqual([]);
  expect((await staff.call('GET /manage/counts')).newsDrafts).toBe(1);
});

test('only announcements can be pinned', async ({ staff }) => {
  expect((await refusal(publish(staff, { pinned: true }))).fields).toEqual({
    pinned: 'Only announcements can be pinned',
  });
  const pinned = await publish(staff, { isAnnouncement: true, pinned: true });
  expect((await change(staff, pinned, { isAnnouncement: false })).pinned).toBe(false);
});

test('staff actions go into the audit trail', async ({ college, staff }) => {
  const { id } = await publish(staff);
  expect(await college.db.select().from(auditEntries)).toMatchObject([
    { actorId: staff.id, action: 'news.published', recordId: id, summary: 'Published “Water off”' },
  ]);
});
