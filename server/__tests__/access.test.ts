import { expect } from 'vitest';
import { z } from 'zod';
import { contract } from '@domain/contract';
import { accessTable, ok } from './access-table';
import { listen, test } from './college';
import { gatherCast, setScene } from './scene';
import { takeSnapshot } from './snapshot';

const staff = ['staff', 'confidant', 'counsellor', 'admin'];
const inConfidence = ['owner', 'confidant'];
const ownerAndStaff = ['owner', ...staff];

/** The texts that the scene marks, and who may come across each. */
const privateTexts = {
  counsellingnote: inConfidence,
  limitedcase: inConfidence,
  expensedraft: ['owner'],
  loosefile: ['owner'],
  unsharedaddress: ['owner', 'admin under People'],
  newsdraft: staff,
  reportreason: staff,
  Unlistedname: [...staff, 'admin under People'],
  Ownroom9: [...ownerAndStaff, 'admin under People'],
  ...Object.fromEntries(
    ['hiddenpost', 'hiddenthread', 'ownrequest', 'opencase', 'ownclaim', 'rollcallnote'].map(
      text => [text, ownerAndStaff]
    )
  ),
};

/** Each choice of each filter, alone and with a search for each private text. */
function queriesFor({ query }) {
  const { properties } = z.toJSONSchema(query, { io: 'input' });
  const choices = Object.entries(properties).flatMap(([name, { enum: values = [] }]) =>
    values.map(value => ({ [name]: value }))
  );
  const searches = properties.q ? Object.keys(privateTexts).map(q => ({ q })) : [];
  return [{ limit: 100 }, ...choices, ...searches];
}

test(
  'every route answers each caller as the table says, and nothing private strays',
  { timeout: 240_000 },
  async ({ college, annotate }) => {
    const { server, cast } = await gatherCast(college);
    const members = Object.entries(cast).slice(2);
    const nameOf = id => members.find(([, member]) => member.id === id)?.[0] ?? 'someone else';
    const seen = [];
    const note = (reader, where, what) => seen.push({ reader, where, text: JSON.stringify(what) });

    const sockets = {};
    async function noteEffects(where) {
      // Some rows end sessions, which the snapshot then brings back.
      for (const [name, { socket, events }] of Object.entries(sockets)) {
        note(name, `a socket after ${where}`, events.splice(0));
        if (!socket.connected) delete sockets[name];
      }
      for (const push of (await college.pushes()).splice(0)) {
        note(
          push.channel === 'cases' ? 'a lock screen' : nameOf(push.token.replace('device-', '')),
          `a push after ${where}`,
          push
        );
      }
      const { rows } = await college.db.execute(`
      select user_id as id, json_agg(array[title, body, link]) as lines from notifications
      where user_id::text not like '00000000-%' group by 1
      union all select null, json_agg(array[summary, record_id::text]) from audit_entries where action not like 'user.%'`);
      for (const { id, lines } of rows)
        note(id ? nameOf(id) : 'admin', `an inbox or the audit trail after ${where}`, lines);
    }
    async function connectAll() {
      for (const [name, member] of members) sockets[name] ??= await listen(server, member);
    }
    async function attempt(name, key, input) {
      const response = await cast[name].raw(key, input);
      const reader = name === 'admin' && key.includes(' /users') ? 'admin under People' : name;
      note(reader, key, [[...response.headers], await response.text()]);
      return response.status < 400 ? ok : response.status;
    }

    await connectAll();
    const scene = await setScene(college, cast);
    await noteEffects('the scene');
    const snapshot = await takeSnapshot(college.db);
    const table = accessTable(scene);
    expect([...new Set(table.map(({ key }) => key))].sort()).toEqual(Object.keys(contract).sort());

    for (const { key, expected, input } of table) {
      const answers = {};
      for (const name in cast) {
        answers[name] = await attempt(name, key, input);
        if (answers[name] !== ok) continue;
        if (!key.startsWith('GET')) {
          await noteEffects(key);
          await snapshot.restore();
          await connectAll();
        } else if (contract[key].query && !input.query) {
          await Promise.all(
            queriesFor(contract[key]).map(query => attempt(name, key, { ...input, query }))
          );
        }
      }
      expect.soft(answers, key).toEqual(expected);
    }
    await noteEffects('the table');
    note('the log', 'the log', college.logLines);

    const secrets = {
      ...privateTexts,
      [scene.appointment.id]: inConfidence,
      [scene.limitedCase.id]: inConfidence,
      [scene.draft.id]: ['owner'],
      [scene.newsDraft.id]: staff,
      [scene.request.id]: ownerAndStaff,
      [scene.calendar.secretId]: ['owner'],
      ...Object.fromEntries(members.map(([, { token }]) => [token.split('.')[2], []])),
    };
    for (const [secret, readers] of Object.entries(secrets)) {
      const sightings = seen.filter(({ text }) => text.includes(secret));
      const strays = sightings.filter(({ reader }) => !readers.includes(reader));
      expect
        .soft(
          strays.map(({ reader, where }) => `${reader}: ${where}`),
          secret
        )
        .toEqual([]);
      // Those who may see it did, so the search for it can't have been blind.
      expect.soft(new Set(sightings.map(({ reader }) => reader)), secret).toEqual(new Set(readers));
    }
    for (const member of [cast.resident, cast.staff, cast.admin]) {
      const found = await member.call('GET /directory', { query: { q: 'unsharedaddress' } });
      expect(found.items).toEqual([]);
    }
    await annotate(
      `${Object.keys(contract).length} routes in ${table.length} rows × ${Object.keys(cast).length} callers, and ${Object.keys(secrets).length} secrets sought in ${seen.length} outputs`
    );
  }
);
