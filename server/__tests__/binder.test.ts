import { expect } from 'vitest';
import { contract } from '@domain/contract';
import { apiClient } from '../../dev/api-client';
import { startDevServer } from '../../dev/server/dev-server';
import { listen, refusal, statusOf, test } from './college';

const news = { title: 'Formal dinner', body: 'Gowns, please.', status: 'published' };
const keyed = (key, body = news) => ({ body, headers: { 'Idempotency-Key': key } });

test('a route needs a session and its level of access', async ({ college, resident }) => {
  const promoted = apiClient(college.origin, resident.token.replace('.resident.', '.admin.'));
  expect(await statusOf(apiClient(college.origin).call('GET /feed'))).toBe(401);
  expect(await statusOf(promoted.call('GET /feed'))).toBe(401);
  expect(await statusOf(resident.call('POST /news', { body: news }))).toBe(403);
});

test('invalid input names every field at fault', async ({ staff }) => {
  expect(
    await refusal(
      staff.call('POST /news', { body: { title: '  ', body: 'a\0b', status: 'published' } })
    )
  ).toMatchObject({
    status: 422,
    fields: { title: 'Give it a title', body: "This holds a character that can't be saved" },
  });
});

test('a blank query parameter counts as not given', async ({ college, staff }) => {
  college.setTime('2027-03-01T00:00:00Z');
  const times = { startsAt: '2027-03-02T08:00:00Z', endsAt: '2027-03-02T09:00:00Z' };
  const event = await staff.call('POST /events', {
    body: { kind: 'event', title: 'Choir', ...times },
  });
  const query = { from: '', to: '', filter: '', cursor: '', limit: '' };
  expect(await staff.call('GET /events', { query })).toEqual({ items: [event], nextCursor: null });
});

test('broken ids, cursors, limits and bodies are refused', async ({ college, staff }) => {
  const headers = { Authorization: `Bearer ${staff.token}` };
  const post = body => fetch(`${college.origin}/api/v1/news`, { method: 'POST', headers, body });
  expect(await statusOf(staff.call('GET /news/:id', { params: { id: 'seven' } }))).toBe(404);
  expect(await statusOf(staff.call('GET /feed', { query: { cursor: 'nonsense' } }))).toBe(422);
  expect(await statusOf(staff.call('GET /feed', { query: { limit: 101 } }))).toBe(422);
  expect((await fetch(`${college.origin}/api/v1/news/%E0`, { headers })).status).toBe(404);
  expect((await post('{"title":')).status).toBe(422);
  expect((await post(JSON.stringify({ body: 'x'.repeat(600_000) }))).status).toBe(413);
});

test('a repeated Idempotency-Key acts once, also when the repeats arrive together', async ({
  staff,
}) => {
  const answers = await Promise.all(
    [1, 2, 3, 4].map(() => staff.call('POST /news', keyed('once')))
  );
  expect(new Set(answers.map(({ id }) => id)).size).toBe(1);
  expect((await staff.call('GET /feed')).items).toHaveLength(1);
});

test('a key belongs to one member and one route, and a refusal does not use it up', async ({
  staff,
  admin,
}) => {
  expect(await statusOf(staff.call('POST /news', keyed('k', { ...news, pinned: true })))).toBe(422);
  const mine = await staff.call('POST /news', keyed('k'));
  expect((await admin.call('POST /news', keyed('k'))).id).not.toBe(mine.id);
  expect(await statusOf(staff.call('POST /forums', keyed('k', { name: 'Chess' })))).toBe(409);
  expect((await staff.call('GET /forums')).items).toHaveLength(1);
});

test('the rate limit counts each member apart', async ({ college, resident, staff }) => {
  const { origin } = await college.addServer({ rateLimitPerMinute: 2 });
  const statuses = [];
  for (const { token } of [resident, resident, resident, staff])
    statuses.push((await apiClient(origin, token).raw('GET /me')).status);
  expect(statuses).toEqual([200, 200, 429, 200]);
});

test('a failed query is logged without what was written', async ({ college, staff }) => {
  await college.db.execute('alter table news add constraint nothing_fits check (false)');
  expect(await statusOf(staff.call('POST /news', { body: news }))).toBe(500);
  expect(college.logLines.join()).toContain('nothing_fits');
  expect(college.logLines.join()).not.toMatch(/Gowns|test-login/);
});

test('the OpenAPI document lists every route', async ({ college }) => {
  const { paths } = await apiClient(college.origin).call('GET /openapi.json');
  expect(Object.values(paths).flatMap(Object.keys)).toHaveLength(Object.keys(contract).length);
  expect(paths['/threads/{id}/posts'].post.responses).toHaveProperty('201');
});

test('socket events cross servers, and signing out closes the socket', async ({
  college,
  resident,
  staff,
}) => {
  const { socket, events } = await listen(await college.addServer(), resident);
  const { id } = await staff.call('POST /news', { body: news });
  await expect.poll(() => events).toContainEqual(['feed:updated', { newsId: id }]);

  await resident.call('DELETE /auth/session');
  await expect.poll(() => socket.connected).toBe(false);
  await expect(listen(college, resident)).rejects.toThrow('signed_out');
});

test('a server that stops still sends its last events to the others', async ({
  college,
  resident,
  staff,
}) => {
  const { events } = await listen(college, resident);
  const leaving = await startDevServer(college.databaseUrl);
  const sent = [];
  while (sent.length < 3) {
    const { id } = await apiClient(leaving.origin, staff.token).call('POST /news', { body: news });
    sent.push(['feed:updated', { newsId: id }]);
  }
  await leaving.stop();
  await expect.poll(() => events).toEqual(expect.arrayContaining(sent));
});

test('a roster under a used key is never reported as imported when it was not', async ({
  admin,
}) => {
  const send = row =>
    admin.call('POST /users/import', {
      query: { apply: 'true' },
      headers: { 'Idempotency-Key': 'roster' },
      file: { name: 'roster.csv', bytes: `Name,Email\n${row}` },
    });
  expect((await send('Al,al@college.example')).added).toHaveLength(1);
  expect((await send('Al,al@college.example')).unchanged).toHaveLength(1);
  for (const row of ['Bo,bo@college.example', 'Bo,nonsense'])
    expect((await refusal(send(row))).code).toBe('key_reused');
});

test('a repeated change to a request acts once, but a new comment in it is kept', async ({
  resident,
  staff,
}) => {
  const params = await resident.call('POST /requests', {
    body: { category: 'it', location: 'Hall', description: 'No Wi-Fi' },
  });
  const start = comment =>
    staff.call('PATCH /requests/:id', {
      params,
      body: { state: 'in_progress', version: params.version, comment },
    });
  for (const comment of ['On my way', 'On my way', 'There at noon']) await start(comment);
  const { timeline } = await resident.call('GET /requests/:id', { params });
  expect(timeline.filter(({ kind }) => kind === 'comment').map(({ body }) => body)).toEqual([
    'On my way',
    'There at noon',
  ]);
});
