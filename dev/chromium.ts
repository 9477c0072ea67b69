// Finds the installed Chromium for the browser tests and benchmarks.

import which from 'which';

export function chromiumLaunchOptions() {
  const executablePath =
    process.env.CHROMIUM_PATH ||
    ['chromium', 'chromium-browser', 'google-chrome']
      .map(name => which.sync(name, { nothrow: true }))
      .find(Boolean);
  if (!executablePath) throw new Error('Put Chromium on the PATH, or set CHROMIUM_PATH');
  return { executablePath };
}
