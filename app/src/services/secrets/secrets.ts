import * as SecureStore from 'expo-secure-store';

import type { Secrets } from './types';

/** A token may be renewed just after the screen locks, and must not move to another phone in a backup. */
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secrets: Secrets = {
  read: (name) => SecureStore.getItem(name, options),
  write: (name, value) => SecureStore.setItem(name, value, options),
  watch: () => () => undefined,
};
