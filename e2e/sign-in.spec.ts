import { expect } from '@playwright/test';
import { button, logIn, test, text } from './college';

test('an unknown account is told that it is not enrolled', async ({ open }) => {
  const page = await open(null);
  await logIn(page, 'stranger');
  await expect(text(page, 'Your account is not enrolled')).toBeVisible();
});

test('a cancelled login fails, and can be tried again', async ({ open }) => {
  const page = await open(null);
  await button(page, 'Sign in with college account').click();
  await button(page, 'Cancel').click();
  await expect(text(page, 'Sign-in failed, try again')).toBeVisible();
  await logIn(page, 'resident');
  await expect(page.getByRole('heading', { name: 'Feed' })).toBeVisible();
});

test('a session outlasts a reload, and ends with signing out', async ({ open, college }) => {
  const page = await open('resident', '/profile');
  await expect(text(page, 'Mia Thompson')).toBeVisible();
  await page.reload();
  await button(page, 'Sign out').click();
  await button(page.getByRole('dialog'), 'Sign out').click();
  await expect(text(page, 'Welcome home')).toBeVisible();
  await expect
    .poll(async () => (await college.db.execute('select from sessions')).rowCount)
    .toBe(0);
  await expect.poll(() => page.evaluate(() => Object.keys(localStorage))).toEqual([]);
});
