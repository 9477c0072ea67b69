import { expect, onTestFinished } from 'vitest';
import { inboxOf, test, withDevice } from '@server/__tests__/college';
import { relaySender } from '@server/platform/push';
import { startPushRelay } from '../../../../dev/server/push-relay';
import { pushTokens } from '../tables';

const announce = (staff, fields) =>
  staff.call('POST /news', {
    body: {
      title: 'Water off',
      body: 'Until noon',
      status: 'published',
      isAnnouncement: true,
      ...fields,
    },
  });

async function withRelay(college) {
  const relay = await startPushRelay();
  onTestFinished(relay.stop);
  college.runtime.push = relaySender(relay.origin, 'au.verandah.app');
  return relay;
}

test('turning a category off stops its pushes, but not its inbox or safety', async ({
  college,
  resident,
  staff,
}) => {
  await withDevice(resident);
  await resident.call('PATCH /me', { body: { notifyPrefs: { announcements: false } } });
  await announce(staff);
  await announce(staff, { title: 'Gas leak', isSafety: true });
  expect(await college.pushes()).toMatchObject([{ title: 'Gas leak', channel: 'safety' }]);
  expect(await inboxOf(resident)).toHaveLength(2);
});

test('a device belongs to the last member to register it, until they sign out', async ({
  college,
  resident,
  staff,
  admin,
}) => {
  const body = { token: 'shared-phone', platform: 'android' };
  await resident.call('PUT /me/push-token', { body });
  await staff.call('PUT /me/push-token', { body });
  await announce(staff);
  expect(await college.pushes()).toEqual([]);
  await staff.call('DELETE /auth/session');
  await announce(admin);
  expect(await college.pushes()).toEqual([]);
});

test('reading marks one link, or everything, for that member alone', async ({
  resident,
  neighbour,
  staff,
}) => {
  const unread = async member => (await member.call('GET /notifications/unread')).count;
  const [{ id }] = await Promise.all([announce(staff), announce(staff), announce(staff)]);
  await resident.call('PUT /notifications/read', { body: { link: `/news/${id}` } });
  expect(await unread(resident)).toBe(2);
  await resident.call('PUT /notifications/read');
  expect([await unread(resident), await unread(neighbour)]).toEqual([0, 3]);
});

test('the relay gets the shape that each platform needs, and dead tokens are dropped', async ({
  college,
  resident,
  neighbour,
  staff,
}) => {
  const relay = await withRelay(college);
  await Promise.all([withDevice(resident, 'ios'), withDevice(neighbour, 'android')]);
  relay.tokenErrors
    .set(`device-${resident.id}`, 'BadDeviceToken')
    .set(`device-${neighbour.id}`, 'Requested entity was not found.');
  const link = `/news/${(await announce(staff)).id}`;
  await college.pushes();

  const words = { title: 'Water off', message: 'Until noon' };
  expect(relay.received.sort((a, b) => a.platform - b.platform)).toEqual([
    {
      tokens: [`device-${resident.id}`],
      platform: 1,
      topic: 'au.verandah.app',
      sound: 'default',
      ...words,
      data: { body: { link } },
    },
    {
      tokens: [`device-${neighbour.id}`],
      platform: 2,
      priority: 'high',
      data: { ...words, channelId: 'announcements', body: JSON.stringify({ link }) },
    },
  ]);
  expect(await college.db.select().from(pushTokens)).toMatchObject([{ userId: resident.id }]);
});

test('a push that the relay fails is sent later, once', async ({ college, resident, staff }) => {
  const relay = await withRelay(college);
  relay.behaviour.mode = 'failing';
  await withDevice(resident);
  await announce(staff);
  await college.pushes();
  relay.behaviour.mode = 'working';
  for (const seconds of [20, 40]) {
    college.setTime(Date.now() + seconds * 1000);
    await college.pushes();
    expect(relay.received).toHaveLength(1);
  }
});

test('admins are told when pushes are not set up, or fail for a platform, until one gets through', async ({
  college,
  resident,
  staff,
  admin,
}) => {
  const health = () => admin.call('GET /manage/push');
  college.runtime.push = null;
  expect((await health()).isSetUp).toBe(false);

  const relay = await withRelay(college);
  await withDevice(resident);
  relay.tokenErrors.set(`device-${resident.id}`, 'InvalidProviderToken');
  await announce(staff);
  await college.pushes();
  expect(await health()).toMatchObject({ isSetUp: true, outages: [{ platform: 'ios' }] });
  relay.tokenErrors.clear();
  await announce(staff);
  await college.pushes();
  expect((await health()).outages).toEqual([]);
});

test('a change of role clears the inbox of what the new role may not see', async ({
  college,
  resident,
  counsellor,
  admin,
}) => {
  const { id: slotId } = await counsellor.call('POST /slots', {
    body: { startsAt: '2060-03-01T00:00:00Z', durationMin: 50 },
  });
  await resident.call('POST /appointments', { body: { slotId } });
  const params = await counsellor.call('POST /roll-calls', { body: { message: 'Drill' } });
  await resident.call('PUT /roll-calls/:id/answer', { params, body: { answer: 'need_help' } });
  async function titlesAs(role) {
    await admin.call('PATCH /users/:id', { params: counsellor, body: { role } });
    return (await inboxOf(await college.signIn(counsellor.email))).map(({ title }) => title);
  }
  expect(await titlesAs('counsellor')).toEqual(['Mia Thompson needs help', 'New appointment']);
  expect(await titlesAs('staff')).toEqual(['Mia Thompson needs help']);
  expect(await titlesAs('resident')).toEqual([]);
});
