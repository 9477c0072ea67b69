import { expect } from '@playwright/test';
import { picture } from '@server/features/files/__tests__/samples';
import { workbookOf } from '@server/features/people/__tests__/workbooks';
import { button, chooseFiles, field, test, text } from './college';

const file = (name, buffer, mimeType = 'application/octet-stream') => ({ name, buffer, mimeType });

test('Acceptance check 10: a resident with visibility off is found by staff, not by residents', async ({
  open,
  college,
}) => {
  await college.enrol('linh', { name: 'Linh Đặng' });
  const mia = await open('resident');
  await button(mia, 'Change my visibility').click();
  await mia.getByRole('switch', { name: 'Show me in the directory' }).click();
  await expect(text(mia, 'Only staff can find you')).toBeVisible();

  const linh = await open('linh', '/resources');
  await text(linh, 'Directory').click();
  await field(linh, 'Search the directory').fill('Mia Thompson');
  await expect(text(linh, 'No results')).toBeVisible();

  const staff = await open('staff', '/directory');
  await field(staff, 'Search the directory').fill('Mia Thompson');
  await expect(text(staff, 'Linh Đặng')).toBeHidden();
  await text(staff, 'Mia Thompson').click();
  await expect(text(staff, 'E214')).toBeVisible();
  await expect(text(staff, 'Not shared')).toBeVisible();
});

test("a member's photo and shared address show on their profile card", async ({ open }) => {
  const mia = await open('resident', '/profile');
  await mia.getByRole('switch', { name: 'Show my e-mail' }).click();
  await button(mia, 'Add a photo').click();
  await chooseFiles(
    text(mia, 'Choose from library'),
    file('me.jpg', await picture().jpeg().toBuffer(), 'image/jpeg')
  );
  await expect(button(mia, 'Change photo')).toBeVisible();

  const staff = await open('staff', '/directory');
  await text(staff, 'Mia Thompson').click();
  await expect(text(staff, 'resident@college.example')).toBeVisible();
  await expect(staff.locator('img:visible').last()).toHaveJSProperty('naturalWidth', 60);
});

test('an admin fixes a roster, imports it, and farewells the missing', async ({
  open,
  college,
}) => {
  const header = ['Name', 'Email'];
  const page = await open('admin', '/manage/people');
  await button(page, 'Import a roster').click();
  await chooseFiles(
    button(page, 'Choose a file'),
    file('old.csv', Buffer.from('Name,Email\nZoë Ng,zoe@college.example', 'latin1'))
  );
  await expect(page.getByText("This file isn't UTF-8")).toBeVisible();
  await chooseFiles(
    button(page, 'Choose a file'),
    file('a.xlsx', workbookOf({ A: [header, ['Zoë Ng', 'zoe']] }))
  );
  await expect(text(page, 'Problems 1')).toBeVisible();
  await chooseFiles(
    button(page, 'Choose the fixed file'),
    file('b.xlsx', workbookOf({ A: [header, ['Zoë Ng', 'zoe@college.example']] }))
  );
  await button(page, 'Import roster').click();
  await page.getByRole('checkbox', { name: 'Mia Thompson' }).click();
  await button(page, 'Deactivate 1 person').click();
  await button(page.getByRole('dialog'), 'Deactivate').click();
  await button(page, 'Done').click();
  await expect(text(page, 'Zoë Ng')).toBeVisible();
  await expect(college.member('resident')).rejects.toThrow('not enrolled');

  await page.goto('/manage/audit');
  await expect(text(page, 'Imported a roster: 1 added, 0 changed')).toBeVisible();
  await expect(text(page, 'Deactivated Mia Thompson')).toBeVisible();
});

test('a name with no place to break stays on a small phone', async ({ open, college }) => {
  const name = 'Wolfeschlegelsteinhausenbergerdorff';
  const { id } = await college.enrol('wolfe', { name });
  const page = await open('resident', `/directory/${id}`, {
    viewport: { width: 320, height: 640 },
  });
  expect((await text(page, name).boundingBox()).width).toBeLessThanOrEqual(256);
});
