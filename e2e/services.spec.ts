import { expect } from '@playwright/test';
import { picture } from '@server/features/files/__tests__/samples';
import { raiseRequest } from '@server/features/queues/__tests__/matters';
import { button, chooseFiles, field, test, text } from './college';

const atDesk = { viewport: { width: 1280, height: 900 } };
const jpeg = buffer => ({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
const photos = async count => Array(count).fill(jpeg(await picture(900, 600).jpeg().toBuffer()));

test('Acceptance check 7: an IT request with 2 photos is submitted and in the staff queue', async ({
  open,
}) => {
  const staff = await open('staff', '/manage/requests', atDesk);
  const resident = await open('resident', '/services');
  await expect(text(resident, 'No requests yet')).toBeVisible();
  await text(resident, 'Service request').click();
  await field(resident, 'Category').selectOption('IT');
  await field(resident, 'Description').fill('Wi-Fi drops at night');
  await chooseFiles(button(resident, 'Library'), await photos(2));
  await expect(button(resident, 'Remove photo 2')).toBeVisible();
  await button(resident, 'Submit request').click();
  await expect(resident.getByRole('button', { name: /Wi-Fi drops.*Submitted/ })).toBeVisible();

  await text(staff, 'Wi-Fi drops at night').click();
  await expect(button(staff, 'Enlarge: Photo 2').locator('img')).toHaveJSProperty(
    'naturalWidth',
    640
  );
  await field(staff, 'Assigned to').selectOption('Helen Marsh');
  await expect(text(staff, 'Sam Lee assigned the request to Helen Marsh')).toBeVisible();
  await button(staff, 'Start work').click();
  await expect(text(resident, 'In progress')).toBeVisible();
  await button(staff, 'Mark resolved').click();
  await text(resident, 'Resolved').click();
  await button(resident, 'Reopen').click();
  await expect(text(staff, 'Mia Thompson reopened the request')).toBeVisible();
});

test('bad photos get a reason, and the form keeps its content', async ({ open }) => {
  const page = await open('resident', '/requests/new');
  await field(page, 'Description').fill('Cracked window');
  for (const [files, reason] of [
    [jpeg(Buffer.alloc(10 * 1024 * 1024 + 1)), /over 10 MB/],
    [jpeg(Buffer.from('Not a picture')), /isn't a picture/],
    [await photos(4), /room for only 3 photos/],
  ]) {
    await chooseFiles(button(page, 'Library'), files);
    await expect(page.getByText(reason)).toBeVisible();
  }
  await expect(field(page, 'Description')).toHaveValue('Cracked window');
  await expect(page.getByRole('button', { name: /Remove photo/ })).toHaveCount(3);
});

test('beside the queue, an unsent update is not lost to another row', async ({ open, college }) => {
  const resident = await college.member('resident');
  await raiseRequest(resident);
  await raiseRequest(resident, { description: 'Stair light out' });
  const page = await open('staff', '/manage/requests', atDesk);
  await text(page, 'Dripping tap').click();
  await field(page, 'Update for the member').fill('Washer ordered');
  await text(page, 'Stair light out').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Send update').click();
  await expect(field(page, 'Update for the member')).toHaveValue('');
  await text(page, 'Stair light out').click();
  await expect(page.getByRole('heading', { name: 'Stair light out' })).toBeVisible();
});

test('a case is a live thread, and leaves the screens of staff who lose it', async ({ open }) => {
  const staff = await open('staff', '/manage/cases', atDesk);
  const resident = await open('resident', '/cases/new');
  await field(resident, 'Subject').fill('Noise at night');
  await field(resident, 'Message').fill("I can't sleep");
  await button(resident, 'Send').click();

  await text(staff, 'Noise at night').click();
  await field(staff, 'Write a reply').fill('Which room is it?');
  await button(staff, 'Send').click();
  await expect(text(resident, 'Which room is it?')).toBeVisible();
  await expect(text(resident, 'Awaiting you')).toBeVisible();
  await field(resident, 'Write a reply').fill('The one above mine');
  await button(resident, 'Send').click();
  await expect(text(staff, 'The one above mine')).toBeVisible();

  await button(resident, 'Change readers').click();
  await resident.getByRole('radio', { name: 'Only staff I choose' }).click();
  await button(resident, 'Add Grace Whitlam').click();
  await button(resident, 'Save readers').click();
  await expect(text(staff, "That case isn't available")).toBeVisible();
  await expect(text(staff, 'Noise at night')).toBeHidden();
});
