// Renders the whole app, with the in-memory server and the fakes as its outside parts.

import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { PartsContext } from '@/lib/parts';
import { callRoute } from '@/services/api.service';
import { http } from '@/services/http.service';
import { signOut } from '@/services/session.service';
import { useConnection } from '@/store/connection.store';
import { useFeedback } from '@/store/feedback.store';
import { useSession } from '@/store/session.store';
import { createFakeLive } from '../../dev/app/fake-live';
import { createFakePush } from '../../dev/app/fake-push';
import { signInByEmail, TestLoginChooser } from '../../dev/app/TestLoginChooser';
import { testLogins } from '../../dev/college';
import { createMemoryServer } from '../../dev/memory-server';

export let server;

beforeEach(() => {
  server = createMemoryServer();
  http.defaults.adapter = server.adapter;
  for (const store of [useSession, useConnection, useFeedback])
    store.setState(store.getInitialState());
});

afterEach(() => act(signOut));

/** Calls the server as a test login, to set a scene. */
export function callAs(role, key, input = {}) {
  const { id } = testLogins.find(login => login.role === role);
  return callRoute(key, input, { headers: { Authorization: `Bearer ${id}` } });
}

/** Opens the app at a route, signed in with a role, or signed out with null. */
export async function openApp(
  role,
  initialUrl = '/',
  { push = createFakePush(), ...overrides } = {}
) {
  if (role) await signInByEmail(`${role}@college.example`);
  const live = createFakeLive();
  const parts = {
    SignInControl: TestLoginChooser,
    pushGateway: push,
    connectLive: live.connect,
    ...overrides,
  };
  // As after a restart: the app has only what it stored.
  useSession.setState(useSession.getInitialState());
  renderRouter('src/app', {
    initialUrl,
    wrapper: ({ children }) => <PartsContext value={parts}>{children}</PartsContext>,
  });
  await screen.findAllByRole('heading');
  return { live, push };
}

export async function tap(name, role = 'button') {
  const control = (await screen.findAllByRole(role, { name })).at(-1);
  await act(async () => fireEvent.press(control));
}

export async function type(label, text) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

export const sees = async text => expect((await screen.findAllByText(text))[0]).toBeOnTheScreen();
