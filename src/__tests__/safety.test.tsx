import { act, screen } from 'expo-router/testing-library';
import { Linking } from 'react-native';
import { callAs, openApp, sees, server, tap, type } from './app';

const seconds = count => new Date(Date.now() + count * 1000).toISOString();

test('who is on duty follows the roster through a handover while offline, and one tap calls', async () => {
  const [, sam, grace] = server.accounts.members;
  await callAs('staff', 'POST /shifts', {
    body: { userId: sam.id, phone: '0491 570 156', startsAt: seconds(-60), endsAt: seconds(600) },
  });
  await callAs('staff', 'POST /shifts', {
    body: {
      userId: grace.id,
      phone: '(03) 5550 0142',
      startsAt: seconds(600),
      endsAt: seconds(9000),
    },
  });
  await openApp('resident', '/services');
  await sees('On duty now: Sam Lee');
  server.network.failure = 'ERR_NETWORK';
  await act(async () => jest.advanceTimersByTime(700_000));
  Linking.openURL.mockResolvedValue();
  await tap(/On duty now: Grace Whitlam/);
  expect(Linking.openURL).toHaveBeenCalledWith('tel:0355500142');
});

test('the prompt folds to a banner, which leads back to it', async () => {
  const params = await callAs('staff', 'POST /roll-calls', { body: { message: 'Go to the lawn' } });
  await openApp('resident');
  await tap('Fold away');
  expect(screen.queryByText('Go to the lawn')).toBeNull();
  await tap(/Roll call: are you safe/);
  await tap('I need help');
  await type('Note for staff', 'Level 2');
  await tap('Send note');
  await sees('Note sent');
  expect((await callAs('staff', 'GET /roll-calls/:id/entries', { params })).items).toMatchObject([
    { answer: 'need_help', note: 'Level 2' },
  ]);
});

test('the prompt never covers Safety', async () => {
  await callAs('staff', 'POST /roll-calls', { body: { message: 'Go to the lawn' } });
  await openApp('resident', '/safety');
  await sees('Answer');
  expect(screen.queryByText('Go to the lawn')).toBeNull();
});

test('a push brings up the roll call when the socket has said nothing', async () => {
  const { push } = await openApp('resident');
  await sees('Nothing posted yet');
  await act(() => jest.advanceTimersByTimeAsync(1000));
  await callAs('staff', 'POST /roll-calls', { body: { message: 'Go to the lawn' } });
  expect(screen.queryByText('Go to the lawn')).toBeNull();
  push.deliver({ link: '/roll-call' });
  await act(() => jest.advanceTimersByTimeAsync(1000));
  await sees('Go to the lawn');
});
