import { expect } from '@playwright/test';
import { endureFaults } from '../bench/faults/endure';
import { apiClient } from '../dev/api-client';
import { startProcess } from '../dev/server/production-process';
import { test, text } from './college';

test('two processes lose nothing to a kill, a cut database and a relay that fails or hangs', async () => {
  test.slow();
  const { faults, writes, retries, pushes } = await endureFaults({ seconds: 0, seed: 1 });
  expect(faults).toBe(4);
  expect(Math.min(writes, retries, pushes)).toBeGreaterThan(10);
});

test('the app catches up by itself on what happened while its server was dead', async ({
  college,
  open,
}) => {
  const page = await open('resident');
  await expect(text(page, 'Nothing posted yet')).toBeVisible();
  await page.evaluate(() => navigator.serviceWorker.ready);
  await college.server.stop('SIGKILL');
  const other = await startProcess({ ...college.env, PORT: '0' });
  await apiClient(other.origin, (await college.member('staff')).token)
    .call('POST /news', {
      body: { title: 'While you were away', body: 'News', status: 'published' },
    })
    .finally(other.stop);
  Object.assign(college.server, await startProcess(college.env));
  await expect(text(page, 'While you were away')).toBeVisible({ timeout: 45_000 });
});
