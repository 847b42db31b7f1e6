import { MAIL_LIFETIME_MINUTES } from '@food-journal/core';
import type { FastifyInstance } from 'fastify';
import type { ServerConfig } from '../../../dependencies.ts';
import { html, sendPage } from '../../../http/html.ts';

const SIGN_IN_PATH = '/sign-in';

/** The identities under which a mailed link opens the app directly, without its landing page. */
export interface AppIdentity {
  /** `<team id>.<bundle id>`. */
  appleAppId?: string;
  androidPackageName?: string;
  androidCertificateSha256?: string;
}

export function registerSignInLinkRoutes(
  server: FastifyInstance,
  { appLinkPrefix, appIdentity }: ServerConfig,
): void {
  // Mail scanners request links and press buttons, so this page neither reads nor consumes the token.
  server.get<{ Querystring: { token?: string } }>(SIGN_IN_PATH, (request, reply) => {
    const appLink = `${appLinkPrefix}sign-in?token=${encodeURIComponent(request.query.token ?? '')}`;
    const content = html`
      <p>Open this page on the phone where you use Food Journal.</p>
      <a class="button" href="${appLink}">Open the app</a>
      <p>
        On another device? Type the code from the same e-mail into the app. The link and the code work for
        ${MAIL_LIFETIME_MINUTES} minutes.
      </p>
    `;
    return sendPage(reply, { title: 'You’re nearly there', content });
  });

  const { appleAppId, androidPackageName, androidCertificateSha256 } = appIdentity;
  if (appleAppId) {
    server.get('/.well-known/apple-app-site-association', () => ({
      applinks: { details: [{ appIDs: [appleAppId], components: [{ '/': SIGN_IN_PATH }] }] },
    }));
  }
  if (androidPackageName && androidCertificateSha256) {
    server.get('/.well-known/assetlinks.json', () => [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: androidPackageName,
          sha256_cert_fingerprints: [androidCertificateSha256],
        },
      },
    ]);
  }
}
