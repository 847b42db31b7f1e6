import type { AuthorizationBrowser } from '@food-journal/mobile/dependencies/authorization-browser.ts';
import type { Dialogs } from '@food-journal/mobile/dependencies/dialogs.ts';

/** Replaces the provider's consent page with a dialog, and redirects as that page would. */
export function createFakeAuthorizationBrowser(dialogs: Dialogs): AuthorizationBrowser {
  return {
    async openAuthorization(authorizationUrl, redirectUri) {
      const isAllowed = await dialogs.requestConfirmation({
        title: 'WHOOP',
        message:
          'Allow Food Journal to read your sleep and workouts? This simulated strap holds sample records.',
        confirmLabel: 'Allow',
        cancelLabel: 'Deny',
      });
      const query = new URLSearchParams(isAllowed ? { code: 'sample-code' } : { error: 'access_denied' });
      query.set('state', new URL(authorizationUrl).searchParams.get('state') ?? '');
      return `${redirectUri}?${query.toString()}`;
    },
  };
}
