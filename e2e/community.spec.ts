import { expect } from '@playwright/test';
import { picture } from '@server/features/files/__tests__/samples';
import { reply, startThread } from '@server/features/forums/__tests__/conversation';
import { button, chooseFiles, field, test, text } from './college';

const publish = (staff, title, body = 'Gowns, please.') =>
  staff.call('POST /news', { body: { title, body, status: 'published' } });

test('Acceptance check 1: the feed is empty until staff publish', async ({ open, college }) => {
  const page = await open('resident');
  await expect(text(page, 'Nothing posted yet')).toBeVisible();
  await publish(await college.member('staff'), 'Formal dinner');
  await expect(text(page, 'Formal dinner')).toBeVisible();
  await expect(text(page, 'Nothing posted yet')).toBeHidden();
});

test('Acceptance check 2: a pinned announcement comes first, and is pushed if its category is on', async ({
  open,
  college,
}) => {
  const [listening, muted] = [await college.member('resident'), await college.enrol('linh')];
  await listening.call('PUT /me/push-token', { body: { token: 'listening', platform: 'ios' } });
  await muted.call('PUT /me/push-token', { body: { token: 'muted', platform: 'ios' } });
  await muted.call('PATCH /me', { body: { notifyPrefs: { announcements: false } } });
  const resident = await open('resident');

  const staff = await open('staff', '/manage/news/new');
  await field(staff, 'Title').fill('Water off on Thursday');
  await field(staff, 'Body').fill('From **9 am** to noon.');
  await chooseFiles(button(staff, 'Library'), {
    name: 'valve.jpg',
    mimeType: 'image/jpeg',
    buffer: await picture(900, 600).jpeg().toBuffer(),
  });
  await expect(button(staff, 'Remove photo 1')).toBeVisible();
  await staff.getByRole('switch', { name: 'Announcement' }).click();
  await staff.getByRole('switch', { name: 'Pin to the top' }).click();
  await button(staff, 'Publish').click();
  await button(staff.getByRole('dialog'), 'Publish').click();
  await expect(text(staff, 'Pinned')).toBeVisible();

  await startThread(muted, 'A newer thread');
  await resident.reload();
  const top = async words => (await text(resident, words).boundingBox()).y;
  await expect
    .poll(async () => (await top('A newer thread')) - (await top('Water off on Thursday')))
    .toBeGreaterThan(0);
  await expect
    .poll(() => college.relay.received)
    .toMatchObject([{ tokens: ['listening'], title: 'Water off on Thursday' }]);

  await button(resident, 'Inbox, 1 unread').click();
  await expect(resident.getByRole('heading', { name: 'Inbox' })).toBeVisible();
  await text(resident, 'Water off on Thursday').click();
  await expect(resident.getByAltText('Image 1 for Water off on Thursday').last()).toHaveJSProperty(
    'naturalWidth',
    900
  );
  await resident.goBack();
  await resident.goBack();
  await expect(button(resident, 'Inbox')).toBeVisible();
});

test('Acceptance check 3: an edited reply shows its new text and a mark, and counts once', async ({
  open,
  college,
}) => {
  await startThread(await college.member('staff'));
  const page = await open('resident');
  await text(page, 'Bar fridge').click();
  await field(page, 'Write a reply').fill('Is it still going?');
  await button(page, 'Send').click();
  await button(page, 'Options for the post by Mia Thompson').click();
  await button(page, 'Edit').click();
  await field(page, 'Your post').fill('I can collect it tonight');
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(text(page, 'I can collect it tonight')).toBeVisible();
  await expect(text(page, /· edited/)).toBeVisible();
  await button(page, 'Back').click();
  await expect(page.getByRole('img', { name: '1 reply' })).toBeVisible();
});

test('a reported post is hidden by staff, live, for all but its author', async ({
  open,
  college,
}) => {
  const linh = await college.enrol('linh', { name: 'Linh Đặng' });
  const thread = await startThread(await college.member('resident'));
  const [page, author] = await Promise.all(
    ['resident', 'linh'].map(login => open(login, `/threads/${thread.id}`))
  );
  await reply(linh, thread, 'Cheap tickets here');
  await button(page, 'Options for the post by Linh Đặng').click();
  await button(page, 'Report').click();
  await button(page, 'Send report').click();

  const staff = await open('staff', '/manage/reports');
  await button(staff, 'Hide post').click();
  await expect(text(staff, 'Nothing to review')).toBeVisible();
  await expect(text(page, 'Cheap tickets here')).toBeHidden();
  await expect(text(author, 'Hidden by moderator')).toBeVisible();
});

test('staff add a forum and move it to the top', async ({ open }) => {
  const page = await open('staff', '/manage/forums');
  await button(page, 'New forum').click();
  await field(page, 'Name').fill('general');
  await button(page, 'Save forum').click();
  await expect(text(page, 'There is already a forum with that name')).toBeVisible();
  await field(page, 'Name').fill('Sport');
  await button(page, 'Save forum').click();
  await button(page, 'Move Sport up').click();
  await expect(button(page, 'Move General down')).toBeDisabled();
});

test('the feed scrolls on past its first page', async ({ open, college }) => {
  const staff = await college.member('staff');
  for (let number = 1; number <= 45; number++) await publish(staff, `Item ${number}`);
  const page = await open('resident');
  await text(page, 'Item 45').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(text(page, 'Item 1')).toBeInViewport({ timeout: 300 });
  }).toPass();
});

test('rich text keeps HTML as text, and links only to safe kinds of address', async ({
  open,
  college,
}) => {
  const { id } = await publish(
    await college.member('staff'),
    'Links',
    '[Call us](tel:0390000000) & [run](javascript:alert(1)) <b>now</b>'
  );
  const page = await open('resident', `/news/${id}`);
  await expect(text(page, 'Call us & run <b>now</b>')).toBeVisible();
  await expect(page.getByRole('link')).toHaveText(['Call us']);
});

test('offline, the feed stays under a banner, writes are refused, and it catches up after', async ({
  open,
  college,
}) => {
  const staff = await college.member('staff');
  const thread = await startThread(staff);
  const page = await open('resident');
  await text(page, 'Bar fridge').click();
  await field(page, 'Write a reply').fill('Mine!');
  await page.context().setOffline(true);
  await button(page, 'Send').click();
  await expect(text(page, "You're offline; try again")).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await expect(page.getByRole('img', { name: '0 replies' })).toBeVisible();
  await expect(text(page, 'Offline')).toBeVisible();

  await reply(staff, thread);
  await page.context().setOffline(false);
  await expect(page.getByRole('img', { name: '1 reply' })).toBeVisible();
  await expect(text(page, 'Offline')).toBeHidden();
});
