// Draws the icon, splash and favicon from assets/mark.svg: `npx tsx scripts/draw-icons.ts`.

import sharp from 'sharp';
import { runProgram } from '@server/platform/program';

const teal = '#0D7377';

async function draw(name: string, size: number, markShare: number, background = 'transparent') {
  const mark = await sharp('assets/mark.svg')
    .resize(Math.round(size * markShare))
    .toBuffer();
  await sharp({ create: { width: size, height: size, channels: 4, background } })
    .composite([{ input: mark }])
    .png({ palette: true })
    .toFile(`assets/${name}.png`);
}

runProgram(async () => {
  await draw('icon', 1024, 0.68, teal);
  await draw('adaptive-icon', 1024, 0.5);
  await draw('favicon', 96, 0.84, teal);
  await draw('mark', 480, 1);
});
