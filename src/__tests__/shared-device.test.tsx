import AsyncStorage from '@react-native-async-storage/async-storage';
import { Directory, File, Paths } from 'expo-file-system';
import { act, screen } from 'expo-router/testing-library';
import { AppState } from 'react-native';
import { callRoute } from '@/services/api.service';
import { keepDraft, keepReceipt } from '@/services/drafts.service';
import { offerFile } from '@/services/export.service';
import { http } from '@/services/http.service';
import { queryClient } from '@/services/queries.service';
import { signOut } from '@/services/session.service';
import { useDrafts } from '@/store/drafts.store';
import { keepAnswer, keptAnswer } from '@/store/offline.store';
import { signInByEmail } from '../../dev/app/TestLoginChooser';
import { callAs, openApp, sees, server, tap } from './app';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const draft = { id: 'taxi', values: { description: 'Taxi to the clinic' } };
const signIn = role => signInByEmail(`${role}@college.example`);
const filesIn = folder => folder.list().flatMap(entry => (entry.list ? filesIn(entry) : entry.uri));
const allFiles = () => [Paths.cache, Paths.document].flatMap(filesIn);

async function leaveFiles() {
  const picked = new Directory(Paths.cache, 'DocumentPicker');
  picked.create();
  const file = new File(picked, 'invoice.pdf');
  file.write('An invoice');
  await keepReceipt({ uri: file.uri, mediaType: 'application/pdf' });
  await offerFile('roll-call.csv', 'Name,Room');
  expect(allFiles()).toHaveLength(3);
}

async function endSessionAtServer() {
  const resident = server.accounts.members.shift();
  await expect(callRoute('GET /me', {})).rejects.toThrow('Sign in to continue');
  server.accounts.members.unshift(resident);
}

test('signing out erases exports, picked files and receipts', async () => {
  await signIn('resident');
  await leaveFiles();
  await signOut();
  expect(allFiles()).toEqual([]);
});

test('an ended session keeps drafts and their files for the same member only', async () => {
  await signIn('resident');
  await keepDraft(draft);
  await leaveFiles();
  await endSessionAtServer();
  await signIn('resident');
  expect(useDrafts.getState().expenses).toEqual([draft]);
  expect(allFiles()).toHaveLength(3);
  await endSessionAtServer();
  await signIn('staff');
  expect(useDrafts.getState().expenses).toEqual([]);
  expect(allFiles()).toEqual([]);
});

test("an answer to one member doesn't arrive in the next one's session", async () => {
  await signIn('resident');
  let deliver;
  const held = new Promise(resolve => (deliver = resolve));
  http.defaults.adapter = config =>
    config.url === '/me' ? held.then(() => server.adapter(config)) : server.adapter(config);
  const late = callRoute('GET /me', {});
  await signOut();
  await signIn('staff');
  deliver();
  await expect(late).rejects.toThrow('cut off by signing out');
});

test("a draft written just after signing out doesn't become the next member's", async () => {
  await signIn('resident');
  await signOut();
  await keepDraft(draft);
  await signIn('staff');
  expect(useDrafts.getState().expenses).toEqual([]);
  expect(String(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toMatch('Taxi');
});

test('a feed scrolled far still opens offline', async () => {
  for (let number = 1; number <= 130; number++) {
    const body = { title: `Notice ${number}`, body: 'Words', status: 'published' };
    await callAs('staff', 'POST /news', { body });
  }
  const feedPages = () => queryClient.getQueriesData({ queryKey: ['GET /feed'] })[0][1].pages;
  await openApp('resident');
  await sees('Show more');
  while (feedPages().length < 7) await tap('Show more');
  await act(() => jest.advanceTimersByTimeAsync(100));
  screen.unmount();
  server.network.failure = 'ERR_NETWORK';
  await openApp(null);
  await sees(/^Notice/);
  expect(feedPages()).toHaveLength(5);
});

test('reading many long records never pushes a list off the device', () => {
  keepAnswer('GET /feed', 'f'.repeat(150_000));
  for (let id = 0; id < 9; id++) keepAnswer(`GET /news/:id ${id}`, 'n'.repeat(100_000));
  expect(keptAnswer('GET /feed')).toBeDefined();
  expect(keptAnswer('GET /news/:id 8')).toBeDefined();
  expect(keptAnswer('GET /news/:id 0')).toBeUndefined();
});

test('returning to the foreground opens a new socket', async () => {
  const disconnect = jest.fn();
  const connectLive = jest.fn(() => disconnect);
  AppState.addEventListener.mockClear();
  await openApp('resident', '/', { connectLive });
  const listeners = AppState.addEventListener.mock.calls.filter(([event]) => event === 'change');
  await act(async () => listeners.forEach(([, listener]) => listener('active')));
  expect([disconnect.mock.calls.length, connectLive.mock.calls.length]).toEqual([1, 2]);
});
