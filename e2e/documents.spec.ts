import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { drawPdf } from '../dev/demo/pdf';
import { button, chooseFiles, field, shellIsKept, test, text } from './college';

const pdfOf = (word, length = 2) =>
  drawPdf(
    'Banksia',
    Array.from({ length }, (_, index) => ({ heading: `${word} ${index + 1}`, paragraphs: [] }))
  );

async function publishHandbook(staff, bytes) {
  const { id: fileId } = await staff.call('POST /files', { file: { bytes, name: 'handbook.pdf' } });
  return staff.call('POST /documents', {
    body: { section: 'handbook', title: 'Resident handbook', fileId },
  });
}

test('Acceptance check 11: a saved handbook opens from a cold start in airplane mode', async ({
  open,
  college,
}) => {
  const staff = await college.member('staff');
  const bytes = pdfOf('Chapter');
  await publishHandbook(staff, bytes);
  await staff.call('POST /documents', {
    body: { section: 'safety', title: 'Fire', body: 'Go to the oval' },
  });
  const online = await open('resident', '/resources');
  await text(online, 'Handbook and policies').click();
  await text(online, 'Resident handbook').click();
  await button(online, 'Save offline').click();
  await expect(text(online, 'Saved on this device')).toBeVisible();
  await shellIsKept(online);

  const context = online.context();
  await (await context.newCDPSession(online)).send('Network.clearBrowserCache');
  await online.close();
  await context.setOffline(true);
  const page = await context.newPage();
  await page.goto('/resources');
  await text(page, 'Resident handbook').click();
  await expect(text(page, 'Chapter 1')).toBeVisible();
  await expect(text(page, 'Offline')).toBeVisible();
  expect(
    await page.evaluate(() => [...document.fonts].filter(font => font.status === 'error').length)
  ).toBe(0);

  const [shared] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Share').click(),
  ]);
  expect(await readFile(await shared.path())).toEqual(bytes);

  await page.goto('/safety');
  await text(page, 'Fire').click();
  await expect(text(page, 'Go to the oval')).toBeVisible();
});

test('a 200-page PDF opens without drawing every page, and can be paged and zoomed', async ({
  open,
  college,
}) => {
  const { id } = await publishHandbook(await college.member('staff'), pdfOf('Chapter', 200));
  const page = await open('resident', `/documents/${id}`);
  await button(page, 'Page 1 of 200').click();
  await field(page, 'Page number').fill('150');
  await button(page, 'Go').click();
  await expect(text(page, 'Chapter 150')).toBeInViewport();
  await expect(button(page, 'Page 150 of 200')).toBeVisible();
  expect(await page.locator('canvas').count()).toBeLessThan(12);

  const width = async () => (await text(page, 'Chapter 150').boundingBox()).width;
  const fitted = await width();
  await button(page, 'Zoom in').click();
  await expect.poll(width).toBeGreaterThan(fitted * 1.4);
});

test("staff replace a PDF, and a resident's saved copy follows", async ({ open, college }) => {
  const { id } = await publishHandbook(await college.member('admin'), pdfOf('Old rule'));
  const resident = await open('resident', `/documents/${id}`);
  await button(resident, 'Save offline').click();
  await expect(text(resident, 'Saved on this device')).toBeVisible();

  const staff = await open('staff', '/manage/documents');
  await text(staff, 'Resident handbook').click();
  await chooseFiles(button(staff, 'Replace the PDF'), {
    name: 'new.pdf',
    mimeType: 'application/pdf',
    buffer: pdfOf('New rule'),
  });
  await expect(text(staff, 'new.pdf')).toBeVisible();
  await button(staff, 'Save changes').click();
  await expect(text(staff, 'Version 2 published')).toBeVisible();
  await expect(text(resident, 'New rule 1')).toBeVisible();
  await expect(text(resident, 'Saved on this device')).toBeVisible();
});

async function expectNewReleaseToTakeOver(page) {
  // Another address stands for another release: the browser installs it as a new worker.
  await page.evaluate(
    () =>
      new Promise(resolve => {
        navigator.serviceWorker.addEventListener('controllerchange', () => resolve());
        void navigator.serviceWorker.register('/service-worker.js?next');
      })
  );
  await Promise.all([page.waitForEvent('load'), text(page, 'Directory').click()]);
  await expect(text(page, 'Sam Lee')).toBeVisible();
}

test('the service worker leaves the API alone, and a new one takes over at the next screen', async ({
  open,
}) => {
  const page = await open('resident', '/resources');
  await shellIsKept(page);
  await expectNewReleaseToTakeOver(page);

  const health = await page.goto('/api/v1/health');
  expect([health.fromServiceWorker(), await health.json()]).toEqual([false, { status: 'ok' }]);
});

test('a page that opened without its service worker also moves to a new release', async ({
  open,
}) => {
  const page = await open('resident', '/resources');
  await shellIsKept(page);
  const devtools = await page.context().newCDPSession(page);
  await Promise.all([
    page.waitForEvent('load'),
    devtools.send('Page.reload', { ignoreCache: true }),
  ]);
  await expect(text(page, 'Directory')).toBeVisible();
  expect(await page.evaluate(() => navigator.serviceWorker.controller)).toBeNull();
  await expectNewReleaseToTakeOver(page);
});
