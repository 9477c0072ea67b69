// Settings fixed when the app is built. See app.config.ts.

import Constants from 'expo-constants';
import { Platform } from 'react-native';

const extra: { apiUrl?: string; mapboxToken?: string; routeFiles?: string[] } =
  Constants.expoConfig?.extra ?? {};

/** Empty for the web app, which is served from the API's own origin. */
export const apiUrl = extra.apiUrl?.replace(/\/$/, '') ?? '';
export const lacksApiUrl = !apiUrl && Platform.OS !== 'web';
export const mapboxToken = extra.mapboxToken;
export const routeFiles = extra.routeFiles ?? [];
