import * as Notifications from 'expo-notifications';
import { act, screen, waitFor } from 'expo-router/testing-library';
import { Platform } from 'react-native';
import { pushGateway } from '@/services/push.service';
import { openApp, sees, server, tap } from './app';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5, MAX: 7 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationReceivedListener: () => ({ remove() {} }),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove() {} })),
}));

const open = url => openApp('resident', url, { push: pushGateway });
const tapOn = link => ({ notification: { request: { content: { data: { link } } } } });

beforeEach(() => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: true, status: 'granted' });
  Notifications.getDevicePushTokenAsync.mockResolvedValue({ data: 'device-token' });
});

test('a new install asks for permission once, and Profile says when it was refused', async () => {
  const refused = { granted: false, status: 'denied', canAskAgain: Platform.OS === 'android' };
  Notifications.getPermissionsAsync.mockResolvedValue({
    granted: false,
    canAskAgain: true,
    status: Platform.select({ android: 'denied', ios: 'undetermined' }),
  });
  Notifications.requestPermissionsAsync.mockResolvedValue(refused);
  expect(await pushGateway.obtainToken()).toBeNull();
  Notifications.getPermissionsAsync.mockResolvedValue(refused);
  await open('/profile');
  await sees(/Notifications are off for Verandah/);
  expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
  expect(Notifications.setNotificationChannelAsync.mock.calls.some(([id]) => id === 'safety')).toBe(
    Platform.OS === 'android'
  );
});

test("the device's token is registered, and signing out drops it and empties the tray", async () => {
  await open('/profile');
  await waitFor(() => expect([...server.accounts.pushTokens.keys()]).toEqual(['device-token']));
  await tap('Sign out');
  await sees('Sign out?');
  await tap('Sign out');
  await sees('Welcome home');
  expect(server.accounts.pushTokens.size).toBe(0);
  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
});

test.each([
  ['throws', () => Promise.reject(new Error('Default FirebaseApp is not initialized'))],
  ['hangs', () => new Promise(() => {})],
])('the app works when getting a token %s', async (_, getToken) => {
  Notifications.getDevicePushTokenAsync.mockImplementation(getToken);
  await open('/');
  await sees('Nothing posted yet');
  const token = pushGateway.obtainToken();
  await act(() => jest.advanceTimersByTimeAsync(16_000));
  expect(await token).toBeNull();
});

test('a tap opens its link, even the one that launched the app, but never leaves the app', async () => {
  Notifications.getLastNotificationResponse.mockReturnValueOnce(tapOn('/safety'));
  await open('/');
  await waitFor(() => expect(screen).toHavePathname('/safety'));
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
  const [onTap] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  await act(async () => onTap(tapOn('//elsewhere.example')));
  expect(screen).toHavePathname('/inbox');
});
