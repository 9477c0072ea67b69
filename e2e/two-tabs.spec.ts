import { expect } from '@playwright/test';
import { button, field, test, text } from './college';

async function saveDraft(page, description) {
  await button(page, 'New expense').click();
  await field(page, 'Description').fill(description);
  await button(page, 'Save draft').click();
  await expect(text(page, 'Draft saved on this device')).toBeVisible();
}

test("two tabs keep each other's drafts, and sign out together even offline", async ({ open }) => {
  const first = await open('resident', '/expenses');
  const second = await first.context().newPage();
  await second.goto('/expenses');
  await expect(button(second, 'New expense')).toBeVisible();
  await saveDraft(first, 'Taxi');
  await saveDraft(second, 'Paint');
  await first.reload();
  await expect(first.getByRole('button', { name: /Taxi|Paint/ })).toHaveCount(2);

  await first.goto('/profile');
  await button(first, 'Sign out').click();
  await first.context().setOffline(true);
  await button(first.getByRole('dialog'), 'Sign out').click();
  await expect(text(second, 'Welcome home')).toBeVisible();
});
