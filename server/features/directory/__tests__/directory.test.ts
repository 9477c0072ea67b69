import { expect } from 'vitest';
import { statusOf, test } from '@server/__tests__/college';

const search = async (member, q, filter) =>
  (await member.call('GET /directory', { query: { q, filter } })).items.map(card => card.name);
const cardOf = (viewer, { id }) => viewer.call('GET /directory/:id', { params: { id } });

test('a member with visibility off is hidden from residents, but not from staff', async ({
  resident,
  neighbour,
  staff,
}) => {
  await neighbour.call('PATCH /me', { body: { directoryVisible: false } });
  for (const q of ['', 'Linh', 'Lihn', 'E208', 'resident']) {
    expect(await search(resident, q), q).not.toContain('Linh Đặng');
    expect(await search(staff, q), q).toContain('Linh Đặng');
  }
  expect(await statusOf(cardOf(resident, neighbour))).toBe(404);
  expect((await cardOf(staff, neighbour)).directoryVisible).toBe(false);
});

test("the deactivated are in nobody's directory", async ({ admin, neighbour }) => {
  await admin.call('PATCH /users/:id', { params: neighbour, body: { active: false } });
  expect(await search(admin, 'Linh')).toEqual([]);
  expect(await statusOf(cardOf(admin, neighbour))).toBe(404);
});

test('an address shows only if shared, even to admins, and a room only to staff', async ({
  resident,
  neighbour,
  admin,
}) => {
  expect(await cardOf(admin, neighbour)).toMatchObject({ email: null, room: 'E208' });
  expect(await search(admin, neighbour.email)).toEqual([]);
  await neighbour.call('PATCH /me', { body: { showEmail: true } });
  expect(await cardOf(resident, neighbour)).toMatchObject({ email: neighbour.email, room: null });
});

test('residents find a room only by its whole number, once its member has signed in', async ({
  college,
  resident,
  admin,
}) => {
  const body = {
    name: 'Omar Haddad',
    email: 'omar@college.example',
    role: 'resident',
    room: 'W-305',
  };
  await admin.call('POST /users', { body });
  expect(await search(resident, 'W305')).toEqual([]);
  expect(await search(resident, 'Omar')).toEqual([body.name]);
  for (const q of ['W305', 'w3', '305']) expect(await search(admin, q), q).toEqual([body.name]);

  await college.signIn(body.email);
  for (const q of ['w305', 'W 305', 'omar w305'])
    expect(await search(resident, q), q).toEqual([body.name]);
  for (const q of ['W30', '305', 'W306', 'omar w', 'omar w3'])
    expect(await search(resident, q), q).toEqual([]);
});

test('search ignores case, accents, word order and apostrophes, and forgives a slip', async ({
  college,
  resident,
}) => {
  await college.enrol({ name: "Zoë O'Neil", department: 'Fine Arts' });
  await college.enrol({ name: 'Юлия 王小明' });
  for (const q of [
    'zoe',
    'O’Neil',
    'ONEIL ZOË',
    "o'niel",
    'oneill',
    'onell',
    'zoey',
    'arts fine',
    'zo art',
  ])
    expect(await search(resident, q), q).toEqual(["Zoë O'Neil"]);
  for (const q of ['юлия', '王']) expect(await search(resident, q), q).toEqual(['Юлия 王小明']);
  for (const q of ['%', "':* | !(", '\\', 'zoe smith', 'x'.repeat(100)])
    expect(await search(resident, q), q).toEqual([]);
  expect(await search(resident, 'counsellor')).toEqual(['Grace Whitlam']);
  expect(await search(resident, '', 'staff')).toEqual(['Grace Whitlam', 'Helen Marsh', 'Sam Lee']);
});

test('the best match comes first, across pages', async ({ college, resident }) => {
  const expected = ['Zed Law', 'Lawrence Ash', 'Yan Lawson', 'Bo Brief', 'Al Claw'];
  for (const name of expected)
    await college.enrol({ name, department: name === 'Bo Brief' ? 'Law' : null });
  const names = [];
  for (let cursor; cursor !== null;) {
    const page = await resident.call('GET /directory', { query: { q: 'law', limit: 2, cursor } });
    names.push(...page.items.map(card => card.name));
    cursor = page.nextCursor;
  }
  expect(names).toEqual(expected);
});

test('a name comes before a department, even one that would fill the page by itself', async ({
  college,
  resident,
}) => {
  for (const name of ['Aa', 'Ab', 'Ac', 'Ad', 'Ae']) {
    await college.enrol({ name, department: 'Law', directoryVisible: name !== 'Aa' });
  }
  for (const name of ['Zed Lawson', 'Zoe Law']) await college.enrol({ name });
  const pageAt = cursor =>
    resident.call('GET /directory', { query: { q: 'law', limit: 3, cursor } });
  const first = await pageAt(undefined);
  const second = await pageAt(first.nextCursor);
  expect([...first.items, ...second.items].map(({ name }) => name)).toEqual([
    'Zoe Law',
    'Zed Lawson',
    'Ab',
    'Ac',
    'Ad',
    'Ae',
  ]);
});
