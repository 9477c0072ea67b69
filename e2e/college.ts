// Gives each test a college of its own, and fails it on any error in the browser's console.

import { test as base, expect } from '@playwright/test';
import { logIn } from '../dev/log-in';
import { startCollege } from '../dev/server/production-college';

export { logIn };

// Chromium itself reports refusals and lost connections, which journeys cause on purpose.
const networkNoise = /Failed to load resource: (net::|.* status of 4)|WebSocket connection to/;

export const button = (page, name) => page.getByRole('button', { name, exact: true });
export const field = (page, name) =>
  page.getByLabel(name, { exact: true }).filter({ visible: true });
export const text = (page, words) =>
  page.getByText(words, { exact: true }).filter({ visible: true });

export const title = (page, name) => page.getByRole('heading', { name, level: 1, exact: true });

export const desk = { viewport: { width: 1280, height: 800 } };

export async function shellIsKept(page) {
  await expect(async () => {
    const states = await page.evaluate(async () => {
      const { controller, ready } = navigator.serviceWorker;
      return { worker: (await ready).active.state, controller: controller?.state };
    });
    // A worker that starts between two pages of the login claims neither, and serves the next one.
    if (states.worker === 'activated' && !states.controller) await page.reload();
    expect(states.controller).toBe('activated');
  }).toPass({ timeout: 60_000 });
}

export async function chooseFiles(control, files) {
  const [chooser] = await Promise.all([
    control.page().waitForEvent('filechooser'),
    control.click(),
  ]);
  await chooser.setFiles(files);
}

export const test = base.extend({
  /** Fills the college with the demo's people and their history. */
  demo: [false, { option: true }],

  async college({ demo }, provide) {
    const college = await startCollege({ demo });
    await provide(college);
    await college.stop();
  },

  /** A test that causes errors on purpose takes them out of this list. */
  async consoleErrors({}, provide) {
    const errors = [];
    await provide(errors);
    expect(errors, 'console errors').toEqual([]);
  },

  /** Opens a route in a browser of its own, signing in on the way unless `login` is null. */
  async open({ browser, college, consoleErrors: errors }, provide) {
    const contexts = [];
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
  },
});
