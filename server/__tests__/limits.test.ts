import { once } from 'node:events';
import { request } from 'node:http';
import { setTimeout as pause } from 'node:timers/promises';
import { expect } from 'vitest';
import { DAY } from '@domain/rules/college-time';
import { tooIntricate } from '@domain/rules/markdown';
import { sessions } from '../features/accounts/tables';
import { pdfOfSize, upload } from '../features/files/__tests__/samples';
import { notifications } from '../features/notifications/tables';
import { idempotencyKeys } from '../platform/tables';
import { listen, refusal, statusOf, test } from './college';

const news = { title: 'Ball', body: 'Soon', status: 'published', isAnnouncement: true };

test('Markdown that would overflow or stall its reader is refused, and a long handbook is not', async ({
  staff,
}) => {
  const page = { ...news, section: 'handbook' };
  const wideTable = `${'|a'.repeat(10_000)}\n${'|-'.repeat(10_000)}\n${'b\n'.repeat(25_000)}`;
  const deepEmphasis = `${'*a '.repeat(500)}b${' a*'.repeat(500)}`;
  for (const body of [
    '>'.repeat(5000),
    `${'- '.repeat(49_000)}a`,
    wideTable,
    deepEmphasis,
    '=\n'.repeat(2001),
    '~http://'.repeat(12_000),
  ]) {
    for (const key of ['POST /news', 'POST /documents']) {
      expect((await refusal(staff.call(key, { body: { ...page, body } }))).fields).toEqual({
        body: tooIntricate,
      });
    }
  }
  const chapter =
    '## Rules\n\n1. **Guests**\n   - sign in\n     > at the *desk*\n\n|a|b|\n|-|-|\n|c|d|\n\n';
  const body = chapter.repeat(100_000 / chapter.length).trim();
  expect((await staff.call('POST /documents', { body: { ...page, body } })).body).toBe(body);
});

test("a member's unused uploads are capped, and using one makes room", async ({
  college,
  staff,
  resident,
}) => {
  const { id: fileId } = await upload(staff, pdfOfSize());
  await college.db.execute('update files set size = 250 * 1024 * 1024');
  expect(await statusOf(upload(staff, pdfOfSize()))).toBe(429);
  await staff.call('POST /documents', { body: { section: 'guide', title: 'Map', fileId } });
  await upload(staff, pdfOfSize());

  await college.db.execute(`insert into files (uploader_id, name, media_type, size, created_at)
    select '${resident.id}', 'a', 'image/png', 1, now() from generate_series(1, 199)`);
  await upload(resident, pdfOfSize());
  expect(await statusOf(upload(resident, pdfOfSize()))).toBe(429);
});

test("a member's sockets are capped in number and rate, and one that speaks is closed", async ({
  college,
  resident,
  staff,
}) => {
  const open = () => listen(college, resident);
  const [{ socket }] = await Promise.all(Array.from({ length: 50 }, open));
  await expect(open()).rejects.toThrow('too_many');
  await once(socket.emit('hello'), 'disconnect');
  await once((await open()).socket.emit('hello'), 'disconnect');

  for (let count = 52; count < 300; count++)
    await once((await open()).socket.emit('hello'), 'disconnect');
  await expect(open()).rejects.toThrow('too_many');
  await listen(college, staff);
});

test('a socket closes even when word of its ended session is lost', async ({
  college,
  resident,
}) => {
  const { socket, heard } = await listen(college, resident);
  await heard();
  await college.db.delete(sessions);
  await college.jobs.run('close stale sockets');
  await expect.poll(() => socket.connected).toBe(false);
});

test('a request whose body arrives after its session has ended is refused', async ({
  college,
  admin,
}) => {
  const leaver = await college.enrol({ role: 'admin' });
  const slow = request(`${college.origin}/api/v1/users/${leaver.id}`, {
    method: 'PATCH',
    headers: { Authorization: `Bearer ${leaver.token}` },
  });
  const answered = once(slow, 'response');
  slow.write('{"role":');
  await pause(300);
  await admin.call('PATCH /users/:id', { params: leaver, body: { role: 'resident' } });
  await pause(1100);
  slow.end('"admin"}');
  expect((await answered)[0].resume().statusCode).toBe(401);
});

test('old keys, sessions and notifications are cleared, each in its time', async ({
  college,
  staff,
}) => {
  await staff.call('POST /news', { body: news, headers: { 'Idempotency-Key': 'once' } });
  await college.db.update(sessions).set({ expiresAt: new Date(Date.now() + 120 * DAY) });
  async function keptAfter(days) {
    college.setTime(Date.now() + days * DAY);
    for (const job of ['old idempotency keys', 'expired sessions', 'old notifications'])
      await college.jobs.run(`clear ${job}`);
    return Promise.all(
      [idempotencyKeys, sessions, notifications].map(table => college.db.$count(table))
    );
  }
  expect(await keptAfter(6)).toEqual([1, 1, 3]);
  expect(await keptAfter(8)).toEqual([0, 1, 3]);
  expect(await keptAfter(121)).toEqual([0, 0, 3]);
  expect(await keptAfter(181)).toEqual([0, 0, 0]);
});
