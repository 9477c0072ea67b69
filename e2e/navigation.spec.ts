import { expect } from '@playwright/test';
import { addEvent } from '@server/features/events/__tests__/scene';
import { startThread } from '@server/features/forums/__tests__/conversation';
import { button, desk, field, logIn, test, text, title } from './college';

const rail = (page, name) => page.getByRole('link', { name });

test("the browser's Back asks before a changed form is lost", async ({ open }) => {
  const page = await open('resident');
  await button(page, 'New thread').click();
  await field(page, 'Title').fill('Half a thought');
  // page.goBack() would wait for a navigation that is being held up.
  const browser = await page.context().newCDPSession(page);
  const { entries, currentIndex } = await browser.send('Page.getNavigationHistory');
  const pressBack = () =>
    browser.send('Page.navigateToHistoryEntry', { entryId: entries[currentIndex - 1].id });

  await pressBack();
  await button(page, 'Keep editing').click();
  await expect(field(page, 'Title')).toHaveValue('Half a thought');
  await expect(page).toHaveURL('/threads/new');
  await pressBack();
  await button(page, 'Discard').click();
  await expect(title(page, 'Feed')).toBeVisible();
  await expect(page).toHaveURL('/');
});

test('the rail asks before a changed form is lost, and piles up no screens', async ({ open }) => {
  const page = await open('staff', '/', desk);
  await button(page, 'New thread').click();
  await field(page, 'Title').fill('Half a thought');
  await rail(page, 'Services').click();
  await button(page, 'Keep editing').click();
  await expect(field(page, 'Title')).toHaveValue('Half a thought');
  await rail(page, 'Services').click();
  await button(page, 'Discard').click();
  await expect(title(page, 'Services')).toBeVisible();

  for (const name of ['Manage', 'Requests', 'Cases', 'Requests', 'Places', 'Cases', 'Documents']) {
    await rail(page, name).click();
    await expect(title(page, name)).toBeVisible();
  }
  await expect(page.locator('h1')).toHaveText(['Feed', 'Services', 'Manage', 'Documents']);

  await button(page, 'Add a document').click();
  await field(page, 'Title').fill('Half a policy');
  await rail(page, 'Leave Manage').click();
  await button(page, 'Discard').click();
  await expect(title(page, 'Feed')).toBeVisible();
  await expect(page.locator('h1')).toHaveText(['Feed', 'Services']);
  await expect(page).toHaveURL('/');
});

test('a slow double tap acts once, though another control is under it by then', async ({
  open,
  college,
}) => {
  const { id } = await addEvent(await college.member('staff'));
  const page = await open('resident', `/events/${id}`);
  const writes = [];
  page.on('request', request => request.url().endsWith('/signup') && writes.push(request.method()));
  await button(page, 'Sign up').click();
  await expect(button(page, 'Cancel sign-up')).toBeVisible();
  await page.mouse.down({ clickCount: 2 });
  await page.mouse.up({ clickCount: 2 });

  await button(page, 'Back').click();
  await page.getByRole('tab', { name: 'Services' }).click();
  await text(page, 'Support case').dblclick();
  await button(page, 'Back').click();
  await expect(title(page, 'Services')).toBeVisible();
  expect(writes).toEqual(['POST']);
});

test("a link to another role's part of Manage says whose it is", async ({ open }) => {
  const page = await open('staff', '/manage/counselling');
  await expect(text(page, 'This is for counsellors')).toBeVisible();
  await page.goto('/manage/people/import');
  await expect(text(page, 'This is for administrators')).toBeVisible();
  await button(page, 'Go to Manage').click();
  await expect(title(page, 'Manage')).toBeVisible();
});

test('Refresh brings what the socket missed, and says when it fails', async ({ open, college }) => {
  const page = await open(null, '/', { serviceWorkers: 'block' });
  await page.routeWebSocket(/socket\.io/, () => {});
  await logIn(page, 'resident');
  await expect(text(page, 'Nothing posted yet')).toBeVisible();
  await startThread(await college.member('staff'));
  const refusal = { status: 429, json: { code: 'too_many', message: 'Wait a minute' } };
  await page.route('**/api/v1/feed*', route => route.fulfill(refusal), { times: 1 });
  await button(page, 'Refresh').click();
  await expect(text(page, /may be out of date/)).toBeVisible();
  await button(page, 'Try again').click();
  await expect(text(page, 'Bar fridge')).toBeVisible();
});

