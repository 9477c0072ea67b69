// Small secrets, in the phone's keychain or keystore.

import * as SecureStore from 'expo-secure-store';

// With the default, reading throws when iOS wakes the app on a locked phone.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK };

export const readSecret = (name: string) => SecureStore.getItemAsync(name, options);

export const writeSecret = (name: string, value: string | null) =>
  value === null
    ? SecureStore.deleteItemAsync(name, options)
    : SecureStore.setItemAsync(name, value, options);
