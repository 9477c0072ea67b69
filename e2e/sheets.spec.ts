import { expect } from '@playwright/test';
import { violationsOn } from './axe';
import { test, text } from './college';
import { loaded, moveTo, stopsOf } from './routes';

test.use({ demo: true });

/** A route, and the controls that lead from it to a sheet or another state. */
const statesBy = {
  resident: [
    ['/', 'Forums'],
    ['/schedule', 'Agenda', 'Filter'],
    ['/threads/[id]', 'Options for the post'],
    ['/schedule', 'Add to my calendar', 'Make my link'],
    ['/news/[id]', 'Enlarge'],
    ['/counselling', 'with Grace Whitlam'],
    ['/cases/[id]', 'Change readers'],
    ['/expenses/new', 'Submit'],
  ],
  staff: [
    ['/manage', 'Notify me of new work'],
    ['/manage/expenses', 'To pay', 'Tick all shown'],
    ['/manage/events/[id]', 'Add someone'],
    ['/manage/duty', 'Add a shift'],
  ],
};

test('sheets, refused forms and the roll call prompt pass axe', async ({ open, college }) => {
  test.setTimeout(240_000);
  const pages = {};
  for (const [login, states] of Object.entries(statesBy)) {
    const stops = await stopsOf(college, login);
    const page = (pages[login] = await open(login));
    for (const [route, ...names] of states) {
      const { path, heading } = stops.find(stop => stop.route === route);
      await moveTo(page, path);
      await loaded(page, heading);
      for (const name of names) {
        const [button, chip] = ['button', 'radio'].map(role => page.getByRole(role, { name }));
        await button.or(chip).first().click();
      }
      await page.waitForTimeout(700);
      await loaded(page, heading);
      expect.soft(await violationsOn(page), names.join()).toEqual([]);
      if (await page.getByRole('dialog').count())
        await expect(page.getByLabel('Close', { exact: true })).toBeInViewport();
      await page.keyboard.press('Escape');
    }
  }

  const staff = await college.member('staff');
  await staff.call('POST /roll-calls', { body: { message: 'Fire in East Wing' } });
  await expect(text(pages.resident, 'Roll call: are you safe?')).toBeVisible();
  await pages.resident.context().setOffline(true);
  await expect(text(pages.resident, 'Offline')).toBeVisible();
  expect(await violationsOn(pages.resident)).toEqual([]);
});
