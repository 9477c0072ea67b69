import { screen, waitFor } from 'expo-router/testing-library';
import { openApp, sees, server, tap, type } from './app';

jest.mock('expo-document-picker', () => ({
  getDocumentAsync: async () => ({ assets: [{ uri: 'file:///roster.csv', name: 'roster.csv' }] }),
}));

test('the directory searches as one types, and opens a profile card', async () => {
  await openApp('resident', '/directory');
  await sees('Sam Lee');
  await type('Search the directory', 'wellbeing');
  await waitFor(() => expect(screen.queryByText('Sam Lee')).toBeNull());
  await tap(/Grace Whitlam/);
  await sees('Counsellor');
  await sees('Not shared');
});

test('the note about room search leads to the visibility switch', async () => {
  await openApp('resident');
  await tap('Change my visibility');
  await tap('Show me in the directory', 'switch');
  await sees('Only staff can find you');
  expect(server.accounts.members[0].directoryVisible).toBe(false);
});

test('dismissing the note about room search is remembered by the account', async () => {
  await openApp('resident');
  await sees(/your room, E214/);
  await tap('Dismiss');
  await waitFor(() => expect(screen.queryByText(/your room, E214/)).toBeNull());
  expect(server.accounts.members[0].roomNoteDismissed).toBe(true);
});

test('an admin enrols, deactivates and restores a member', async () => {
  await openApp('admin', '/manage/people');
  await tap('Enrol');
  await type('Name', 'Zoë Ng');
  await type('College e-mail', 'zoe');
  await tap('Enrol member');
  await sees("That doesn't look like an e-mail address");
  await type('College e-mail', 'zoe@college.example');
  await tap('Enrol member');
  await tap(/Zoë Ng/);
  await tap(/Deactivate/);
  await tap('Deactivate');
  await sees('Deactivated');
  await tap(/Restore/);
  await tap('Restore');
  await sees("Hasn't signed in yet");
});

test('a roster is previewed, then applied, and only the ticked are deactivated', async () => {
  const { members } = server.accounts;
  server.resources.roster.push({ name: 'Zoë Ng', email: 'zoe@college.example', role: 'resident' });
  await openApp('admin', '/manage/people/import');
  await tap('Choose a file');
  await sees('Zoë Ng');
  expect(members).toHaveLength(4);
  await tap('Import roster');
  await tap(/Mia Thompson/, 'checkbox');
  expect(members.filter(member => member.active !== false)).toHaveLength(5);
  await tap('Deactivate 1 person');
  await tap('Deactivate');
  await sees('1 person deactivated');
  expect(members[0].active).toBe(false);
});
