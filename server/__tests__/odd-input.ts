// Generators of input that a route doesn't expect.

import fc from 'fast-check';
import { z } from 'zod';
import { highestId, lowestId } from '../platform/database/paging';

const texts = [
  ...[
    '',
    ' ',
    '\0',
    'a\ud800',
    '\u202e\u200b\ufeff',
    'é'.normalize('NFD'),
    '\u0301',
    'İıẞ ﷺ ½ ㎒',
    '👩‍👩‍👧',
  ],
  ...[
    "'; --",
    '%_\\',
    '{a,"b}',
    'a:* & !(b) <-> |',
    '=1+1',
    '<b>',
    '../..',
    '$1',
    'a\r\nb: c',
    '__proto__',
  ],
  ...['1970-01-01', '2999-12-31', '0000-01-01', '2027-02-30', '2026-12-31T23:59:60Z', 'infinity'],
  ...['1970-01-01T00:00:00Z', '2999-12-31T23:59:59.999999Z', '2060-10-03T02:30:00+23:59'],
  ...[lowestId, highestId],
];
// One long word that doesn't compress, at each length that some field allows.
const longWords = [60, 100, 200, 512, 1000, 5000, 100_000].map(length =>
  Array.from({ length }, (_, index) => String.fromCharCode(0x4e00 + (index ** 2 % 20_011))).join('')
);
const nestedMarkdown = ['>', '- ', '*', '[!['].map(
  mark => `${mark.repeat(1200)}a${mark.repeat(40)}`
);
const numbers = [
  0,
  -1,
  1,
  0.5,
  5e-324,
  24,
  90,
  480,
  10_000,
  100_000,
  2 ** 31 - 1,
  2 ** 31,
  -(2 ** 31),
  2 ** 53,
  1e308,
];
const shapes = [
  undefined,
  null,
  true,
  false,
  [],
  {},
  [null],
  [[]],
  { length: 1e9 },
  { toString: 1 },
  JSON.parse('{"__proto__":{"a":true}}'),
];

const anything = fc.oneof(fc.jsonValue({ maxDepth: 2 }), fc.string({ unit: 'binary' }), fc.uuid());

/** Half of them pass the field's own rule, and so reach the handler and the database. */
export function oddValues(rule, ids) {
  const choices = z.toJSONSchema(rule, { io: 'input' }).enum ?? [];
  const lists = [...ids.map(id => [id]), ids.slice(0, 3), [ids[0], ids[0]]];
  const odd = [...texts, ...longWords, ...nestedMarkdown, ...numbers, ...shapes, ...choices];
  const passing = values => values.filter(value => rule.safeParse(value).success);
  const takesAnyText = rule.safeParse('any text').success;
  const accepted = passing(takesAnyText ? odd : [...odd, ...ids, ...lists]);
  return fc.oneof(
    { weight: 3, arbitrary: fc.constantFrom(undefined, ...accepted) },
    { weight: 2, arbitrary: fc.constantFrom(...odd) },
    { weight: 1, arbitrary: anything }
  );
}

/** The longest word that a field takes is the one that strains an index. */
export const longestFor = rule => longWords.filter(word => rule.safeParse(word).success).slice(-1);

const cursorKey = {
  at: '2027-01-01T00:00:00Z',
  id: lowestId,
  position: 0,
  rank: 0,
  name: '',
  pinned: true,
  routine: true,
};

export const oddCursors = fc
  .tuple(
    fc.constantFrom(...Object.keys(cursorKey)),
    fc.constantFrom(...texts, ...numbers, ...shapes)
  )
  .map(([part, value]) =>
    Buffer.from(JSON.stringify({ ...cursorKey, [part]: value })).toString('base64url')
  );

export const brokenBodies = valid =>
  fc.oneof(
    fc.nat(valid.length - 1).map(length => valid.slice(0, length)),
    fc.uint8Array(),
    fc.json(),
    fc.constantFrom(
      '{"a":1e999}',
      `\ufeff${valid}`,
      `${'['.repeat(50_000)}${']'.repeat(50_000)}`,
      `"${'a'.repeat(600_000)}"`
    )
  );

export const oddFiles = ({ bytes }) =>
  fc.record({
    name: fc.constantFrom(...texts, longWords[4]),
    bytes: fc
      .tuple(
        fc.nat(bytes.length),
        fc.oneof(fc.uint8Array(), fc.constantFrom(...texts, 'PK\x03\x04', '"')),
        fc.boolean()
      )
      .map(([at, inserted, keepsEnd]) =>
        Buffer.concat(
          [bytes.slice(0, at), inserted, keepsEnd ? bytes.slice(at) : ''].map(part =>
            Buffer.from(part)
          )
        )
      ),
  });
