import { expect } from 'vitest';
import { listen, refusal, statusOf, test } from '@server/__tests__/college';

const change = (admin, { id }, body) => admin.call('PATCH /users/:id', { params: { id }, body });
const enrol = (admin, email) =>
  admin.call('POST /users', { body: { name: 'Zoë Ng', email, role: 'resident' } });

test.for([{ role: 'resident' }, { active: false }])(
  '%o ends sessions and sockets at once, and every feature hears of it',
  async (body, { college, admin, staff }) => {
    const heard = [];
    college.runtime.features.push({
      routes: [],
      onStandingChange: async (_tx, c) => heard.push(c),
    });
    const { socket } = await listen(college, staff);
    await change(admin, staff, { name: 'Samuel Lee', role: 'staff', room: '' });
    expect(await staff.call('GET /me')).toMatchObject({ name: 'Samuel Lee', room: null });

    await change(admin, staff, body);
    expect(await statusOf(staff.call('GET /me'))).toBe(401);
    await expect.poll(() => socket.connected).toBe(false);
    const before = { role: 'staff', active: true };
    expect(heard).toEqual([{ memberId: staff.id, before, after: { ...before, ...body } }]);
  }
);

test('only admins change members, and deactivation is reversible', async ({
  college,
  admin,
  staff,
  neighbour,
}) => {
  expect(await statusOf(change(staff, neighbour, { active: false }))).toBe(403);
  await change(admin, neighbour, { active: false });
  await expect(college.signIn(neighbour.email)).rejects.toThrow('not enrolled');
  await change(admin, neighbour, { active: true });
  expect(await statusOf(neighbour.call('GET /me'))).toBe(401);
  expect((await college.signIn(neighbour.email)).id).toBe(neighbour.id);
});

test('the last active admin stays, even when two step down together', async ({
  college,
  admin,
}) => {
  for (const body of [{ role: 'staff' }, { active: false }])
    expect((await refusal(change(admin, admin, body))).code).toBe('last_admin');
  expect(await statusOf(admin.call('POST /users/:id/retire', { params: admin }))).toBe(409);

  const other = await college.enrol({ role: 'admin' });
  const outcomes = await Promise.allSettled(
    [admin, other].map(one => change(one, one, { role: 'staff' }))
  );
  expect(outcomes.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
});

test('an address can be corrected only until the first sign-in', async ({ admin, neighbour }) => {
  const zoe = await enrol(admin, 'zeo@college.example');
  expect(await statusOf(change(admin, zoe, { email: neighbour.email }))).toBe(409);
  expect(await statusOf(change(admin, zoe, { email: 'zoe@mail.example' }))).toBe(422);
  expect((await change(admin, zoe, { email: 'Zoe@college.example' })).email).toBe(
    'zoe@college.example'
  );
  const moved = change(admin, neighbour, { email: 'other@college.example' });
  expect((await refusal(moved)).code).toBe('address_fixed');
});

test('retiring frees the address for a new account, and the old one never opens again', async ({
  college,
  admin,
  neighbour,
}) => {
  await admin.call('POST /users/:id/retire', { params: neighbour });
  expect(await statusOf(neighbour.call('GET /me'))).toBe(401);
  expect((await refusal(change(admin, neighbour, { active: true }))).code).toBe('retired');
  const successor = await enrol(admin, neighbour.email);
  expect((await college.signIn(neighbour.email)).id).toBe(successor.id);
});

test('admins find members by address too, the unlisted and deactivated included', async ({
  admin,
  neighbour,
}) => {
  await change(admin, neighbour, { active: false, directoryVisible: false });
  const found = async query =>
    (await admin.call('GET /users', { query })).items.map(user => user.name);
  for (const query of [{ q: neighbour.email }, { q: 'dang' }, { filter: 'inactive' }])
    expect(await found(query)).toEqual(['Linh Đặng']);
  expect(await found({ filter: 'residents' })).toEqual(['Mia Thompson']);
});

test('only admins read the audit trail, newest first', async ({
  college,
  admin,
  staff,
  neighbour,
}) => {
  await change(admin, neighbour, { role: 'staff' });
  college.setTime(Date.now() + 1000);
  await enrol(admin, 'zoe@college.example');
  expect(await statusOf(staff.call('GET /audit'))).toBe(403);
  const promotion = {
    actor: { id: admin.id },
    summary: 'Changed the role of Linh Đặng from Resident to Staff',
  };
  expect((await admin.call('GET /audit')).items).toMatchObject([
    { action: 'user.enrolled' },
    promotion,
  ]);
  expect(
    (await admin.call('GET /audit', { query: { memberId: neighbour.id } })).items
  ).toMatchObject([promotion]);
});

test("a staff account's address never moves, since a case may name it as a reader", async ({
  admin,
}) => {
  const zoe = await enrol(admin, 'zoe@college.example');
  for (const role of ['staff', 'resident']) {
    await change(admin, zoe, { role });
    expect((await refusal(change(admin, zoe, { email: 'mine@college.example' }))).code).toBe(
      'address_fixed'
    );
  }
});
