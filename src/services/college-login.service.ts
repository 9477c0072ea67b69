// Signs in at the college's login, by way of the server, with PKCE.

import { Platform } from 'react-native';
import { apiBase } from '@domain/rules/addresses';
import { phoneReturnAddress, signInPath } from '@domain/rules/sign-in';
import { apiUrl } from '@/lib/settings';
import { useSession } from '@/store/session.store';
import { callRoute } from './api.service';
import { readSecret, writeSecret } from './secrets.service';
import { startSession } from './session.service';

interface LoginAnswer {
  code?: string;
  state?: string;
}

// Stored, because the page unloads, and Android may kill the app, while the login is open.
const PENDING_LOGIN = 'verandah.login';

async function exchange({ code, state }: LoginAnswer) {
  const pending = JSON.parse((await readSecret(PENDING_LOGIN)) ?? '{}');
  if (!code || !state || state !== pending.state) throw new Error('The login did not finish');
  await writeSecret(PENDING_LOGIN, null);
  useSession.setState({ destination: pending.destination });
  return callRoute('POST /auth/session', { body: { code, codeVerifier: pending.codeVerifier } });
}

let latest: { state?: string; outcome: Promise<void> } | undefined;

/** On Android both the router and the prompt receive the answer, and share one exchange. */
export function finishCollegeLogin(answer: LoginAnswer) {
  if (!latest || latest.state !== answer.state) {
    latest = { state: answer.state, outcome: startSession(() => exchange(answer)) };
  }
  return latest.outcome;
}

export async function beginCollegeLogin() {
  // Fails here, in the app's own words, when the server is out of reach.
  await callRoute('GET /health', {});
  // Loaded here, since a member who is signed in never needs it.
  const { AuthRequest, makeRedirectUri } = await import('expo-auth-session');
  const request = new AuthRequest({
    clientId: 'verandah',
    redirectUri: makeRedirectUri({ native: phoneReturnAddress, path: signInPath }),
  });
  const server = { authorizationEndpoint: `${apiUrl}${apiBase}/auth/authorize` };
  const url = await request.makeAuthUrlAsync(server);
  const { state, codeVerifier } = request;
  const { destination } = useSession.getState();
  await writeSecret(PENDING_LOGIN, JSON.stringify({ state, codeVerifier, destination }));

  // Browsers block pop-ups, and login pages cut them off from their opener.
  if (Platform.OS === 'web') return window.location.assign(url);
  const result = await request.promptAsync(server, { url });
  if (result.type === 'success' || result.type === 'error') await finishCollegeLogin(result.params);
}
