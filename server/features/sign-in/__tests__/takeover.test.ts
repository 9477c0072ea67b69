import { generateKeyPairSync } from 'node:crypto';
import fc from 'fast-check';
import { expect } from 'vitest';
import { statusOf, test } from '@server/__tests__/college';
import { takeSnapshot } from '@server/__tests__/snapshot';
import { transact } from '@server/platform/runtime';
import { admit } from '../admission';
import { appRequest, withCollegeLogin } from './login';

const email = 'resident@college.example';
const denied = { error: 'access_denied', state: 'app-state' };

test('an ID token with a wrong issuer, audience, nonce, time or signature is refused', async ({
  college,
}) => {
  const { provider, logIn } = await withCollegeLogin(college);
  const forgeries = [
    { claims: { iss: 'https://login.college.example' } },
    { claims: { aud: 'another-app' } },
    { claims: { nonce: 'another-login' } },
    { claims: { exp: 1_000_000_000 } },
    { key: generateKeyPairSync('rsa', { modulusLength: 2048 }).privateKey },
    { header: { alg: 'none' } },
  ];
  for (const forgery of forgeries) {
    provider.forge(forgery);
    expect(await logIn({ email }), JSON.stringify(forgery)).toEqual(denied);
  }
  provider.forge({});
  expect(await logIn({ email })).toHaveProperty('code');
});

test("the provider's answer counts once, soon, and only with its own state and code", async ({
  college,
}) => {
  const { logIn } = await withCollegeLogin(college);
  const altered = (name, value) => logIn({ email }, url => url.searchParams.set(name, value));
  let answer;
  expect(await logIn({ email }, url => (answer = new URL(url)))).toHaveProperty('code');
  expect(await logIn({ email }, url => (url.search = answer.search))).toEqual({ error: 'expired' });
  expect(await altered('state', 'another')).toEqual({ error: 'expired' });
  expect(await altered('code', answer.searchParams.get('code'))).toEqual(denied);
  expect(await altered('iss', 'https://login.college.example')).toEqual(denied);
  expect(await logIn({ email }, () => college.setTime(Date.now() + 16 * 60_000))).toEqual({
    error: 'expired',
  });
});

test('look-alike domains and return addresses are refused', async ({ college }) => {
  const { api, server, signIn } = await withCollegeLogin(college);
  for (const domain of [
    'notcollege.example',
    'mail.college.example',
    'college.example.',
    'cоllege.example',
    'other.example@college.example',
  ]) {
    await college.enrol({ email: `a@${domain}` });
    expect(await statusOf(signIn(`a@${domain}`)), domain).toBe(403);
  }
  for (const redirect_uri of [
    'verandah://sign-in/',
    'verandah://sign-in?a',
    `${server.origin}@other.example/sign-in`,
    `${server.origin}/sign-in/../a`,
    '//other.example/sign-in',
  ]) {
    expect(
      (await api.raw('GET /auth/authorize', { query: { ...appRequest, redirect_uri } })).status
    ).toBe(422);
  }
});

test("no sequence of admin actions opens a member's account to another login", async ({
  college,
  admin,
  resident,
  counsellor,
}) => {
  const addresses = [resident.email, counsellor.email, 'spare@college.example'];
  const unlessRefused = error => {
    if (!(error.status < 500)) throw error;
  };
  const logIn = (authId, email) =>
    transact(college.runtime, null, tx => admit(tx, { authId, email })).catch(unlessRefused);
  for (const member of [resident, counsellor]) await logIn(member.id, member.email);
  // As after a change of provider, when only the address ties an account to its member.
  const unbound = await college.enrol();
  const guarded = [resident.id, counsellor.id, unbound.id];
  const snapshot = await takeSnapshot(college.db);

  const actions = [
    ({ id, email }) => admin.call('PATCH /users/:id', { params: { id }, body: { email } }),
    ({ id, role, active }) =>
      admin.call('PATCH /users/:id', { params: { id }, body: { role, active } }),
    ({ id, ...body }) =>
      admin.call('PATCH /users/:id', {
        params: { id },
        body: { ...body, authId: null, firstSignInAt: null },
      }),
    ({ id }) => admin.call('POST /users/:id/retire', { params: { id } }),
    ({ id, active }) => admin.call('POST /users/standing', { body: { ids: [id], active } }),
    body => admin.call('POST /users', { body: { ...body, name: 'New' } }),
    ({ id, email, role }) =>
      admin.call('POST /users/import', {
        query: { apply: 'true' },
        file: {
          name: 'a.csv',
          bytes: `id,name,email,role\n${id},${resident.name},${email.toUpperCase()},${role}`,
        },
      }),
  ];
  const step = fc.record({
    act: fc.constantFrom(...actions),
    id: fc.constantFrom(...guarded),
    email: fc.constantFrom(...addresses),
    role: fc.constantFrom('resident', 'counsellor'),
    active: fc.boolean(),
  });
  const opened = new Set();
  for (const steps of fc.sample(fc.array(step, { minLength: 8, maxLength: 8 }), {
    seed: 8,
    numRuns: 25,
  })) {
    for (const { act, ...input } of steps) {
      await act(input).catch(unlessRefused);
      for (const address of addresses) opened.add((await logIn(`another ${address}`, address))?.id);
    }
    await snapshot.restore();
  }
  expect(guarded.filter(id => opened.has(id))).toEqual([]);
  expect(opened.size).toBeGreaterThan(10);
});
