// The routes in two downloads: the way to the feed, and then all the rest. The router would make a
// download of each, but Metro moves whatever two of them share, such as the forms, into the first.

import type { RequireContext } from 'expo-router';
import * as root from '@/app/_layout';
import * as signIn from '@/app/(entry)/sign-in';
import * as member from '@/app/(member)/_layout';
import * as tabs from '@/app/(member)/(tabs)/_layout';
import * as feed from '@/app/(member)/(tabs)/index';
import { routeFiles } from './settings';

const FIRST_SCREEN_MS = 1000;

const wayToFeed: Record<string, object> = {
  './_layout.tsx': root,
  './(entry)/sign-in.tsx': signIn,
  './(member)/_layout.tsx': member,
  './(member)/(tabs)/_layout.tsx': tabs,
  './(member)/(tabs)/index.tsx': feed,
};

let rest: RequireContext | undefined;

async function loadRest() {
  rest = (await import('./all-routes')).routes;
  return rest;
}

/** Gives a promise only when it must, since React then holds the screen back for 300 ms. */
const routeAt = (file: string) =>
  wayToFeed[file] ?? rest?.(file) ?? loadRest().then(loaded => loaded(file));

export const routes: RequireContext = Object.assign(routeAt, {
  keys: () => routeFiles,
  resolve: (file: string) => file,
  id: 'routes',
});

/** Reads only what the service worker has already stored, so it downloads nothing. */
export function loadRoutesAhead() {
  // If it fails here, it is tried again when a screen is opened.
  setTimeout(() => navigator.serviceWorker?.ready.then(loadRest).catch(() => {}), FIRST_SCREEN_MS);
}
