// How the project's scripts run Expo's command line.

import { execFileSync } from 'node:child_process';

export const expoCli = require.resolve('expo/bin/cli');

/** Nothing here needs Expo's online services. */
export const expoEnv = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

interface Export {
  platforms: string[];
  /** Empty for none. */
  apiUrl: string;
  flags?: string[];
}

export function exportApp(outputFolder: string, { platforms, apiUrl, flags = [] }: Export) {
  const targets = platforms.flatMap(platform => ['--platform', platform]);
  execFileSync(
    process.execPath,
    [expoCli, 'export', '--output-dir', outputFolder, ...targets, ...flags],
    {
      stdio: 'inherit',
      env: { ...expoEnv, API_URL: apiUrl },
    }
  );
}
