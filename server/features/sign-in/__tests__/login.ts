// Walks through the college's login as a browser and the app would.

import { onTestFinished } from 'vitest';
import { digestOf } from '@server/platform/secrets';
import { apiClient } from '../../../../dev/api-client';
import { startLoginProvider } from '../../../../dev/server/login-provider';
import { freePort } from '../../../../dev/server/loopback';
import { collegeSignIn } from '..';

const codeVerifier = 'v'.repeat(43);
export const appRequest = {
  redirect_uri: 'verandah://sign-in',
  state: 'app-state',
  code_challenge: digestOf(codeVerifier),
  code_challenge_method: 'S256',
};

export async function withCollegeLogin(college) {
  const port = await freePort();
  const provider = await startLoginProvider(`http://127.0.0.1:${port}`);
  onTestFinished(provider.stop);
  const server = await college.addServer({ port, signIn: collegeSignIn(provider.settings) });
  const api = apiClient(server.origin);

  /** What the app's return address is given. `onAnswer` may alter the provider's answer. */
  async function logIn(form, onAnswer?) {
    const cookies = new Map();
    let url = new URL(
      (await api.raw('GET /auth/authorize', { query: appRequest })).headers.get('location')
    );
    while (url.protocol === 'http:' && url.pathname !== '/sign-in') {
      if (url.pathname.endsWith('/auth/callback')) onAnswer?.(url);
      const posted = url.pathname.startsWith('/interaction') && {
        method: 'POST',
        body: new URLSearchParams(form),
      };
      const { headers } = await fetch(url, {
        ...posted,
        redirect: 'manual',
        headers: { cookie: [...cookies.values()].join('; ') },
      });
      for (const cookie of headers.getSetCookie())
        cookies.set(cookie.split('=')[0], cookie.split(';')[0]);
      url = new URL(headers.get('location'), url);
    }
    return Object.fromEntries(url.searchParams);
  }

  const redeem = (code, verifier = codeVerifier) =>
    api.call('POST /auth/session', { body: { code, codeVerifier: verifier } });

  async function signIn(email, claims) {
    if (claims) provider.claims.set(email, claims);
    return redeem((await logIn({ email })).code);
  }
  return { server, api, provider, logIn, redeem, signIn };
}
