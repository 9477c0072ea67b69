import { act, screen } from 'expo-router/testing-library';
import { callAs, openApp, sees, server, tap, type } from './app';

async function startThread(title = 'Bar fridge') {
  const [forum] = (await callAs('admin', 'GET /forums')).items;
  return callAs('admin', 'POST /forums/:id/threads', {
    params: forum,
    body: { title, body: 'Free to a good home' },
  });
}

test('the feed follows socket events, and catches up on reconnecting', async () => {
  const { live } = await openApp('resident');
  await sees('Nothing posted yet');
  await startThread('Heard');
  act(() => live.emit('feed:updated'));
  await sees('Heard');
  await startThread('Missed');
  act(() => live.reconnect());
  await sees('Missed');
});

test('a time-out offers a retry, and never looks like an empty list', async () => {
  await openApp('resident');
  await sees('Nothing posted yet');
  server.network.failure = 'ETIMEDOUT';
  await tap('Inbox');
  await sees('That took too long. Try again.');
  server.network.failure = null;
  await tap('Try again');
  await sees("You're up to date");
});

test('offline, a thread stays readable and a reply is refused but kept', async () => {
  await openApp('resident', `/threads/${(await startThread()).id}`);
  await type('Write a reply', 'Still going?');
  server.network.failure = 'ERR_NETWORK';
  await tap('Send');
  await sees("You're offline; try again");
  await sees('Offline');
  await sees('Free to a good home');
  expect(screen.getByLabelText('Write a reply')).toHaveDisplayValue('Still going?');
});

test('a new thread shows what is missing beside the field, then opens', async () => {
  await openApp('resident');
  await tap('Forums', 'radio');
  await tap(/General/);
  await tap('New thread');
  await type('Message', 'Anyone for netball?');
  await tap('Post thread');
  await sees('Give it a title');
  await type('Title', 'Netball');
  await tap('Post thread');
  await screen.findByLabelText('Write a reply');
  await sees('Anyone for netball?');
});

test('a post is reported from its options', async () => {
  await openApp('resident', `/threads/${(await startThread()).id}`);
  await tap(/Options for the post/);
  await tap('Report');
  await type("What's wrong? (optional)", 'Not a fridge');
  await tap('Send report');
  await sees('Reported. Staff will take a look.');
  expect((await callAs('staff', 'GET /reports')).items).toMatchObject([{ reason: 'Not a fridge' }]);
});

test('staff format and save a draft, and are asked before losing changes', async () => {
  await openApp('staff', '/manage');
  await tap(/News and announcements/);
  await tap('Write an item');
  await type('Title', 'Room ballot');
  await tap('Bold');
  await tap('Back');
  await tap('Keep editing');
  await tap('Save draft');
  await sees('Draft saved');
  expect((await callAs('staff', 'GET /news', { query: { status: 'draft' } })).items).toMatchObject([
    { title: 'Room ballot', body: '**bold**' },
  ]);
});
