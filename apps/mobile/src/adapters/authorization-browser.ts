import { openAuthSessionAsync } from 'expo-web-browser';
import type { AuthorizationBrowser } from '../dependencies/authorization-browser.ts';

export const authorizationBrowser: AuthorizationBrowser = {
  async openAuthorization(authorizationUrl, redirectUri) {
    const result = await openAuthSessionAsync(authorizationUrl, redirectUri);
    return result.type === 'success' ? result.url : null;
  },
};
