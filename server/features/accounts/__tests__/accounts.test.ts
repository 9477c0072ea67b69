import { expect } from 'vitest';
import { DAY } from '@domain/rules/college-time';
import { refusal, statusOf, test } from '@server/__tests__/college';
import { apiClient } from '../../../../dev/api-client';

const signIn = (college, email) =>
  apiClient(college.origin).raw('POST /auth/session', { body: { email } });

test('a test login has a fixed token, which signing in revives', async ({ college, resident }) => {
  await resident.call('DELETE /auth/session');
  expect(await statusOf(resident.call('GET /me'))).toBe(401);
  expect((await (await signIn(college, 'Resident@College.example')).json()).token).toBe(
    resident.token
  );
  expect(await resident.call('GET /me')).toMatchObject({
    role: 'resident',
    directoryVisible: true,
    showEmail: false,
  });
  expect((await signIn(college, 'nobody@college.example')).status).toBe(403);
});

test('regular use keeps a session alive, and long absence ends it', async ({
  college,
  neighbour,
}) => {
  const member = apiClient(
    college.origin,
    (await (await signIn(college, neighbour.email)).json()).token
  );
  for (const days of [100, 200, 300]) {
    college.setTime(Date.now() + days * DAY);
    expect((await member.call('GET /me')).id).toBe(neighbour.id);
  }
  college.setTime(Date.now() + 421 * DAY);
  expect(await statusOf(member.call('GET /me'))).toBe(401);
});

test('each notification choice changes only itself', async ({ resident }) => {
  await Promise.all(
    ['events', 'cases'].map(category =>
      resident.call('PATCH /me', { body: { notifyPrefs: { [category]: false } } })
    )
  );
  expect(await resident.call('PATCH /me', { body: { role: 'admin' } })).toMatchObject({
    role: 'resident',
    notifyPrefs: {
      announcements: true,
      events: false,
      cases: false,
      expenses: true,
      forum_replies: true,
    },
  });
});

test('an admin enrols an address once, and only in a college domain', async ({ admin, staff }) => {
  const body = { name: 'Zoë Ng', email: 'Zoe@College.Example', role: 'resident' };
  expect(await statusOf(staff.call('POST /users', { body }))).toBe(403);
  expect(await admin.call('POST /users', { body })).toMatchObject({
    email: 'zoe@college.example',
    active: true,
  });
  expect(await statusOf(admin.call('POST /users', { body }))).toBe(409);
  expect(
    (await refusal(admin.call('POST /users', { body: { ...body, email: 'zoe@mail.example' } })))
      .fields
  ).toEqual({ email: 'Use an address at college.example' });
});
