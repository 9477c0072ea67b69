import { act, screen, waitFor } from 'expo-router/testing-library';
import { shareAsync } from 'expo-sharing';
import { http } from '@/services/http.service';
import { savedCopyOf } from '@/store/saved-documents.store';
import { callAs, openApp, sees, server, tap, type } from './app';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const publish = fields =>
  callAs('staff', 'POST /documents', {
    body: { section: 'handbook', title: 'House rules', ...fields },
  });

function serveFiles(answer) {
  http.defaults.adapter = async config =>
    config.url.startsWith('/files/')
      ? { status: 200, headers: {}, config, data: await answer() }
      : server.adapter(config);
}

test('a saved page opens offline, and can be shared and removed', async () => {
  await publish({ body: 'Quiet after ten' });
  await openApp('resident', '/resources');
  await tap(/Handbook and policies/);
  await tap(/House rules/);
  await tap('Save offline');
  await sees('Saved on this device');
  await tap('Back');
  await tap('Back');

  server.network.failure = 'ERR_NETWORK';
  await tap(/^House rules/);
  await sees('Quiet after ten');
  await sees('Offline');
  await tap('Share');
  await waitFor(() =>
    expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/rules\.txt$/))
  );
  await tap('Remove');
  await sees('Remove the saved copy?');
  await tap('Remove');
  await sees('Save offline');
});

test('a saved PDF stays, marked out of date, until its new version has downloaded', async () => {
  serveFiles(() => new ArrayBuffer(8));
  const { id } = await publish({ fileId: crypto.randomUUID() });
  const { live } = await openApp('resident', `/documents/${id}`);
  await tap('Save offline');
  await sees('Saved on this device');
  const { props } = screen.UNSAFE_getByType('Pdf');
  expect(props).toMatchObject({
    trustAllCerts: false,
    source: { uri: expect.stringMatching(/^file:/) },
  });
  act(() => props.onPageChanged(3, 200));
  await tap('Page 3 of 200');
  await type('Page number', '40');
  await tap('Go');
  expect(screen.UNSAFE_getByType('Pdf').props.page).toBe(40);
  act(() => props.onPageChanged(40, 200));
  act(() => props.onLoadComplete(200));
  await sees('Page 40 of 200');

  serveFiles(() => Promise.reject(new Error('Cut off')));
  await callAs('staff', 'PATCH /documents/:id', {
    params: { id },
    body: { fileId: crypto.randomUUID() },
  });
  act(() => live.emit('documents:updated', { documentId: id }));
  await sees('Out of date');
  await sees(/^Version 1/);

  serveFiles(() => new ArrayBuffer(8));
  await tap('Get version 2');
  await sees(/^Version 2/);
  await sees('Saved on this device');
});

test('a safety document saves itself, and goes when staff remove it', async () => {
  const [other, { id }] = [
    await publish({ body: 'Gowns' }),
    await publish({ section: 'safety', body: 'Go to the oval' }),
  ];
  const { live } = await openApp('resident');
  await waitFor(() => expect(savedCopyOf(id)).toBeDefined());
  expect(savedCopyOf(other.id)).toBeUndefined();
  await callAs('staff', 'DELETE /documents/:id', { params: { id } });
  act(() => live.emit('documents:updated', { documentId: id }));
  await waitFor(() => expect(savedCopyOf(id)).toBeUndefined());
});

test('staff write a page, and a refusal keeps what they typed', async () => {
  await openApp('staff', '/manage/documents');
  await tap('Add a document');
  await tap('Write a page', 'radio');
  await type('Page', 'Sign guests in');
  await tap('Publish');
  await sees('Give it a title');
  await type('Title', 'Guests');
  await tap('Publish');
  await sees('Version 1 published');
  expect(server.resources.documents).toMatchObject([{ title: 'Guests', body: 'Sign guests in' }]);
});
