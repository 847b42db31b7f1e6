import { androidpublisher, auth } from '@googleapis/androidpublisher';
import {
  InvalidReceiptError,
  StoreUnavailableError,
  type ReceiptVerifier,
} from '../../features/billing/receipt-verifier.ts';
import { createNotificationVerifier, type NotificationOptions } from './notification-verifier.ts';
import { parseSubscription } from './parse-subscription.ts';

export const GOOGLE_PLAY_URLS = {
  apiUrl: 'https://androidpublisher.googleapis.com',
  tokenUrl: 'https://oauth2.googleapis.com/token',
  certificatesUrl: 'https://www.googleapis.com/oauth2/v1/certs',
};

export interface GooglePlayOptions extends NotificationOptions {
  serviceAccountEmail: string;
  /** The service account's key, as PEM. */
  privateKey: string;
  apiUrl: string;
  tokenUrl: string;
}

const REQUEST_TIMEOUT_MS = 10_000;
const PURCHASE_TOKEN_PATTERN = /^\w[\w.-]{0,1023}$/;

function createAuthClient({ serviceAccountEmail, privateKey, tokenUrl }: GooglePlayOptions) {
  return new auth.JWT({
    email: serviceAccountEmail,
    key: privateKey,
    scopes: ['https://www.googleapis.com/auth/androidpublisher'],
    transporterOptions: {
      timeout: REQUEST_TIMEOUT_MS,
      // The library has no option for its token URL.
      fetchImplementation: (url, request) =>
        fetch(new Request(url).url === GOOGLE_PLAY_URLS.tokenUrl ? tokenUrl : url, request),
    },
  });
}

function getStatusCode(error: unknown): number | null {
  return error instanceof Error && 'status' in error && typeof error.status === 'number'
    ? error.status
    : null;
}

// The original error is not kept as the cause, because it holds the purchase token and the access token.
function createUnavailableError(operation: string, error: unknown): StoreUnavailableError {
  const statusCode = getStatusCode(error);
  return new StoreUnavailableError(
    `Google Play ${operation} failed with ${statusCode === null ? 'no response' : `status ${statusCode}`}`,
  );
}

export function createGooglePlayVerifier(options: GooglePlayOptions): ReceiptVerifier {
  const { packageName } = options;
  const authClient = createAuthClient(options);
  // The phone, Pub/Sub and the job queue each retry, so the client's own retries would only add latency.
  const { purchases } = androidpublisher({
    version: 'v3',
    auth: authClient,
    rootUrl: options.apiUrl,
    retry: false,
  });

  return {
    verifyNotification: createNotificationVerifier(options),

    /** A purchase token has no signature; `fetchSubscription` establishes whether it is authentic. */
    verifyReceipt(purchaseToken) {
      return PURCHASE_TOKEN_PATTERN.test(purchaseToken)
        ? Promise.resolve({ externalId: purchaseToken, isSandbox: false })
        : Promise.reject(new InvalidReceiptError('receipt must be a Google Play purchase token'));
    },

    async fetchSubscription({ externalId }) {
      // Separate from the read, because the token endpoint also answers 400, for a revoked key.
      await authClient.getAccessToken().catch((error: unknown) => {
        throw createUnavailableError('authorisation', error);
      });
      const response = await purchases.subscriptionsv2
        .get({ packageName, token: externalId })
        .catch((error: unknown) => {
          const statusCode = getStatusCode(error);
          if (statusCode === 410) return null;
          if (statusCode === 400 || statusCode === 404) {
            throw new InvalidReceiptError(
              `Google Play rejected the purchase token with status ${statusCode}`,
            );
          }
          throw createUnavailableError('subscriptionsv2.get', error);
        });
      return response === null ? null : parseSubscription(response.data);
    },

    async acknowledgeSubscription({ externalId }, { productId }) {
      await purchases.subscriptions
        .acknowledge({ packageName, subscriptionId: productId, token: externalId, requestBody: {} })
        .catch((error: unknown) => {
          throw createUnavailableError('subscriptions.acknowledge', error);
        });
    },
  };
}
