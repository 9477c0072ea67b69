// Starts, restores and ends the session on this device.

import type { Session } from '@domain/contract/accounts';
import { Refused } from '@/lib/failure';
import { useDrafts } from '@/store/drafts.store';
import { eraseOtherMembers, setStorageOwner } from '@/store/member-storage';
import { useOfflineAnswers } from '@/store/offline.store';
import { useRollCallPrompt } from '@/store/roll-call.store';
import { useSavedDocuments } from '@/store/saved-documents.store';
import { useAccount, useSession } from '@/store/session.store';
import { callRoute } from './api.service';
import { bearer, whenTokenRefused } from './http.service';
import { eraseKeptFiles } from './kept-files.service';
import { queryClient } from './queries.service';
import { readSecret, writeSecret } from './secrets.service';

const TOKEN = 'verandah.token';
/** A token that was signed out of here before the server could be told. */
const UNREVOKED_TOKEN = 'verandah.unrevoked';

const memberStores = [
  useAccount,
  useOfflineAnswers,
  useDrafts,
  useSavedDocuments,
  useRollCallPrompt,
];

async function loadMemberStores(token: string) {
  setStorageOwner(token.split('.')[0] ?? null);
  await Promise.all(memberStores.map(store => store.persist.rehydrate()));
}

/** Empties the memory. What is stored stays, for the same member's next sign-in. */
function leaveSession() {
  setStorageOwner(null);
  useSession.setState({ token: null });
  for (const store of memberStores) store.empty();
  queryClient.clear();
  return writeSecret(TOKEN, null);
}

whenTokenRefused(() => {
  useOfflineAnswers.setState({ answers: {} });
  void leaveSession();
});

export async function revokeOldToken() {
  const token = await readSecret(UNREVOKED_TOKEN);
  if (!token) return;
  const settled = await callRoute(
    'DELETE /auth/session',
    {},
    { headers: { Authorization: bearer(token) } }
  ).then(
    () => true,
    error => error instanceof Refused && error.status === 401
  );
  if (settled) await writeSecret(UNREVOKED_TOKEN, null);
}

/** Waits on no request, so the app opens offline. A failed read erases nothing. */
export async function restoreSession() {
  if (useSession.getState().token) return;
  const token = await readSecret(TOKEN).catch(() => null);
  if (token) await loadMemberStores(token);
  // iOS keeps the keychain through a reinstall, which must still start signed out.
  useSession.setState({ restored: true, ...(token && useAccount.getState().me && { token }) });
}

export async function startSession(exchange: () => Promise<Session>) {
  await revokeOldToken();
  const { token, user } = await exchange();
  await loadMemberStores(token);
  if (await eraseOtherMembers()) await eraseKeptFiles();
  useAccount.setState({ me: user });
  await writeSecret(TOKEN, token);
  useSession.setState({ token });
}

export async function signOut() {
  await writeSecret(UNREVOKED_TOKEN, useSession.getState().token);
  // The next member starts at the feed, not where this one left.
  useSession.setState({ destination: '/' });
  await leaveSession();
  await Promise.all([eraseOtherMembers(), eraseKeptFiles(), revokeOldToken()]);
}
