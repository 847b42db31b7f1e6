import type { TokenStore } from '@food-journal/mobile/dependencies/token-store.ts';

export function createMemoryTokenStore(): TokenStore {
  let storedToken: string | null = null;
  return {
    readToken: async () => storedToken,
    async writeToken(token) {
      storedToken = token;
    },
    async deleteToken() {
      storedToken = null;
    },
  };
}
