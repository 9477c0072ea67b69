// Starts, restores and ends the session on this device.

import type { Session } from '@domain/contract/accounts';
import { Refused } from '@/lib/failure';
import { useDrafts } from '@/store/drafts.store';
import { clearFeedback } from '@/store/feedback.store';
import { eraseOtherMembers, setStorageOwner } from '@/store/member-storage';
import { useOfflineAnswers } from '@/store/offline.store';
import { useRollCallPrompt } from '@/store/roll-call.store';
import { useSavedDocuments } from '@/store/saved-documents.store';
import { useAccount, useSession } from '@/store/session.store';
import { callRoute } from './api.service';
import { bearer, whenTokenRefused } from './http.service';
import { eraseKeptFiles } from './kept-files.service';
import { queryClient } from './queries.service';
import { eraseScratchFiles } from './scratch-files.service';
import { readSecret, writeSecret } from './secrets.service';
import { whenAnotherTabStores } from './shell.service';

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

let lastChange: Promise<unknown> = Promise.resolve();

/** Changes of member take turns: coming back from the login both restores and starts a session. */
function inTurn(change: () => Promise<unknown>) {
  const outcome = lastChange.then(change);
  lastChange = outcome.catch(() => {});
  return outcome;
}

/** What is stored stays, for the same member's next sign-in. */
function emptyMemory() {
  setStorageOwner(null);
  useSession.setState({ token: null });
  for (const store of memberStores) store.empty();
  queryClient.clear();
  clearFeedback();
}

async function loadMemberStores(token: string) {
  // Work that outlived the last session may have left something there.
  emptyMemory();
  setStorageOwner(token.split('.')[0] ?? null);
  await Promise.all(memberStores.map(store => store.persist.rehydrate()));
}

async function eraseFiles() {
  eraseScratchFiles();
  await eraseKeptFiles();
}

whenTokenRefused(() => {
  useOfflineAnswers.setState({ answers: {} });
  emptyMemory();
  void inTurn(() => writeSecret(TOKEN, null));
});

// Otherwise a tab would go on showing a member who has left, or save its drafts over newer ones.
whenAnotherTabStores(key => {
  if (key !== TOKEN) return void memberStores.find(store => store.isAt(key))?.persist.rehydrate();
  emptyMemory();
  void restoreSession();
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
export const restoreSession = () =>
  inTurn(async () => {
    if (useSession.getState().token) return;
    const token = await readSecret(TOKEN).catch(() => null);
    if (token) await loadMemberStores(token);
    // iOS keeps the keychain through a reinstall, which must still start signed out.
    useSession.setState({ restored: true, ...(token && useAccount.getState().me && { token }) });
  });

export async function startSession(exchange: () => Promise<Session>) {
  await revokeOldToken();
  const { token, user } = await exchange();
  await inTurn(async () => {
    await loadMemberStores(token);
    await eraseOtherMembers(() => {
      // Even the screen that another member was on is theirs to know.
      useSession.setState({ destination: '/' });
      return eraseFiles();
    });
    await useAccount.setState({ me: user });
    await writeSecret(TOKEN, token);
    useSession.setState({ token });
  });
}

export async function signOut() {
  await inTurn(async () => {
    await writeSecret(UNREVOKED_TOKEN, useSession.getState().token);
    // The next member starts at the feed, not where this one left.
    useSession.setState({ destination: '/' });
    emptyMemory();
    await writeSecret(TOKEN, null);
    await eraseOtherMembers(eraseFiles);
  });
  await revokeOldToken();
}
