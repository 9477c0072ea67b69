import { execFile } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';
import { AndroidConfig, XML } from 'expo/config-plugins';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { dependencies } from '../../package.json';
import { expoCli, expoEnv } from '../expo';

const { readAndroidManifestAsync, getMainApplicationOrThrow } = AndroidConfig.Manifest;
const project = mkdtempSync(join(tmpdir(), 'verandah-native-'));
const manifestPath = join(project, 'android/app/src/main/AndroidManifest.xml');
const iosFile = name =>
  readFileSync(join(project, 'ios/Verandah', name), 'utf8').replace(/>\s+</g, '><');

const expo = (command, settings) =>
  promisify(execFile)(process.execPath, [expoCli, ...command.split(' ')], {
    cwd: project,
    env: { ...expoEnv, NODE_ENV: undefined, ...settings },
  });

beforeAll(async () => {
  for (const name of ['app.config.ts', 'package.json', 'assets', 'src'])
    cpSync(name, join(project, name), { recursive: true });
  symlinkSync(resolve('node_modules'), join(project, 'node_modules'));
  await expo('prebuild --no-install', { API_URL: 'https://verandah.example', BUILD_NUMBER: '7' });
}, 180_000);

afterAll(() => rmSync(project, { recursive: true }));

test('iOS asks only for what the app uses, each with its reason', () => {
  const plist = iosFile('Info.plist');
  const reasons = [...plist.matchAll(/<key>NS(\w+)UsageDescription<\/key><string>([^<]*)/g)];
  const inOurWords = expect.stringMatching(/^Verandah .{30,}\.$/);
  expect(Object.fromEntries(reasons.map(([, name, reason]) => [name, reason]))).toEqual({
    Camera: inOurWords,
    LocationWhenInUse: inOurWords,
    PhotoLibrary: inOurWords,
  });
  expect(plist).not.toMatch(/UIBackgroundModes|UIFileSharingEnabled/);
  expect(iosFile('Verandah.entitlements').match(/(?<=<key>)[^<]+/g)).toEqual(['aps-environment']);
});

test("Android asks only for what the app uses, its libraries' requests included", async () => {
  const paths = Object.keys(dependencies)
    .map(name => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter(existsSync);
  const manifests = await Promise.all(
    [manifestPath, ...paths].map(path => XML.readXMLAsync({ path }))
  );
  const entries = manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? []);
  const nameOf = ({ $ }) => $['android:name'].replace('android.permission.', '');
  const removed = entries.filter(({ $ }) => $['tools:node'] === 'remove').map(nameOf);
  const asked = new Set(entries.map(nameOf).filter(name => !removed.includes(name)));
  expect([...asked].sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'ACCESS_WIFI_STATE',
    'CAMERA',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'VIBRATE',
    'WAKE_LOCK',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test('a release allows no cleartext traffic, and Android makes no backup', async () => {
  expect(iosFile('Info.plist')).toContain(
    '<key>NSAppTransportSecurity</key><dict><key>NSAllowsLocalNetworking</key><false/></dict>'
  );
  const { $ } = getMainApplicationOrThrow(await readAndroidManifestAsync(manifestPath));
  expect(Object.keys($).join()).not.toMatch(/usesCleartextTraffic|networkSecurityConfig/);
  expect($['android:allowBackup']).toBe('false');
});

test("both take the login's return address and the build number", () => {
  expect(iosFile('Info.plist')).toContain('<key>CFBundleURLSchemes</key><array><string>verandah<');
  expect(iosFile('Info.plist')).toContain('<key>CFBundleVersion</key><string>7<');
  expect(readFileSync(manifestPath, 'utf8')).toContain('<data android:scheme="verandah"/>');
  expect(readFileSync(join(project, 'android/app/build.gradle'), 'utf8')).toMatch(
    /versionCode 7\b/
  );
});

test.each([
  'http://verandah.example',
  'verandah.example',
  'https://verandah.example/api',
  undefined,
])('the bundling step of a store build refuses the address %s', async API_URL => {
  const bundling = expo('export:embed --platform ios --dev false --bundle-output main.js', {
    API_URL,
  });
  await expect(bundling).rejects.toThrow(/needs API_URL to be the server's https address/);
});
