// The app's identity, permissions and build settings.

import type { ExpoConfig } from 'expo/config';

const { API_URL, APP_ID = 'au.verandah.app', MAPBOX_TOKEN, GOOGLE_SERVICES_FILE } = process.env;
const teal = '#0D7377';

const config: ExpoConfig = {
  name: 'Verandah',
  slug: 'verandah',
  scheme: 'verandah',
  version: '1.0.0',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    googleServicesFile: GOOGLE_SERVICES_FILE,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: teal,
    },
  },
  web: { output: 'single', favicon: './assets/favicon.png', lang: 'en-AU', themeColor: teal },
  plugins: [
    ['expo-router', { asyncRoutes: { web: 'production' }, sitemap: false }],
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
  extra: { apiUrl: API_URL, mapboxToken: MAPBOX_TOKEN },
};

export default config;
