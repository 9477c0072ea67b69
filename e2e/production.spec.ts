import { once } from 'node:events';
import { request as httpRequest } from 'node:http';
import { expect } from '@playwright/test';
import { io } from 'socket.io-client';
import { createOwnedDatabase } from '../dev/server/databases';
import { runCommand, startProcess } from '../dev/server/production-process';
import { test } from './college';

const connect = (origin, { token }, extraHeaders = {}) =>
  new Promise(resolve => {
    const socket = io(origin, {
      auth: { token },
      transports: ['websocket'],
      reconnection: false,
      forceNew: true,
      extraHeaders,
    });
    socket.on('connect', () => resolve(socket)).on('connect_error', () => resolve(socket));
  });

test('without a certificate or a proxy it refuses to start, and names every wrong setting', async ({
  college,
}) => {
  const env = { ...college.env, TLS_PROXY: '', COLLEGE_TIME_ZONE: 'Melbourne' };
  await expect(runCommand(['dist/server/main.js'], env)).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringMatching(/COLLEGE_TIME_ZONE .*\n.*TLS_CERT_FILE /),
  });
});

test('behind a proxy, requests and sockets must have come over TLS, through that proxy', async ({
  college,
}) => {
  const member = await college.member('resident');
  async function outcome({ origin }, protocol) {
    const headers = {
      'X-Forwarded-For': '192.0.2.7',
      ...(protocol && { 'X-Forwarded-Proto': protocol }),
    };
    const socket = await connect(origin, member, headers);
    const { connected } = socket;
    socket.close();
    return [(await fetch(`${origin}/api/v1/health`, { headers })).status, connected];
  }
  expect(await outcome(college, 'https')).toEqual([200, true]);
  expect(await outcome(college, 'http')).toEqual([403, false]);
  expect(await outcome(college, undefined)).toEqual([403, false]);
  const page = await fetch(`${college.origin}/inbox`, {
    headers: { 'X-Forwarded-Proto': 'http' },
    redirect: 'manual',
  });
  expect([page.status, page.headers.get('location')]).toEqual([
    308,
    `${college.env.PUBLIC_URL}/inbox`,
  ]);

  const other = await startProcess({ ...college.env, PORT: '0', TLS_PROXY: '192.0.2.0/24' });
  expect(await outcome(other, 'https').finally(other.stop)).toEqual([403, false]);
});

test('the web app has its security headers, and its assets are compressed and long cached', async ({
  college: { origin },
}) => {
  const page = await fetch(origin);
  expect(Object.fromEntries(page.headers)).toMatchObject({
    'strict-transport-security': expect.stringContaining('max-age=31536000'),
    'content-security-policy': expect.stringContaining("default-src 'self'"),
    'cache-control': 'no-cache',
  });
  const script = new URL(/src="([^"]+-[0-9a-f]{32}\.js)"/.exec(await page.text())[1], origin);
  const { headers } = await fetch(script, { method: 'HEAD', headers: { 'Accept-Encoding': 'br' } });
  expect([headers.get('content-encoding'), headers.get('cache-control')]).toEqual([
    'br',
    'public, max-age=31536000, immutable',
  ]);
  expect((await fetch(script, { headers: { Range: 'bytes=999999999-' } })).status).toBe(416);
  expect((await fetch(`${origin}/%E0`)).status).toBe(400);
  const standIn = await fetch(`${origin}/api/v1/auth/session`, {
    method: 'POST',
    body: '{"email":"admin@college.example"}',
  });
  expect(standIn.status).toBe(422);
});

test('processes that start together on an empty database all come up', async ({ college }) => {
  const { url, drop } = await createOwnedDatabase();
  const starts = await Promise.allSettled(
    [1, 2, 3].map(() => startProcess({ ...college.env, DATABASE_URL: url, PORT: '0' }))
  );
  await Promise.all(starts.map(({ value }) => value?.stop()));
  await drop();
  expect(starts.map(({ status }) => status)).toEqual(['fulfilled', 'fulfilled', 'fulfilled']);
});

test('shutdown finishes a request in flight', async ({ college }) => {
  const staff = await college.member('staff');
  await connect(college.origin, staff);
  const request = httpRequest(`${college.origin}/api/v1/forums`, {
    method: 'POST',
    headers: { Authorization: `Bearer ${staff.token}`, Expect: '100-continue' },
  });
  await once(request, 'continue');
  const stopped = college.server.stop();
  await expect
    .poll(() =>
      staff.raw('GET /health').then(
        () => 'open',
        () => 'closed'
      )
    )
    .toBe('closed');
  const [response] = await once(request.end('{"name":"Chess"}'), 'response');
  expect(response.resume().statusCode).toBe(201);
  expect(await stopped).toBe(0);
  expect((await college.db.execute(`select from forums where name = 'Chess'`)).rowCount).toBe(1);
});

test("the operator's commands promote a member and change the provider, closing sockets at once", async ({
  college,
}) => {
  const admin = (...words) => runCommand(['dist/server/admin.js', ...words], college.env);
  await expect(admin('change-provider')).rejects.toThrow('Commands:');
  await expect(admin('make-admin', 'it@other.example', 'Alex')).rejects.toThrow(
    'Use an address at college.example'
  );

  const [staff, resident] = [await college.member('staff'), await college.member('resident')];
  const sockets = [await connect(college.origin, staff), await connect(college.origin, resident)];
  const connected = () => sockets.map(socket => socket.connected);
  await admin('make-admin', staff.email, staff.name);
  await expect.poll(connected).toEqual([false, true]);
  expect((await college.member('staff')).role).toBe('admin');

  await college.db.execute('update users set auth_id = id');
  await admin('change-provider', '--yes');
  await expect.poll(connected).toEqual([false, false]);
  expect((await resident.raw('GET /me')).status).toBe(401);
  expect((await college.db.execute('select from users where auth_id is not null')).rowCount).toBe(
    0
  );
});
