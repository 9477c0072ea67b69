import { screen, waitFor } from 'expo-router/testing-library';
import { queryClient } from '@/services/queries.service';
import { recordKindIn, routes } from '../../dev/routes';
import { callAs, openApp, sees, server } from './app';

const add = (key, body, params) => callAs('admin', key, { body, params });
const inHours = hours => new Date(Date.now() + hours * 3_600_000).toISOString();
const someone = () => server.accounts.members[0];

const makers = {
  cases: () => add('POST /cases', { subject: 'Noise', body: 'Next door', readerIds: null }),
  directory: someone,
  documents: () => add('POST /documents', { section: 'handbook', title: 'Rules', body: 'Quiet' }),
  events: () =>
    add('POST /events', { kind: 'event', title: 'Ball', startsAt: inHours(4), endsAt: inHours(5) }),
  async expenses() {
    const { id } = await add('POST /expenses', {
      date: inHours(-48).slice(0, 10),
      amountCents: 3100,
      category: 'travel',
      description: 'Taxi',
      receiptId: crypto.randomUUID(),
    });
    return add('POST /expenses/:id/submit', {}, { id });
  },
  forums: () => add('POST /forums', { name: 'Sport', description: 'Teams' }),
  news: () => add('POST /news', { title: 'Water off', body: 'Until noon', status: 'published' }),
  people: someone,
  places: () =>
    add('POST /places', { name: 'Hall', description: '', lat: -37, lng: 144, category: 'dining' }),
  requests: () => add('POST /requests', { category: 'it', location: 'N1', description: 'Wi-Fi' }),
  'roll-calls': () => add('POST /roll-calls', { message: 'Go to the lawn' }),
  threads: async () =>
    add(
      'POST /forums/:id/threads',
      { title: 'Netball', body: 'Who is in?' },
      await makers.forums()
    ),
};

afterEach(() => jest.mocked(console.error).mockRestore?.());

test.each(routes)('%s opens by its address', async route => {
  const logged = jest.spyOn(console, 'error');
  const kind = recordKindIn(route);
  const path = kind ? route.replace('[id]', (await makers[kind]()).id) : route;
  await openApp(route === '/manage/counselling' ? 'counsellor' : 'admin', path);
  await waitFor(() => {
    expect(queryClient.isFetching()).toBe(0);
    expect(screen.queryByLabelText('Loading')).toBeNull();
  });
  expect(screen).toHavePathname(route === '/sign-in' ? '/' : path);
  expect(screen.queryByText(/Something went wrong|didn't load|isn't available/)).toBeNull();
  expect(
    queryClient
      .getQueryCache()
      .getAll()
      .flatMap(({ state }) => state.error ?? [])
  ).toEqual([]);
  expect(logged.mock.calls.filter(([message]) => !/\bact\(/.test(message))).toEqual([]);
});

test('an unknown address offers a way back', async () => {
  await openApp('resident', '/no/such/screen');
  await sees(/feed/);
});
