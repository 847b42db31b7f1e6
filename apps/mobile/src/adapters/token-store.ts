import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
  type SecureStoreOptions,
} from 'expo-secure-store';
import type { TokenStore } from '../dependencies/token-store.ts';

// iOS can launch the app while the phone is locked, and a session must not move to another phone by backup.
const STORE_OPTIONS: SecureStoreOptions = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export function createTokenStore(key: string): TokenStore {
  return {
    readToken: () => getItemAsync(key, STORE_OPTIONS),
    writeToken: (token) => setItemAsync(key, token, STORE_OPTIONS),
    deleteToken: () => deleteItemAsync(key, STORE_OPTIONS),
  };
}
