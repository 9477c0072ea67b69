import { expect } from 'vitest';
import { refusal, statusOf, test } from '@server/__tests__/college';
import { devCollege } from '../../../../dev/college';
import { identityFrom } from '../identity';
import { appRequest, withCollegeLogin } from './login';

const email = 'resident@college.example';
const notEnrolled = { status: 403, message: 'Your account is not enrolled' };
const failed = { status: 401, message: 'Sign-in failed, try again' };

test('an enrolled member gets a token that carries their id and role', async ({ college }) => {
  const { token, user } = await (
    await withCollegeLogin(college)
  ).signIn('Resident@COLLEGE.example');
  expect(user.email).toBe(email);
  expect(token.split('.').slice(0, 2)).toEqual([user.id, 'resident']);
});

test('unknown, unverified, look-alike and deactivated accounts are not enrolled', async ({
  college,
}) => {
  const { signIn } = await withCollegeLogin(college);
  await college.db.execute(`update users set active = false where role = 'staff'`);
  expect(await refusal(signIn('nobody@college.example'))).toMatchObject(notEnrolled);
  expect(await refusal(signIn('unverified', { email, email_verified: false }))).toMatchObject(
    notEnrolled
  );
  expect(await refusal(signIn('silent', { email }))).toMatchObject(notEnrolled);
  expect(await refusal(signIn('resident@college.example.test'))).toMatchObject(notEnrolled);
  expect(await refusal(signIn('staff@college.example'))).toMatchObject(notEnrolled);
});

test('the first sign-in binds the account to the login, not to the address', async ({
  college,
}) => {
  const { signIn } = await withCollegeLogin(college);
  const { user } = await signIn('first-login', { email, email_verified: true });
  expect(await refusal(signIn('second-login', { email, email_verified: true }))).toMatchObject(
    notEnrolled
  );
  const renamed = await signIn('first-login', {
    email: 'mia@college.example',
    email_verified: true,
  });
  expect(renamed.user).toMatchObject({ id: user.id, email: 'mia@college.example' });
});

test('an Entra token needs no email claim, unless it says that it is unverified', async ({
  college,
}) => {
  const { signIn } = await withCollegeLogin(college);
  const claims = { tid: 'tenant', oid: 'object', preferred_username: email };
  expect(await refusal(signIn('a', { ...claims, email_verified: false }))).toMatchObject(
    notEnrolled
  );
  expect((await signIn('b', claims)).user.email).toBe(email);
});

test('Google must send a college hd', () => {
  const claims = { iss: 'https://accounts.google.com', sub: '1', email, email_verified: true };
  expect(identityFrom(claims, devCollege)).toBeNull();
  expect(identityFrom({ ...claims, hd: 'other.example' }, devCollege)).toBeNull();
  expect(identityFrom({ ...claims, hd: 'college.example' }, devCollege)).toMatchObject({ email });
});

test('a code works once, soon, and only with its verifier', async ({ college }) => {
  const { logIn, redeem } = await withCollegeLogin(college);
  const [stolen, used, late] = [
    await logIn({ email }),
    await logIn({ email }),
    await logIn({ email }),
  ];
  expect(await refusal(redeem(stolen.code, 'w'.repeat(43)))).toMatchObject(failed);
  await redeem(used.code);
  expect(await refusal(redeem(used.code))).toMatchObject(failed);
  college.setTime(Date.now() + 121_000);
  expect(await refusal(redeem(late.code))).toMatchObject(failed);
});

test('a cancelled login returns to the app, and only to a listed address', async ({ college }) => {
  const { api, logIn } = await withCollegeLogin(college);
  expect(await logIn({ cancel: 'yes' })).toEqual({ error: 'access_denied', state: 'app-state' });
  expect(
    await statusOf(
      api.call('GET /auth/authorize', {
        query: { ...appRequest, redirect_uri: 'otherapp://sign-in' },
      })
    )
  ).toBe(422);
});
