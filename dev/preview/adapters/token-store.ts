import type { TokenStore } from '@food-journal/mobile/dependencies/token-store.ts';
import { PREVIEW_STORAGE_KEYS } from '@food-journal/fakes/phone/preview-storage-keys.ts';

export const tokenStore: TokenStore = {
  readToken: async () => localStorage.getItem(PREVIEW_STORAGE_KEYS.session),
  writeToken: async (token) => localStorage.setItem(PREVIEW_STORAGE_KEYS.session, token),
  deleteToken: async () => localStorage.removeItem(PREVIEW_STORAGE_KEYS.session),
};
