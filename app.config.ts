// The app's identity, permissions and build settings.

import { readdirSync } from 'node:fs';
import { join, sep } from 'node:path';
import type { ExpoConfig } from 'expo/config';

const { API_URL, APP_ID = 'au.verandah.app', BUILD_NUMBER = '1' } = process.env;
const { MAPBOX_TOKEN, GOOGLE_SERVICES_FILE, NODE_ENV } = process.env;
const teal = '#0D7377';
const usesTls = /^https:\/\/[^\s/?#]+\/?$/.test(API_URL ?? '');

// Empty is how the web build, which the server itself serves, says that it needs no address.
if (NODE_ENV === 'production' && API_URL !== '' && !usesTls) {
  throw new Error(
    `A production phone build needs API_URL to be the server's https address, such as https://verandah.example.edu.au. It is ${API_URL ?? 'not set'}.`
  );
}

// The web app must know every route before it has their code. See src/lib/routes.web.ts.
const routeFiles = readdirSync(join(__dirname, 'src/app'), { recursive: true, encoding: 'utf8' })
  .filter(file => file.endsWith('.tsx'))
  .map(file => `./${file.replaceAll(sep, '/')}`)
  .sort();

const config: ExpoConfig = {
  name: 'Verandah',
  slug: 'verandah',
  scheme: 'verandah',
  version: '1.0.0',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: BUILD_NUMBER,
    supportsTablet: true,
    // Only a development build reaches a computer on its own network, without TLS.
    infoPlist: { NSAppTransportSecurity: { NSAllowsLocalNetworking: !usesTls } },
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    versionCode: Number(BUILD_NUMBER),
    allowBackup: false,
    // Expo's template and the libraries ask for these, for features that the app doesn't use.
    blockedPermissions: [
      'android.permission.DOWNLOAD_WITHOUT_NOTIFICATION',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
    googleServicesFile: GOOGLE_SERVICES_FILE,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: teal,
    },
  },
  web: { output: 'single', favicon: './assets/favicon.png', lang: 'en-AU', themeColor: teal },
  plugins: [
    ['expo-router', { asyncRoutes: { web: true }, sitemap: false }],
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 140, backgroundColor: teal }],
    ['expo-notifications', { icon: './assets/mark.png', color: teal }],
    '@rnmapbox/maps',
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Verandah shows where you are on the college map. Your location stays on this phone.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Verandah uses the camera when you photograph a problem or a receipt.',
        photosPermission: 'Verandah opens your photos when you choose one to attach.',
        microphonePermission: false,
      },
    ],
  ],
  extra: { apiUrl: API_URL, mapboxToken: MAPBOX_TOKEN, routeFiles },
};

export default config;
