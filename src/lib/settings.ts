// Settings fixed when the app is built. See app.config.ts.

import Constants from 'expo-constants';

const extra: { apiUrl?: string; mapboxToken?: string } = Constants.expoConfig?.extra ?? {};

/** Empty for the web app, which is served from the API's own origin. */
export const apiUrl = extra.apiUrl?.replace(/\/$/, '') ?? '';
export const mapboxToken = extra.mapboxToken;
