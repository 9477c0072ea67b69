// Follows "Day one" in docs/operating.md.

import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import {
  cpSync,
  existsSync,
  mkdirSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  symlinkSync,
  writeFileSync,
} from 'node:fs';
import { get } from 'node:https';
import { tmpdir } from 'node:os';
import { dirname, join, resolve } from 'node:path';
import { test as base, expect } from '@playwright/test';
import { createOwnedDatabase } from '../dev/server/databases';
import { startLoginProvider } from '../dev/server/login-provider';
import { freePort } from '../dev/server/loopback';
import { productionEnv, runCommand, startProcess } from '../dev/server/production-process';
import { startPushRelay } from '../dev/server/push-relay';
import { button, chooseFiles, field, logIn, text } from './college';

/** Outside the checkout, where it can import only the dependencies that it lists. */
function copyBuild(folder) {
  for (const part of ['server', 'web'])
    cpSync(`dist/${part}`, join(folder, part), { recursive: true });
  for (const name in JSON.parse(readFileSync('dist/server/package.json')).dependencies) {
    const link = join(folder, 'server/node_modules', name);
    mkdirSync(dirname(link), { recursive: true });
    symlinkSync(
      ['server', '.'].map(root => resolve(root, 'node_modules', name)).find(existsSync),
      link
    );
  }
}

const test = base.extend({
  async site({}, provide) {
    const folder = mkdtempSync(join(tmpdir(), 'verandah-'));
    const [cert, key, envFile] = ['cert.pem', 'key.pem', 'verandah.env'].map(name =>
      join(folder, name)
    );
    const selfSigned =
      'req -x509 -newkey rsa:2048 -nodes -subj /CN=Verandah -addext subjectAltName=IP:127.0.0.1';
    execFileSync('openssl', [...selfSigned.split(' '), '-out', cert, '-keyout', key], {
      stdio: 'pipe',
    });
    copyBuild(folder);
    const origin = `https://127.0.0.1:${await freePort()}`;
    const [database, provider, relay] = [
      await createOwnedDatabase(),
      await startLoginProvider(origin),
      await startPushRelay(),
    ];
    const env = {
      ...productionEnv(database.url, provider.settings),
      HOST: '127.0.0.1',
      TLS_PROXY: '',
      TLS_CERT_FILE: cert,
      TLS_KEY_FILE: key,
      PUSH_RELAY_URL: relay.origin,
    };
    writeFileSync(
      envFile,
      Object.entries(env)
        .map(pair => `${pair.join('=')}\n`)
        .join('')
    );
    await runCommand([
      `--env-file=${envFile}`,
      join(folder, 'server/admin.js'),
      'make-admin',
      'it@college.example',
      'Alex Tan',
    ]);
    const server = await startProcess(env, join(folder, 'server/main.js'));

    await provide({ origin, relay, ca: readFileSync(cert) });
    await Promise.all([server.stop(), provider.stop(), relay.stop()]);
    await database.drop();
    rmSync(folder, { recursive: true });
  },
});

test('day one: from an empty database to an announcement at the relay, over HTTPS', async ({
  site: { origin, relay, ca },
  browser,
}) => {
  const [health] = await once(get(`${origin}/api/v1/health`, { ca }), 'response');
  expect(health.resume().statusCode).toBe(200);
  await expect(fetch(origin.replace('https', 'http'))).rejects.toThrow();

  async function signIn(login) {
    const page = await browser.newPage({ baseURL: origin, ignoreHTTPSErrors: true });
    await page.goto('/');
    const [feed] = await Promise.all([page.waitForRequest('**/api/v1/feed*'), logIn(page, login)]);
    await expect(text(page, 'Nothing posted yet')).toBeVisible();
    return { page, headers: { authorization: await feed.headerValue('authorization') } };
  }

  const { page: admin } = await signIn('it');
  await admin.goto('/manage/people');
  await button(admin, 'Import a roster').click();
  const buffer = Buffer.from('Name,Email,Room\nZoë Ng,zoe@college.example,E214\n');
  await chooseFiles(button(admin, 'Choose a file'), {
    name: 'roster.csv',
    mimeType: 'text/csv',
    buffer,
  });
  await Promise.all([admin.waitForResponse(/apply=true/), button(admin, 'Import roster').click()]);

  const { page: resident, headers } = await signIn('zoe');
  // A browser has no push token, so this is what her phone would send.
  await resident.request.put('/api/v1/me/push-token', {
    headers,
    data: { token: 'her-phone', platform: 'ios' },
  });

  await admin.goto('/manage/news/new');
  await field(admin, 'Title').fill('Welcome to college');
  await field(admin, 'Body').fill('Dinner is at six.');
  await admin.getByRole('switch', { name: 'Announcement' }).click();
  await button(admin, 'Publish').click();
  await button(admin.getByRole('dialog'), 'Publish').click();
  await expect(text(resident, 'Welcome to college')).toBeVisible();
  await expect
    .poll(() => relay.received)
    .toMatchObject([{ tokens: ['her-phone'], title: 'Welcome to college' }]);
  await Promise.all([admin.close(), resident.close()]);
});