test("a screen that can't be drawn or downloaded says so, and can be left or retried", async ({
  open,
  consoleErrors,
}) => {
  const page = await open('staff', '/', { serviceWorkers: 'block' });
  await expect(title(page, 'Feed')).toBeVisible();
  await page.route('**/*.js', route => route.abort(), { times: 1 });
  await page.getByRole('tab', { name: 'Resources' }).click();
  await button(page, 'Try again').click();

  await page.route('**/api/v1/directory*', route =>
    route.fulfill({ json: { items: [{ id: 'nameless' }], nextCursor: null } })
  );
  await text(page, 'Directory').click();
  await expect(text(page, 'Something went wrong')).toBeVisible();
  await button(page, 'Back').click();
  await text(page, 'Map').click();
  await expect(text(page, 'No places yet')).toBeVisible();

  expect(consoleErrors.splice(0)).toEqual([
    expect.stringMatching(/^AsyncRequireError/),
    expect.stringMatching(/^TypeError/),
  ]);
});

test('the feed needs one script, and every other screen one more', async ({ open }) => {
  const page = await open('staff', '/', { serviceWorkers: 'block' });
  const scripts = [];
  page.on('request', request => request.resourceType() === 'script' && scripts.push(request.url()));
  await page.reload({ waitUntil: 'networkidle' });
  await expect(title(page, 'Feed')).toBeVisible();
  expect(scripts).toHaveLength(1);

  await page.getByRole('tab', { name: 'Profile' }).click();
  await text(page, 'The staff console').click();
  await expect(title(page, 'Manage')).toBeVisible();
  expect(scripts).toHaveLength(2);
});

test('a first visit that is cut off halfway is not left blank', async ({ open, consoleErrors }) => {
  const page = await open('staff', '/manage', { serviceWorkers: 'block' });
  await expect(title(page, 'Manage')).toBeVisible();
  await page.route('**/all-routes-*.js', route => route.abort());
  await page.reload();
  await expect(text(page, 'Something went wrong')).toBeVisible();
  await page.unrouteAll();
  await button(page, 'Try again').click();
  await expect(title(page, 'Manage')).toBeVisible();
  expect(consoleErrors.splice(0).filter(error => !error.includes('all-routes-'))).toEqual([]);
});

test("a layout that can't be drawn leads back to the feed", async ({ open, consoleErrors }) => {
  const page = await open('staff', '/', { ...desk, serviceWorkers: 'block' });
  await page.route('**/manage/counts', async route => {
    const names = Object.keys(await (await route.fetch()).json());
    await route.fulfill({ json: Object.fromEntries(names.map(name => [name, {}])) });
  });
  await page.goto('/manage/forums');
  await expect(title(page, 'Something went wrong')).toBeVisible();
  await button(page, 'Back to the feed').click();
  await expect(title(page, 'Feed')).toBeVisible();
  // That is React's refusal to draw an object.
  expect(consoleErrors.splice(0).filter(error => !error.includes('React error #31'))).toEqual([]);
});

test('a sheet still works when its sliding panel is slow to download, and then fails', async ({
  open,
}) => {
  const page = await open('staff', '/manage/forums', { serviceWorkers: 'block' });
  const held = new Promise(hold => page.route('**/SheetPanel-*.js', hold));
  await button(page, 'New forum').click();
  await expect(
    page.getByRole('dialog').getByRole('progressbar', { name: 'Loading' })
  ).toBeVisible();
  await expect(button(page, 'Close')).toBeVisible();
  await (await held).abort();
  await field(page, 'Name').fill('Sport');
  await button(page, 'Save forum').click();
  await expect(button(page, 'Move Sport up')).toBeVisible();
});

test("after a session ends, the next member doesn't land on the last one's screen", async ({
  open,
  college,
}) => {
  const page = await open('resident', '/counselling');
  await expect(title(page, 'Counselling')).toBeVisible();
  await college.db.execute('delete from sessions');
  await page.reload();
  await logIn(page, 'staff');
  await expect(title(page, 'Feed')).toBeVisible();
});
