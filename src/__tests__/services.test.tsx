import * as ImagePicker from 'expo-image-picker';
import { act, screen } from 'expo-router/testing-library';
import { callAs, openApp, sees, tap, type } from './app';

jest.mock('expo-image-picker');

const tapRequest = { category: 'maintenance', location: 'E214', description: 'Dripping tap' };

test("a request starts at the member's room, explains a denied camera, and is listed", async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  await openApp('resident', '/services');
  await tap(/Service request/);
  expect(await screen.findByLabelText('Location')).toHaveDisplayValue('E214');
  await tap('Submit request');
  await sees('Describe the problem');
  await type('Description', 'Dripping tap');
  await tap('Camera');
  await sees('Open Settings');
  await tap('Not now');
  await tap('Urgent', 'switch');
  await tap('Submit request');
  await sees('Submitted');
  expect((await callAs('staff', 'GET /queues/requests')).items).toMatchObject([
    { ...tapRequest, urgent: true, mayEnter: false },
  ]);
});

test('staff work a request from the Manage home, and are warned before closing it', async () => {
  await callAs('resident', 'POST /requests', { body: tapRequest });
  await openApp('staff', '/manage');
  expect(await screen.findByLabelText(/1 opened, 0 resolved/)).toBeOnTheScreen();
  await tap(/Dripping tap/);
  await type('Update for the member', 'On my way');
  await tap('Start work');
  await sees('On my way');
  expect(screen.getByLabelText('Update for the member')).toHaveDisplayValue('');
  await tap('Mark resolved');
  await tap('Close request');
  await sees(/This is final/);
  await tap('Close request');
  await sees('This request is closed.');
});

test('a case says who can read it before it is sent, and follows replies live', async () => {
  const { live } = await openApp('resident', '/cases/new');
  await sees('All college staff can read this.');
  await type('Subject', 'Homesick');
  await type('Message', 'Can we talk?');
  await tap('Only staff I choose', 'radio');
  await tap('Send');
  await sees('Choose at least one staff member');
  await tap('Add Grace Whitlam');
  await sees('Only you and Grace Whitlam can read this.');
  await tap('Send');
  await screen.findByLabelText('Write a reply');

  const [params] = (await callAs('counsellor', 'GET /queues/cases')).items;
  const body = { body: 'Any time', state: 'awaiting_member' };
  await callAs('counsellor', 'POST /cases/:id/messages', { params, body });
  act(() => live.emit('case:message', { caseId: params.id }));
  await sees('Any time');
  await sees('Awaiting you');
});

test('staff choose which new work notifies them', async () => {
  await openApp('staff', '/manage');
  await tap(/Notify me of new work/);
  await tap('IT', 'switch');
  expect(await callAs('staff', 'GET /me/queue-alerts')).toMatchObject({ it: true, house: false });
});
