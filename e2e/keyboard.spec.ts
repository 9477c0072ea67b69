import { expect } from '@playwright/test';
import { violationsOn } from './axe';
import { button, desk, field, test, text, title } from './college';

/** Presses Tab until the control has the focus, and then the key. */
async function reach(control, key) {
  const { keyboard } = control.page();
  await expect(control).toBeVisible();
  for (let presses = 0; presses < 60; presses++) {
    if (await control.evaluate(node => node === document.activeElement)) break;
    await keyboard.press('Tab');
  }
  await expect(control).toBeFocused();
  if (key) await keyboard.press(key);
}

test('staff work a request and publish an announcement with the keyboard alone', async ({
  open,
  college,
}) => {
  const resident = await college.member('resident');
  await resident.call('POST /requests', {
    body: { category: 'it', location: 'E214', description: 'No Wi-Fi' },
  });
  const page = await open('staff', '/manage', desk);
  await reach(page.getByRole('link', { name: 'Requests' }), 'Enter');
  const chip = page.getByRole('radio', { name: 'IT', exact: true });
  await reach(chip, 'Space');
  await expect(chip).toBeChecked();
  await reach(page.getByRole('button', { name: 'No Wi-Fi' }), 'Enter');
  await expect(field(page, 'Assigned to')).toBeVisible();
  await page.keyboard.press('Tab');
  await expect(field(page, 'Assigned to')).toBeFocused();
  await reach(button(page, 'Start work'), 'Space');
  await expect(text(page, 'Sam Lee started work')).toBeVisible();

  await reach(page.getByRole('link', { name: 'News' }), 'Enter');
  await reach(button(page, 'Write an item'), 'Enter');
  for (const name of ['Title', 'Body']) {
    await reach(field(page, name));
    await page.keyboard.type('Water off');
  }
  await reach(page.getByRole('switch', { name: 'Announcement' }), 'Space');
  await reach(page.getByRole('switch', { name: 'Pin to the top' }), 'Space');
  await reach(button(page, 'Publish'), 'Enter');
  await reach(button(page.getByRole('dialog'), 'Publish'), 'Enter');
  await expect(text(page, 'Pinned')).toBeVisible();
});

test('with reduced motion, a sheet and a dialog open, hold the focus and give it back', async ({
  open,
}) => {
  const page = await open('staff', '/manage/forums', { reducedMotion: 'reduce' });
  async function expectToHoldFocus(name) {
    const layer = page.getByRole('dialog', { name });
    await expect(layer).toBeVisible();
    for (const key of [...Array(6).fill('Tab'), ...Array(6).fill('Shift+Tab')]) {
      await page.keyboard.press(key);
      await expect(layer.locator(':focus:not([aria-hidden])')).toBeVisible();
    }
    expect(await violationsOn(page)).toEqual([]);
  }

  await expect(title(page, 'Forums')).toBeVisible();
  await reach(button(page, 'New forum'), 'Enter');
  await expect(button(page, 'Save forum')).toBeInViewport();
  await expectToHoldFocus('New forum');
  await reach(field(page, 'Name'), 'S');
  await page.keyboard.press('Escape');
  await expectToHoldFocus('Discard your changes?');
  await reach(button(page, 'Discard'), 'Enter');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(button(page, 'New forum')).toBeFocused();
});
