import { expect } from 'vitest';
import { cutOff } from '../../dev/server/databases';
import { listen, statusOf, test, withDevice } from './college';

const body = { title: 'Water off', body: 'Until noon', status: 'published', isAnnouncement: true };

test('while the database is away the answer is 503, and afterwards clients are made to catch up', async ({
  college,
  staff,
}) => {
  const { socket, heard } = await listen(college, staff);
  await heard();
  const reopen = await cutOff(college.databaseUrl);
  for (const key of ['GET /health', 'GET /feed']) expect(await statusOf(staff.call(key))).toBe(503);
  expect(await statusOf(staff.call('POST /news', { body }))).toBe(503);
  await reopen();
  await expect.poll(() => socket.connected).toBe(false);
  expect((await staff.call('GET /feed')).items).toEqual([]);
});

test('a relay that hangs holds up nobody, and a batch that was never settled is sent later', async ({
  college,
  staff,
  resident,
}) => {
  const { push } = college.runtime;
  let answer;
  college.runtime.push = { send: () => new Promise(resolve => (answer = resolve)) };
  await withDevice(resident);
  await staff.call('POST /news', { body });
  await expect.poll(() => answer).toBeDefined();
  await resident.call('PUT /notifications/read');

  const sent = [];
  const other = await college.addServer({
    push: { send: async messages => (sent.push(...messages), []) },
  });
  await other.jobs.run('send pushes');
  expect(sent).toEqual([]);
  college.setTime(Date.now() + 31_000);
  await other.jobs.run('send pushes');
  expect(sent).toHaveLength(1);
  college.runtime.push = push;
  answer([]);
});

test('when the relay fails partway through many pushes, none is sent twice', async ({
  college,
  staff,
}) => {
  await college.jobs.stop();
  const tokens = [];
  let requests = 0;
  college.runtime.push = {
    async send(messages) {
      if (++requests === 2 || messages.length > 100) throw new Error('Refused');
      tokens.push(...messages.map(({ token }) => token));
      return [];
    },
  };
  await college.db.execute(`
    insert into users (name, email, role) select n, n || '@college.example', 'resident' from generate_series(1, 70) n;
    insert into sessions (token_digest, user_id, role, expires_at) select id, id, role, '2099-01-01' from users where name ~ '^\\d';
    insert into push_tokens select id::text || n, 'ios', user_id, id from sessions, generate_series(1, 3) n where role = 'resident'`);
  await staff.call('POST /news', { body });
  await college.pushes();
  college.setTime(Date.now() + 20_000);
  await college.pushes();
  expect([tokens.length, new Set(tokens).size]).toEqual([210, 210]);
});
