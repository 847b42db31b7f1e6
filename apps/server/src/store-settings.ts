import { createPrivateKey, X509Certificate } from 'node:crypto';
import { STORES } from '@food-journal/core';
import type { Logger } from 'pino';
import { number, object, string } from 'yup';
import { APP_STORE_URLS, createAppStoreVerifier } from './adapters/app-store/receipt-verifier.ts';
import { createGooglePlayVerifier, GOOGLE_PLAY_URLS } from './adapters/google-play/receipt-verifier.ts';
import { parseSettings } from './config.ts';
import type { ReceiptVerifier, ReceiptVerifiers } from './features/billing/receipt-verifier.ts';
import { NOTIFICATION_PATHS } from './features/billing/routes.ts';

const APPLE_ROOT_CA_G3_SHA256 = '63343ABFB89A6A03EBB57E9B3F5FA7BE7C4F5C756F3017B3A8C488C3653E9179';

/** Accepts `\n` escapes, because many hosts allow only single-line values. `isValid` may throw on malformed PEM. */
function createPemSchema(description: string, isValid: (pem: string) => boolean) {
  return string()
    .required()
    .transform((pem: string) => pem.replaceAll('\\n', '\n'))
    .test({
      message: `\${path} must be ${description}, as PEM`,
      skipAbsent: true,
      test(pem) {
        try {
          return isValid(pem);
        } catch {
          return false;
        }
      },
    });
}

const privateKeySchema = createPemSchema('a private key', (pem) => createPrivateKey(pem).type === 'private');

const appStoreSchema = object({
  APP_STORE_BUNDLE_ID: string().required(),
  APP_STORE_APP_ID: number().integer().positive().required(),
  APP_STORE_ISSUER_ID: string().required(),
  APP_STORE_KEY_ID: string().required(),
  APP_STORE_PRIVATE_KEY: privateKeySchema,
  APP_STORE_ROOT_CERTIFICATE: createPemSchema(
    'Apple Root CA - G3',
    (pem) => new X509Certificate(pem).fingerprint256.replaceAll(':', '') === APPLE_ROOT_CA_G3_SHA256,
  ),
});

const googlePlaySchema = object({
  GOOGLE_PLAY_PACKAGE_NAME: string().required(),
  GOOGLE_PLAY_SERVICE_ACCOUNT_EMAIL: string().email().required(),
  GOOGLE_PLAY_PRIVATE_KEY: privateKeySchema,
  GOOGLE_PLAY_PUSH_SERVICE_ACCOUNT_EMAIL: string().email().required(),
});

function configureAppStore(environment: NodeJS.ProcessEnv): ReceiptVerifier {
  const settings = parseSettings(appStoreSchema, environment);
  return createAppStoreVerifier({
    ...APP_STORE_URLS,
    bundleId: settings.APP_STORE_BUNDLE_ID,
    appAppleId: settings.APP_STORE_APP_ID,
    issuerId: settings.APP_STORE_ISSUER_ID,
    keyId: settings.APP_STORE_KEY_ID,
    privateKey: settings.APP_STORE_PRIVATE_KEY,
    rootCertificate: Buffer.from(settings.APP_STORE_ROOT_CERTIFICATE),
    shouldCheckRevocation: true,
  });
}

function configureGooglePlay(environment: NodeJS.ProcessEnv, publicUrl: string): ReceiptVerifier {
  const settings = parseSettings(googlePlaySchema, environment);
  return createGooglePlayVerifier({
    ...GOOGLE_PLAY_URLS,
    packageName: settings.GOOGLE_PLAY_PACKAGE_NAME,
    serviceAccountEmail: settings.GOOGLE_PLAY_SERVICE_ACCOUNT_EMAIL,
    privateKey: settings.GOOGLE_PLAY_PRIVATE_KEY,
    pushServiceAccountEmail: settings.GOOGLE_PLAY_PUSH_SERVICE_ACCOUNT_EMAIL,
    // Pub/Sub's default audience is the push endpoint.
    pushAudience: publicUrl + NOTIFICATION_PATHS.google_play,
  });
}

/** Enables each store that has any of its settings, and throws a `SettingsError` unless it has them all. */
export function configureReceiptVerifiers(
  environment: NodeJS.ProcessEnv,
  publicUrl: string,
  logger: Pick<Logger, 'warn'>,
): ReceiptVerifiers {
  function hasAnySetting(schema: { fields: object }): boolean {
    return Object.keys(schema.fields).some((name) => environment[name]);
  }

  const verifiers: ReceiptVerifiers = {
    ...(hasAnySetting(appStoreSchema) && { app_store: configureAppStore(environment) }),
    ...(hasAnySetting(googlePlaySchema) && { google_play: configureGooglePlay(environment, publicUrl) }),
  };
  for (const store of STORES) {
    if (verifiers[store] === undefined) {
      logger.warn(`Store ${store} has no settings, so its purchases answer store_unavailable`);
    }
  }
  return verifiers;
}
