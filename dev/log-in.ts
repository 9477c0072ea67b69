// Signs in through the stand-in provider, in a browser. `login` is the address before the @.

import type { Page } from '@playwright/test';

export async function logIn(page: Page, login: string) {
  await page.getByRole('button', { name: 'Sign in with college account' }).click();
  await page.getByLabel('Address').fill(`${login}@college.example`);
  await page.getByRole('button', { name: 'Log in' }).click();
}
