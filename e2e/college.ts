// Gives each test a college of its own: the production build on a new database, with a real
// OpenID Connect provider and a stand-in push relay.

import { test as base, expect } from '@playwright/test';
import { users } from '@server/features/accounts/tables';
import { createScratchDatabase, openMigrated } from '../dev/server/databases';
import { memberAt } from '../dev/server/dev-server';
import { enrolTestLogins } from '../dev/server/email-sign-in';
import { startLoginProvider } from '../dev/server/login-provider';
import { freePort } from '../dev/server/loopback';
import { productionEnv, startProcess } from '../dev/server/production-process';
import { startPushRelay } from '../dev/server/push-relay';

// Chromium itself reports refusals and lost connections, which journeys cause on purpose.
const networkNoise = /Failed to load resource: (net::|.* status of 4)|WebSocket connection to/;

export const button = (page, name) => page.getByRole('button', { name, exact: true });
export const field = (page, name) =>
  page.getByLabel(name, { exact: true }).filter({ visible: true });
export const text = (page, words) =>
  page.getByText(words, { exact: true }).filter({ visible: true });

export async function logIn(page, login) {
  await button(page, 'Sign in with college account').click();
  await page.getByLabel('Address').fill(`${login}@college.example`);
  await button(page, 'Log in').click();
}

export async function chooseFiles(control, files) {
  const [chooser] = await Promise.all([
    control.page().waitForEvent('filechooser'),
    control.click(),
  ]);
  await chooser.setFiles(files);
}

export const test = base.extend({
  async college({}, provide) {
    const scratch = await createScratchDatabase();
    const { db, close } = await openMigrated(scratch.url);
    await enrolTestLogins(db);
    const relay = await startPushRelay();
    const provider = await startLoginProvider(`http://127.0.0.1:${await freePort()}`);
    const env = { ...productionEnv(scratch.url, provider.settings), PUSH_RELAY_URL: relay.origin };
    const server = await startProcess(env);

    /** A REST client, to set a scene. `login` is the part of the address before the @. */
    const member = login => memberAt(server.origin, db, `${login}@college.example`);
    async function enrol(login, fields) {
      await db
        .insert(users)
        .values({ name: login, email: `${login}@college.example`, role: 'resident', ...fields });
      return member(login);
    }
    await provide({
      origin: server.origin,
      databaseUrl: scratch.url,
      db,
      env,
      server,
      relay,
      member,
      enrol,
    });

    await Promise.all([server.stop(), provider.stop(), relay.stop(), close()]);
    await scratch.drop();
  },

  /** Opens a route in a browser of its own, signing in on the way unless `login` is null. */
  async open({ browser, college }, provide) {
    const [contexts, errors] = [[], []];
    await provide(async (login, path = '/', options = {}) => {
      const context = await browser.newContext({ baseURL: college.origin, ...options });
      contexts.push(context);
      context.on('weberror', error => errors.push(error.error().stack));
      context.on(
        'console',
        line =>
          line.type() === 'error' && !networkNoise.test(line.text()) && errors.push(line.text())
      );
      const page = await context.newPage();
      await page.goto(path);
      if (login) {
        await logIn(page, login);
        await page.waitForURL(
          url => url.origin === college.origin && !/sign-in|auth/.test(url.pathname)
        );
      }
      return page;
    });
    await Promise.all(contexts.map(context => context.close()));
    expect(errors, 'console errors').toEqual([]);
  },
});
