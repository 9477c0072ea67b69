import fc from 'fast-check';
import { expect } from 'vitest';
import { contract } from '@domain/contract';
import { errorBody, id } from '@domain/contract/fields';
import { pathOf } from '../../dev/api-client';
import { accessTable, ok } from './access-table';
import { test } from './college';
import { brokenBodies, longestFor, oddCursors, oddFiles, oddValues } from './odd-input';
import { gatherCast, setScene } from './scene';
import { takeSnapshot } from './snapshot';

const numRuns = Number(process.env.INPUTS_PER_FIELD ?? 10);
let seed = Number(process.env.INPUT_SEED ?? 1);
const sample = arbitrary => [
  ...new Set(fc.sample(fc.noBias(arbitrary), { numRuns, seed: seed++ })),
];

// Node itself turns away an address of over 16 kB.
const inAddress = value =>
  typeof value === 'string' ? value.slice(0, 1000).toWellFormed() : JSON.stringify(value);

/** The valid request, with one part at a time made odd. */
function* variationsOf(key, input, ids) {
  const { query, body, upload } = contract[key];
  const varied = (part, name) => value => ({ ...input, [part]: { ...input[part], [name]: value } });
  yield { ...varied('query', 'unknown[a]')('b'), headers: { 'Idempotency-Key': 'ÿ'.repeat(300) } };
  for (const [, name] of key.matchAll(/:(\w+)/g)) {
    // An empty or dotted segment would be another route.
    const segments = sample(oddValues(id, ids))
      .map(inAddress)
      .filter(value => value && !/^\.+$/.test(value));
    yield* segments.map(varied('params', name));
  }
  for (const [name, rule] of Object.entries(query?.shape ?? {})) {
    yield* sample(
      name === 'cursor' ? fc.oneof(oddCursors, oddCursors, fc.string()) : oddValues(rule, ids)
    )
      .map(inAddress)
      .map(varied('query', name));
  }
  if (upload) yield* sample(oddFiles(input.file)).map(file => ({ ...input, file }));
  if (body) {
    for (const [name, rule] of Object.entries(
      body.shape ?? { [Object.keys(input.body)[0]]: body.valueType }
    )) {
      yield* [...sample(oddValues(rule, ids)), ...longestFor(rule)].map(varied('body', name));
    }
  }
  if (body || upload)
    yield* sample(brokenBodies(JSON.stringify(input.body ?? {}))).map(bytes => ({
      ...input,
      bytes,
    }));
}

const mayWrite = (key, { params = {}, body }) =>
  (!key.startsWith('GET') || key.includes('/auth')) &&
  id.optional().safeParse(params.id).success &&
  contract[key].body?.safeParse(body).success !== false;

test(
  'no input gives a 5xx, a partial write or an answer outside the contract',
  { timeout: 40_000 * numRuns },
  async ({ college, annotate }) => {
    const { server, cast } = await gatherCast(college);
    const scene = await setScene(college, cast);
    const ids = Object.values(scene).flatMap(record => record.id ?? []);
    const snapshot = await takeSnapshot(college.db);
    const tally = { accepted: 0, refused: 0 };

    const send = ({ raw, token }, key, input) =>
      'bytes' in input
        ? fetch(server.origin + pathOf(key, input), {
            method: key.split(' ')[0],
            headers: {
              Authorization: `Bearer ${token}`,
              'Content-Type': input.file ? 'multipart/form-data; boundary=a' : 'application/json',
            },
            body: input.bytes,
          })
        : raw(key, input);

    /** Tells whether it was refused. */
    async function check(caller, key, input) {
      const response = await send(caller, key, input);
      const text = await response.text();
      const refused = response.status >= 400;
      const label = `${key} ${pathOf(key, input).slice(0, 200)} ${JSON.stringify(input.bytes ?? input.file ?? input.body)?.slice(0, 300)}`;
      tally[refused ? 'refused' : 'accepted']++;

      expect.soft(response.status, label).toBeLessThan(500);
      if (refused) expect.soft(errorBody.safeParse(JSON.parse(text)).error, label).toBeUndefined();
      else if (contract[key].response) {
        const answer = JSON.parse(text);
        expect
          .soft(contract[key].response.safeParse(answer), label)
          .toEqual({ success: true, data: answer });
      }
      return refused;
    }

    for (const { key, expected, input: valid } of accessTable(scene)) {
      const caller = cast[Object.keys(expected).find(name => expected[name] === ok) ?? 'staff'];
      const inputs = [...variationsOf(key, valid, ids)];
      const writing = inputs.filter(input => mayWrite(key, input));
      const batches = [
        inputs.filter(input => !writing.includes(input)),
        ...writing.map(input => [input]),
      ];
      for (const batch of batches) {
        const refusals = await Promise.all(batch.map(input => check(caller, key, input)));
        if (!(await snapshot.hasChanged())) continue;
        expect.soft(refusals, `A read or a refusal wrote something: ${key}`).toEqual([false]);
        await snapshot.restore();
      }
    }
    expect(Math.min(tally.accepted, tally.refused)).toBeGreaterThan(500);
    await annotate(`${tally.accepted} inputs accepted and ${tally.refused} refused`);
  }
);
