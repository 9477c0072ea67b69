// Checks what is on screen against WCAG 2.2 AA, in both themes.

import axe from 'axe-core';

const levels = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

export async function violationsOn(page) {
  if (await page.evaluate(() => !window.axe)) await page.evaluate(axe.source);
  const found = [];
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    const { violations } = await page.evaluate(async runOnly => {
      // The app hears of the new theme in the next frame, and has drawn it by the one after.
      await new Promise(requestAnimationFrame);
      await new Promise(requestAnimationFrame);
      return window.axe.run({ runOnly, resultTypes: ['violations'] });
    }, levels);
    for (const { id, nodes } of violations) {
      found.push(...nodes.map(node => `${colorScheme} ${id}: ${node.failureSummary} ${node.html}`));
    }
  }
  return found;
}
