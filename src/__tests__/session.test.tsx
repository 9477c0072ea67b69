import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from 'expo-router/testing-library';
import { http } from '@/services/http.service';
import { queryClient } from '@/services/queries.service';
import { createFakePush } from '../../dev/app/fake-push';
import { callAs, openApp, sees, server, tap, type } from './app';

const publish = () =>
  callAs('staff', 'POST /news', {
    body: { title: 'Water off', body: 'Until **noon**', status: 'published' },
  });

test('sign-in tells an unknown account from any other failure', async () => {
  await openApp(null);
  await type('Another address', 'nobody@college.example');
  await tap('Sign in with college account');
  await sees('Your account is not enrolled');
  server.network.failure = 'ERR_NETWORK';
  await tap(/^Resident/);
  await sees('Sign-in failed, try again');
});

test('a deep link opens after signing in', async () => {
  const { id } = await publish();
  await openApp(null, `/news/${id}`);
  await tap(/^Resident/);
  await sees('Water off');
  expect(screen).toHavePathname(`/news/${id}`);
});

test('signing out leaves nothing on the device, and no push token on the server', async () => {
  await openApp('resident', '/profile');
  await waitFor(() => expect(server.accounts.pushTokens.size).toBe(1));
  await tap('Sign out');
  await sees('Sign out?');
  await tap('Sign out');
  await sees('Welcome home');
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
  expect(server.accounts.pushTokens.size).toBe(0);
});

test('a session that the server has ended returns to sign-in', async () => {
  const { live } = await openApp('resident');
  await sees('Nothing posted yet');
  server.accounts.members.shift();
  await act(async () => live.drop());
  await sees('Welcome home');
});

test('a received push raises the unread count, and a tap opens its link and reads it', async () => {
  const link = `/news/${(await publish()).id}`;
  const { push } = await openApp('resident');
  const item = {
    id: '1',
    category: 'announcements',
    title: 'Water off',
    body: '',
    link,
    readAt: null,
  };
  server.accounts.inbox.push(item);
  act(() => push.deliver({ link }));
  await screen.findByRole('button', { name: 'Inbox, 1 unread' });
  act(() => push.tap({ link }));
  await waitFor(() => expect(item.readAt).not.toBeNull());
  expect(screen).toHavePathname(link);
});

test('a new screen asks again for the unread count and the roll call only without a socket', async () => {
  server.accounts.inbox.push({ id: '1', link: '/news/1', readAt: null });
  const { live } = await openApp('resident');
  await screen.findByRole('button', { name: 'Inbox, 1 unread' });
  await act(async () => live.reconnect());
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  const adapter = (http.defaults.adapter = jest.fn(server.adapter));
  const asked = () =>
    adapter.mock.calls.map(([{ url }]) => url).filter(url => /unread|roll-call/.test(url));

  await tap('Profile', 'tab');
  await sees('Sign out');
  expect(asked()).toEqual([]);

  await act(async () => live.drop());
  await tap('Services', 'tab');
  await waitFor(() => expect(asked().sort()).toEqual(['/me/roll-call', '/notifications/unread']));
});

test('the tap that launched the app opens its link, above the feed', async () => {
  const link = `/news/${(await publish()).id}`;
  await openApp('resident', '/', { push: createFakePush({ launchedBy: { link } }) });
  await waitFor(() => expect(screen).toHavePathname(link));
  await tap('Back');
  expect(screen).toHavePathname('/');
});

test('Profile saves notification choices, and says when pushes are denied', async () => {
  await openApp('resident', '/profile', { push: createFakePush({ denied: true }) });
  await sees(/Notifications are off for Verandah/);
  await sees('Always on');
  await tap('Events', 'switch');
  await screen.findByRole('switch', { name: 'Events', checked: false });
  expect(server.accounts.members[0].notifyPrefs.events).toBe(false);
  expect(screen.queryByText('Manage')).toBeNull();
});
