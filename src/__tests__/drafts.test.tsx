import AsyncStorage from '@react-native-async-storage/async-storage';
import { AxiosError } from 'axios';
import { File, Paths } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import { screen } from 'expo-router/testing-library';
import { http } from '@/services/http.service';
import { queryClient } from '@/services/queries.service';
import { setOffline } from '@/store/connection.store';
import { useDrafts } from '@/store/drafts.store';
import { callAs, openApp, sees, server, tap, type } from './app';

jest.mock('expo-image-picker');

const cachedPhoto = () => new File(Paths.cache, 'camera.jpg');
const photoTaken = () => ({ assets: [{ uri: cachedPhoto().uri }] });

beforeEach(() => {
  cachedPhoto().write('a receipt');
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  ImagePicker.launchCameraAsync.mockResolvedValue(photoTaken());
  ImagePicker.getPendingResultAsync.mockResolvedValue(photoTaken());
});

/** Nothing survives but what was on the disk at this moment. */
async function killAndOpen(url) {
  const disk = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  screen.unmount();
  useDrafts.empty();
  queryClient.clear();
  await AsyncStorage.multiSet(disk);
  server.network.failure = null;
  setOffline(false);
  await openApp('resident', url);
}

async function fillExpense() {
  await openApp('resident', '/expenses');
  await tap('New expense');
  await type('Amount', '$31');
  await type('Description', 'Taxi');
  await tap('Camera');
}

test('an offline draft survives a restart and an emptied cache, receipt included', async () => {
  await fillExpense();
  server.network.failure = 'ERR_NETWORK';
  await tap('Submit');
  await sees("You're offline; try again");
  for (const entry of Paths.cache.list()) entry.delete();
  await killAndOpen('/expenses');
  await tap(/\$31.00/);
  await tap('Submit');
  await sees('$31.00 submitted · $0.00 approved');
  expect(screen.queryByText('Draft')).toBeNull();
});

test.each([
  ['saving', ({ method }) => method === 'put', 'Draft'],
  ['submitting', ({ url }) => url.endsWith('/submit'), 'Submitted'],
])('a Submit whose answer to %s is lost leaves one row', async (_, isCutOff, state) => {
  await fillExpense();
  http.defaults.adapter = async config => {
    const answer = await server.adapter(config);
    if (isCutOff(config)) throw new AxiosError('No answer', 'ETIMEDOUT', config);
    return answer;
  };
  await tap('Submit');
  await sees('That took too long. Try again.');
  await killAndOpen('/expenses');
  await sees('Total pending');
  await sees(state);
  expect(screen.getAllByRole('button', { name: /\$31.00/ })).toHaveLength(1);
  expect((await callAs('resident', 'GET /expenses')).items).toHaveLength(1);
});

test('an expense comes back with its photo after the app is killed behind the camera', async () => {
  ImagePicker.launchCameraAsync.mockReturnValue(new Promise(() => {}));
  await fillExpense();
  await killAndOpen('/expenses');
  await tap(/\$31.00/);
  await sees('Receipt added');
  expect(screen.getByLabelText('Description')).toHaveDisplayValue('Taxi');
});

test('a request comes back with its photo after the app is killed behind the camera', async () => {
  ImagePicker.launchCameraAsync.mockReturnValue(new Promise(() => {}));
  await openApp('resident', '/requests/new');
  await type('Description', 'Cracked window');
  await tap('Camera');
  await killAndOpen('/services');
  await tap(/Finish your request/);
  expect(await screen.findByLabelText('Remove photo 1')).toBeOnTheScreen();
  expect(screen.getByLabelText('Description')).toHaveDisplayValue('Cracked window');
});

test('signing out warns of unsent drafts', async () => {
  await fillExpense();
  await killAndOpen('/profile');
  await tap('Sign out');
  await sees(/You will lose 1 unsent draft/);
});
