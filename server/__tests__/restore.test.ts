import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished } from 'vitest';
import { contract } from '@domain/contract';
import { hasAccess } from '@domain/rules/roles';
import { testLogins } from '../../dev/college';
import { seedDemoCollege } from '../../dev/demo';
import { dumpTo, fixtureFolder, restoreFrom } from '../../dev/server/backups';
import { createOwnedDatabase } from '../../dev/server/databases';
import { memberAt, startDevServer } from '../../dev/server/dev-server';
import { openDatabase } from '../platform/database/connection';
import { createLog } from '../platform/log';
import { test } from './college';
import { everyRow } from './snapshot';

/** Restores as an ordinary owner, notes the rows, and then lets a server migrate them. */
async function restored(file) {
  const { url, drop } = await createOwnedDatabase();
  onTestFinished(drop);
  await restoreFrom(file, url);
  const unmigrated = openDatabase(url, createLog('error'));
  const rows = await everyRow(unmigrated.db).finally(unmigrated.close);
  // Before everything in it, so that no job has anything to clear or close.
  const server = await startDevServer(url, { clock: () => new Date('2020-01-01') });
  onTestFinished(server.stop);
  return { rows, db: server.db, signIn: email => memberAt(server.origin, server.db, email) };
}

const bytesOf = async (member, { id }) =>
  Buffer.from(await (await member.raw('GET /files/:id', { params: { id } })).arrayBuffer());

test(
  'a restored college has the same records and file bytes, and carries on',
  { timeout: 180_000 },
  async ({ college }) => {
    await college.jobs.stop();
    await seedDemoCollege(college.databaseUrl);
    const folder = mkdtempSync(join(tmpdir(), 'verandah-'));
    onTestFinished(() => rmSync(folder, { recursive: true }));
    await dumpTo(join(folder, 'dump'), college.databaseUrl);
    const copy = await restored(join(folder, 'dump'));
    expect(copy.rows.file_chunks.length).toBeGreaterThan(5);
    expect(copy.rows).toEqual(await everyRow(college.db));

    // These need its functions, indexes, collation and sequences as well as its rows.
    const admin = await copy.signIn('admin@college.example');
    for (const room of ['Z10', 'Z9']) {
      await admin.call('POST /users', {
        body: { name: 'Renée Quill', email: `${room}@college.example`, role: 'resident', room },
      });
    }
    expect((await admin.call('GET /directory', { query: { q: 'renee quil' } })).items).toHaveLength(
      2
    );
    const params = await admin.call('POST /roll-calls', { body: { message: 'Drill' } });
    const { items } = await admin.call('GET /roll-calls/:id/entries', {
      params,
      query: { q: 'quill' },
    });
    expect(items.map(({ room }) => room)).toEqual(['Z9', 'Z10']);
    await admin.call('POST /emergency-contacts', { body: { name: 'Last', phone: '1234' } });
    expect((await admin.call('GET /emergency')).contacts.at(-1).name).toBe('Last');
  }
);

test.for(readdirSync(fixtureFolder))('%s opens whole after the migrations', async name => {
  const { rows, db, signIn } = await restored(join(fixtureFolder, name));
  expect(await everyRow(db)).toMatchObject(rows);

  for (const { email, role } of testLogins) {
    const member = await signIn(email);
    for (const [key, { access, response }] of Object.entries(contract)) {
      if (!/^GET [^:]+$/.test(key) || !response || !hasAccess(role, access)) continue;
      const { items = [] } = await member.call(key);
      if (`${key}/:id` in contract)
        await Promise.all(items.map(params => member.call(`${key}/:id`, { params })));
    }
  }
  const [{ roll_call_id: id, user_id: memberId, room }] = rows.roll_call_entries.filter(
    entry => entry.room
  );
  const q = `${room} ${rows.users.find(user => user.id === memberId).name}`;
  const staff = await signIn('staff@college.example');
  expect(
    (await staff.call('GET /roll-calls/:id/entries', { params: { id }, query: { q } })).items
  ).toMatchObject([{ id: memberId }]);

  expect(rows.files.length).toBeGreaterThan(5);
  for (const file of rows.files) {
    const uploader = await signIn(rows.users.find(({ id }) => id === file.uploader_id).email);
    const chunks = rows.file_chunks.filter(
      chunk => chunk.file_id === file.id && chunk.variant === 'full'
    );
    expect((await bytesOf(uploader, file)).toString('hex')).toBe(
      chunks.map(({ bytes }) => bytes.slice(2)).join('')
    );
  }
});
