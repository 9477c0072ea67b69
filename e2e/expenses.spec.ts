import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { picture } from '@server/features/files/__tests__/samples';
import { actOn, queueOf, submitExpense } from '@server/features/queues/__tests__/matters';
import { drawPdf } from '../dev/demo/pdf';
import { button, chooseFiles, field, test, text } from './college';

test('Acceptance check 8: a draft needs a receipt, and then raises the pending total', async ({
  open,
}) => {
  const page = await open('resident', '/expenses');
  await button(page, 'New expense').click();
  await field(page, 'Amount').fill('$1,249.90');
  await field(page, 'Description').fill('Paint for the set');
  await button(page, 'Save draft').click();
  await expect(text(page, '$0.00')).toBeVisible();
  await text(page, 'Draft').click();
  await button(page, 'Submit').click();
  await expect(text(page, 'Add a receipt before you submit')).toBeVisible();

  const buffer = await picture(600, 900).png().toBuffer();
  await chooseFiles(button(page, 'Library'), { name: 'paint.png', mimeType: 'image/png', buffer });
  await expect(text(page, 'Receipt added')).toBeVisible();
  await page.reload();
  await button(page, 'Submit').click();
  await expect(text(page, 'Submitted')).toBeVisible();
  await expect(text(page, '$1,249.90 submitted · $0.00 approved')).toBeVisible();
  await expect(text(page, 'Draft')).toBeHidden();
});

test("Acceptance check 9: a rejected expense shows its note and can't be edited", async ({
  open,
  college,
}) => {
  await submitExpense(await college.member('resident'));
  const resident = await open('resident', '/expenses');
  const staff = await open('staff', '/manage/expenses');
  await text(staff, '$31.00 · Mia Thompson').click();
  await expect(button(staff, 'Enlarge: Receipt')).toBeVisible();
  await button(staff, 'Reject').click();
  await expect(text(staff, 'Say why it is rejected')).toBeVisible();
  await field(staff, 'Note for the member').fill('The receipt says $13');
  await button(staff, 'Reject').click();
  await button(staff, 'Reject claim').click();

  await text(resident, 'Rejected').click();
  await expect(text(resident, 'The receipt says $13')).toBeVisible();
  await expect(resident.getByRole('textbox')).toHaveCount(0);

  await button(resident, 'Copy to a new draft').click();
  await field(resident, 'Amount').fill('13');
  await button(resident, 'Submit').click();
  await expect(text(resident, '$13.00 submitted · $0.00 approved')).toBeVisible();
  await expect(resident.getByRole('button', { name: /\$31.00.*Rejected/ })).toBeVisible();
});

test('a bad amount and date get their reasons, and a receipt may be a PDF', async ({
  open,
  college,
}) => {
  const page = await open('resident', '/expenses/new');
  const buffer = Buffer.from(drawPdf('Tax invoice', [{ heading: 'Bus', paragraphs: [] }]));
  const pdf = { name: 'bus.pdf', mimeType: 'application/pdf', buffer };
  await chooseFiles(button(page, 'PDF'), pdf);
  await expect(text(page, 'bus.pdf')).toBeVisible();
  await field(page, 'Date').fill('2999-01-01');
  await field(page, 'Amount').fill('12,50');
  await field(page, 'Description').fill('Bus');
  await button(page, 'Submit').click();
  await expect(text(page, "The date can't be in the future")).toBeVisible();
  await expect(text(page, 'Put a full stop before the cents, like 12.50')).toBeVisible();

  await field(page, 'Date').fill('2026-03-01');
  await field(page, 'Amount').fill('12.50');
  await button(page, 'Submit').click();
  await text(page, 'Submitted').click();
  await expect(text(page, 'Page 1 of 1')).toBeVisible();
  expect(await queueOf(await college.member('staff'), 'expenses')).toMatchObject([
    { date: '2026-03-01', amountCents: 1250, description: 'Bus' },
  ]);
});

test('finance marks many claims paid at once, and exports them', async ({ open, college }) => {
  const [resident, admin] = [await college.member('resident'), await college.member('admin')];
  for (const amountCents of [1000, 2550]) {
    await actOn(admin, await submitExpense(resident, { amountCents }), 'approve');
  }
  const page = await open('staff', '/manage/expenses', { viewport: { width: 1280, height: 900 } });
  await page.getByRole('radio', { name: 'To pay' }).click();
  await button(page, 'Tick all shown').click();
  await button(page, 'Mark 2 paid').click();
  await expect(text(page, '$35.50 in 2 claims')).toBeVisible();
  await field(page, 'Payment reference').fill('EFT 88');
  await button(page, 'Confirm payment').click();
  await expect(text(page, '2 claims marked paid')).toBeVisible();

  await page.getByRole('radio', { name: 'Paid' }).click();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Export as CSV').click(),
  ]);
  expect((await readFile(await download.path(), 'utf8')).match(/EFT 88/g)).toHaveLength(2);
});
