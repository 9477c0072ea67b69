import * as SecureStore from 'expo-secure-store';
import { openAuthSessionAsync } from 'expo-web-browser';
import { router } from 'expo-router';
import { act, screen, waitFor } from 'expo-router/testing-library';
import { createHash } from 'node:crypto';
import { CollegeSignIn } from '@/components/entry/CollegeSignIn';
import { http } from '@/services/http.service';
import { restoreSession } from '@/services/session.service';
import { signInByEmail } from '../../dev/app/TestLoginChooser';
import { openApp, sees, server, tap } from './app';

jest.mock('@/lib/settings', () => ({ apiUrl: 'https://verandah.example', lacksApiUrl: false }));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { executionEnvironment: 'bare', expoConfig: { scheme: 'verandah' } },
}));
jest.mock('expo-crypto', () => {
  const crypto = require('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    randomUUID: crypto.randomUUID,
    getRandomValues: bytes => crypto.randomFillSync(bytes),
    digestStringAsync: async (_, text) => crypto.createHash('sha256').update(text).digest('base64'),
  };
});

let exchanges;

beforeEach(() => {
  exchanges = [];
  http.defaults.adapter = config => {
    if (config.method !== 'post' || config.url !== '/auth/session') return server.adapter(config);
    exchanges.push(JSON.parse(config.data));
    return server.adapter({ ...config, data: '{"email":"resident@college.example"}' });
  };
});

const open = url => openApp(null, url, { SignInControl: CollegeSignIn });
const asked = () => new URL(openAuthSessionAsync.mock.lastCall[0]).searchParams;
const answer = (state = asked().get('state')) => `sign-in?code=once&state=${state}`;

/** Gives a function that closes the login's browser. */
async function beginLogin(url = '/') {
  let close;
  openAuthSessionAsync.mockImplementation(() => new Promise(resolve => (close = resolve)));
  await open(url);
  await tap('Sign in with college account');
  await waitFor(() => expect(close).toBeDefined());
  return path =>
    act(async () =>
      close(path ? { type: 'success', url: `verandah://${path}` } : { type: 'cancel' })
    );
}

test('the login returns to the app, which proves its challenge and opens the link it was given', async () => {
  const close = await beginLogin('/services');
  await close(answer());
  await waitFor(() => expect(screen).toHavePathname('/services'));
  expect(asked().get('redirect_uri')).toBe('verandah://sign-in');
  expect(createHash('sha256').update(exchanges[0].codeVerifier).digest('base64url')).toBe(
    asked().get('code_challenge')
  );
});

test('an answer that reaches both the router and the prompt is exchanged once', async () => {
  const close = await beginLogin();
  act(() => router.navigate(`/${answer()}`));
  await close(answer());
  await sees('Nothing posted yet');
  expect(exchanges).toHaveLength(1);
});

test('a login finishes when the app was killed behind it', async () => {
  const close = await beginLogin();
  await close();
  screen.unmount();
  await open(`/${answer()}`);
  await sees('Nothing posted yet');
});

test("an answer to someone else's login is refused", async () => {
  const close = await beginLogin();
  await close(answer('another'));
  await sees('Sign-in failed, try again');
  expect(exchanges).toEqual([]);
});

test('a keychain that is locked at launch signs nobody out', async () => {
  await signInByEmail('resident@college.example');
  expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith('verandah.token', expect.any(String), {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK,
  });
  await SecureStore.getItemAsync.withImplementation(
    () => Promise.reject(new Error('User interaction is not allowed')),
    () => open('/').then(() => sees('Welcome home'))
  );
  await act(restoreSession);
  await sees('Nothing posted yet');
});

test('a build with no server address says so', async () => {
  const replaced = jest.replaceProperty(require('@/lib/settings'), 'lacksApiUrl', true);
  await open('/');
  await sees(/built without the college's server address/);
  replaced.restore();
});
