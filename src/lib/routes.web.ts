// The routes in two downloads: the way to the feed, and then all the rest. The router would make a
// download of each, but Metro moves whatever two of them share, such as the forms, into the first.

import type { RequireContext } from 'expo-router';
import { routeFiles } from './settings';

const FIRST_SCREEN_MS = 1000;

// The router reads every layout as it starts.
const first = require.context('../app', true, /(_layout|sign-in|\(tabs\)\/index)\.tsx$/);
let rest: RequireContext | undefined;

async function loadRest() {
  rest = (await import('./all-routes')).routes;
  return rest;
}

/** Gives a promise only when it must, since React then holds the screen back for 300 ms. */
function routeAt(file: string) {
  if (first.keys().includes(file)) return first(file);
  return rest ? rest(file) : loadRest().then(loaded => loaded(file));
}

export const routes: RequireContext = Object.assign(routeAt, {
  keys: () => routeFiles,
  resolve: (file: string) => file,
  id: 'routes',
});

/** Reads only what the service worker has already stored, so it downloads nothing. */
export function loadRoutesAhead() {
  setTimeout(async () => {
    const shell = await navigator.serviceWorker?.ready;
    // A new release can't take over while the old worker is kept busy.
    if (!shell || shell.installing || shell.waiting) return;
    // If it fails here, it is tried again when a screen is opened.
    await loadRest().catch(() => {});
  }, FIRST_SCREEN_MS);
}
