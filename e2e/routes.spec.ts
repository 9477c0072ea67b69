import { expect } from '@playwright/test';
import { routes } from '../dev/routes';
import { violationsOn } from './axe';
import { desk, test } from './college';
import { loaded, moveTo, routesBy, stopsOf } from './routes';

test.use({ demo: true });

test('every route has an entry', () => {
  expect(Object.values(routesBy).flatMap(Object.keys).sort()).toEqual(
    ['/+not-found', ...routes].sort()
  );
});

const screens = { phone: { width: 320, height: 640 }, desk: desk.viewport };

for (const [screen, viewport] of Object.entries(screens)) {
  test(`every route opens by its address and passes axe, on a ${screen}`, async ({
    open,
    college,
  }) => {
    test.setTimeout(480_000);
    for (const login of Object.keys(routesBy)) {
      const [first, ...rest] = await stopsOf(college, login);
      const page = await open(login === 'nobody' ? null : login, first.path, { viewport });
      for (const stop of [first, ...rest]) {
        if (stop !== first) await moveTo(page, stop.path);
        await loaded(page, stop.heading);
        expect.soft(await violationsOn(page), stop.route).toEqual([]);
      }
      await page.close();
    }
  });
}
