// The member's files in this browser, in IndexedDB.

import { clear, createStore, del, get, set } from 'idb-keyval';

const store = createStore('verandah', 'member-files');
const addresses = new Map<string, string>();

function forgetAddress(name: string) {
  URL.revokeObjectURL(addresses.get(name) ?? '');
  addresses.delete(name);
}

export async function keepFile(name: string, sourceUri: string) {
  await set(name, await (await fetch(sourceUri)).blob(), store);
  forgetAddress(name);
}

export async function keptFileUri(name: string) {
  const blob = await get<Blob>(name, store);
  if (blob && !addresses.has(name)) addresses.set(name, URL.createObjectURL(blob));
  return addresses.get(name) ?? null;
}

export async function removeKeptFile(name: string) {
  forgetAddress(name);
  await del(name, store);
}

export async function eraseKeptFiles() {
  [...addresses.keys()].forEach(forgetAddress);
  await clear(store);
}
