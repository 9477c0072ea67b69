// React holds a screen back for 300 ms if its code wasn't loaded when it was opened, and again for
// each layout above it. So the way to the feed is in the first download, and the rest follows.

import '@/app/_layout';
import '@/app/(entry)/sign-in';
import '@/app/(member)/_layout';
import '@/app/(member)/(tabs)/_layout';
import '@/app/(member)/(tabs)/index';

const FIRST_SCREEN_MS = 1000;

const screens = require.context('../app', true, /\.tsx$/, 'lazy');

/** Reads only what the service worker has already stored, so it downloads nothing. */
export function loadScreensAhead() {
  setTimeout(async () => {
    const shell = await navigator.serviceWorker?.ready;
    // Members' screens come before Manage's. One that fails here is tried again when it is opened.
    for (const path of screens.keys().sort().reverse()) {
      // A new release can't take over while the old worker is kept busy.
      if (!shell || shell.installing || shell.waiting) return;
      await Promise.allSettled([screens(path)]);
    }
  }, FIRST_SCREEN_MS);
}
