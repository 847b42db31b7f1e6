import type { TokenStore } from '@food-journal/mobile/dependencies/token-store.ts';

export function createTokenStore(key: string): TokenStore {
  return {
    readToken: async () => localStorage.getItem(key),
    writeToken: async (token) => localStorage.setItem(key, token),
    deleteToken: async () => localStorage.removeItem(key),
  };
}
