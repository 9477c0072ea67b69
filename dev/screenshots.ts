// Photographs the production build with the demo college, into docs/images.

import { mkdir } from 'node:fs/promises';
import { chromium } from '@playwright/test';
import sharp from 'sharp';
import { runProgram } from '@server/platform/program';
import { chromiumLaunchOptions } from './chromium';
import { logIn } from './log-in';
import { startCollege } from './server/production-college';

const folder = 'docs/images';
const phone = { login: 'resident', viewport: { width: 390, height: 800 }, dark: false, tap: '' };
const desk = { ...phone, login: 'staff', viewport: { width: 1280, height: 780 } };

const pictures = [
  { ...phone, name: 'feed', path: '/', tap: 'Dismiss' },
  { ...phone, name: 'schedule', path: '/schedule' },
  { ...phone, name: 'services', path: '/services' },
  { ...phone, name: 'expenses-dark', path: '/expenses', dark: true },
  { ...desk, name: 'queue', path: '/manage/requests', tap: 'Ceiling leak' },
];

runProgram(async () => {
  await mkdir(folder, { recursive: true });
  const browser = await chromium.launch(chromiumLaunchOptions());
  const college = await startCollege({ demo: true });
  try {
    for (const { name, login, viewport, path, tap, dark } of pictures) {
      const colorScheme = dark ? 'dark' : 'light';
      const page = await browser.newPage({ viewport, colorScheme, deviceScaleFactor: 1.5 });
      await page.goto(college.origin + path);
      await logIn(page, login);
      await page.waitForURL(college.origin + path);
      if (tap) await page.getByRole('button', { name: tap }).click();
      // Lets photos arrive and pressed states fade.
      await page.waitForTimeout(3000);
      await sharp(await page.screenshot())
        .png({ palette: true })
        .toFile(`${folder}/${name}.png`);
      await page.close();
    }
  } finally {
    await browser.close();
    await college.stop();
  }
});
