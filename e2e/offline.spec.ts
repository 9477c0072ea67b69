import { expect } from '@playwright/test';
import { addEvent, signUp } from '@server/features/events/__tests__/scene';
import { startThread } from '@server/features/forums/__tests__/conversation';
import { startProcess } from '../dev/server/production-process';
import { button, field, logIn, shellIsKept, test, text, title } from './college';

const tab = (page, name) => page.getByRole('tab', { name });
const chip = (page, name) => page.getByRole('radio', { name, exact: true });

/** Each begins an outage, and gives what ends it. */
const outages = {
  async network(context) {
    await context.setOffline(true);
    return () => context.setOffline(false);
  },
  async server(_context, { server, env }) {
    await server.stop();
    return async () => Object.assign(server, await startProcess(env));
  },
};

async function saveDraft(page, description) {
  await tab(page, 'Services').click();
  await text(page, 'Expenses').click();
  await button(page, 'New expense').click();
  await field(page, 'Description').fill(description);
  await button(page, 'Save draft').click();
  await expect(page.getByRole('button', { name: description })).toBeVisible();
}

for (const [lost, beginOutage] of Object.entries(outages)) {
  test(`a cold start without the ${lost} shows what was kept, and catches up by itself`, async ({
    open,
    college,
  }) => {
    const staff = await college.member('staff');
    await startThread(staff);
    await signUp(await college.member('resident'), await addEvent(staff));
    const earlier = await open('resident');
    await expect(text(earlier, 'Bar fridge')).toBeVisible();
    await tab(earlier, 'Schedule').click();
    await chip(earlier, 'Agenda').click();
    await expect(text(earlier, 'Ball')).toBeVisible();
    await shellIsKept(earlier);
    const context = earlier.context();
    await earlier.close();
    await startThread(staff, 'Posted meanwhile');

    const endOutage = await beginOutage(context, college);
    const page = await context.newPage();
    await page.goto('/');
    await expect(text(page, 'Bar fridge')).toBeVisible();
    await expect(text(page, 'Offline')).toBeVisible();
    await tab(page, 'Schedule').click();
    await chip(page, 'Agenda').click();
    await expect(text(page, 'Ball')).toBeVisible();
    await chip(page, 'My sign-ups').click();
    await text(page, 'Ball').click();
    await button(page, 'Cancel sign-up').click();
    await expect(text(page, "You're offline; try again")).toBeVisible();
    await button(page, 'Back').click();
    await saveDraft(page, 'Tram fare');
    await button(page, 'Back').click();
    await tab(page, 'Feed').click();

    await endOutage();
    await expect(text(page, 'Posted meanwhile')).toBeVisible();
    await expect(text(page, 'Offline')).toBeHidden();
  });
}

test('when a session ends under a changed form, the next member sees nothing of it', async ({
  open,
  college,
}) => {
  await college.enrol('linh');
  const page = await open('resident');
  await saveDraft(page, 'Private taxi');
  await button(page, 'New expense').click();
  await field(page, 'Description').fill('Private chemist');
  await button(page, 'Back').click();
  await expect(page.getByRole('dialog')).toBeVisible();

  const [admin, { id }] = [await college.member('admin'), await college.member('resident')];
  await admin.call('PATCH /users/:id', { params: { id }, body: { active: false } });
  await expect(text(page, 'Welcome home')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();

  // The college's own login would otherwise remember the first member.
  await page.context().clearCookies();
  await logIn(page, 'linh');
  await expect(title(page, 'Feed')).toBeVisible();
  await page.goto('/expenses/new');
  await expect(field(page, 'Description')).toHaveValue('');
  await button(page, 'Back').click();
  await expect(title(page, 'Expenses')).toBeVisible();
  await expect(text(page, 'No expenses')).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(/Private|Thompson/);
});
