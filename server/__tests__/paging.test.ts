import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { contract } from '@domain/contract';
import { hasAccess } from '@domain/rules/roles';
import { testLogins } from '../../dev/college';
import { fixtureFolder, restoreFrom } from '../../dev/server/backups';
import { createScratchDatabase } from '../../dev/server/databases';
import { memberAt, startDevServer } from '../../dev/server/dev-server';

const isList = key => contract[key].response?.shape?.nextCursor;

/** The list as it opens, under each of its filters, and searched. */
function queriesFor({ shape }) {
  const choices = ['filter', 'view', 'status'].flatMap(name =>
    (shape[name]?.unwrap().options ?? []).map(value => ({ [name]: value }))
  );
  return [{}, ...choices].flatMap(query =>
    shape.q ? ['', 't', 'student'].map(q => ({ ...query, q })) : query
  );
}

async function idsByPagesOf(limit, member, key, { params, query }) {
  const ids = [];
  for (let cursor; cursor !== null;) {
    const page = await member.call(key, { params, query: { ...query, limit, cursor } });
    ids.push(...page.items.map(({ id }) => id));
    cursor = page.nextCursor;
  }
  return ids;
}

async function addWhatTheFixtureLacks(staff) {
  await staff.call('POST /roll-calls', { body: { message: 'Drill' } });
  for (const params of (await staff.call('GET /feed', { query: { filter: 'forums' } })).items) {
    const post = (await staff.call('GET /threads/:id/posts', { params })).items.find(
      ({ can }) => can.report
    );
    if (post) await staff.call('POST /posts/:id/reports', { params: post, body: {} });
  }
}

test(
  'every list gives the same records in small pages as in large',
  { timeout: 120_000 },
  async () => {
    const { url, drop } = await createScratchDatabase();
    onTestFinished(drop);
    await restoreFrom(join(fixtureFolder, 'college-1.0.0.dump'), url);
    // Before everything in it, so that all of it is still to come.
    const server = await startDevServer(url, { clock: () => new Date('2020-01-01') });
    onTestFinished(server.stop);

    await addWhatTheFixtureLacks(await memberAt(server.origin, server.db, 'staff@college.example'));

    const lists = Object.keys(contract).filter(isList);
    const turned = new Set();
    for (const { email, role } of testLogins) {
      const member = await memberAt(server.origin, server.db, email);
      for (const key of lists.filter(list => hasAccess(role, contract[list].access))) {
        const parentKey = key.includes('/:id/') && key.split('/:id/')[0];
        const parentList =
          parentKey === 'GET /threads'
            ? ['GET /feed', { query: { filter: 'forums' } }]
            : [parentKey];
        for (const params of parentKey
          ? (await member.call(...parentList)).items.slice(0, 8)
          : [{}]) {
          for (const query of queriesFor(contract[key].query)) {
            const whole = await idsByPagesOf(100, member, key, { params, query });
            const small = Math.ceil(whole.length / 4) || 1;
            expect(
              await idsByPagesOf(small, member, key, { params, query }),
              `${key} ${JSON.stringify(query)}`
            ).toEqual(whole);
            if (whole.length > 1) turned.add(key);
          }
        }
      }
    }
    expect(lists.filter(key => !turned.has(key))).toEqual([]);
  }
);
