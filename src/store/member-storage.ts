// Stores that survive a restart and belong to one member. Their keys hold the member's id, so
// nothing of one member can be read as another's.

import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist, type StateStorage } from 'zustand/middleware';

const ROOT = 'verandah/member/';

let ownerPrefix: string | null = null;

const ownersStorage: StateStorage = {
  getItem: name => ownerPrefix && AsyncStorage.getItem(ownerPrefix + name),
  setItem: (name, value) => ownerPrefix && AsyncStorage.setItem(ownerPrefix + name, value),
  removeItem: name => ownerPrefix && AsyncStorage.removeItem(ownerPrefix + name),
};

/** List each such store in session.service.ts, which loads and empties them. */
export function createMemberStore<State extends object>(name: string, initial: State) {
  const storage = createJSONStorage<State>(() => ownersStorage);
  const store = create<State>()(persist(() => initial, { name, version: 1, storage }));
  return Object.assign(store, {
    empty: () => void store.setState(initial, true),
    isAt: (key: string) => key === ownerPrefix + name,
  });
}

/** With no owner, the stores neither read nor write. */
export function setStorageOwner(memberId: string | null) {
  ownerPrefix = memberId && `${ROOT}${memberId}/`;
}

/** Erases anyone but the owner. Their keys go last, so that an erasure cut off is done again. */
export async function eraseOtherMembers(eraseFiles: () => Promise<void>) {
  const keys = await AsyncStorage.getAllKeys();
  const others = keys.filter(
    key => key.startsWith(ROOT) && !(ownerPrefix && key.startsWith(ownerPrefix))
  );
  if (!others.length) return;
  await eraseFiles().finally(() => AsyncStorage.multiRemove(others));
}
