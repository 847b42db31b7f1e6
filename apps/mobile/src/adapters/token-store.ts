import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
  type SecureStoreOptions,
} from 'expo-secure-store';
import type { TokenStore } from '../dependencies/token-store.ts';

const TOKEN_KEY = 'session';

// iOS can launch the app while the phone is locked, and a session must not move to another phone by backup.
const STORE_OPTIONS: SecureStoreOptions = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenStore: TokenStore = {
  readToken: () => getItemAsync(TOKEN_KEY, STORE_OPTIONS),
  writeToken: (token) => setItemAsync(TOKEN_KEY, token, STORE_OPTIONS),
  deleteToken: () => deleteItemAsync(TOKEN_KEY, STORE_OPTIONS),
};
