import {
  APIError,
  APIException,
  Environment,
  SignedDataVerifier,
  VerificationException,
  VerificationStatus,
  type JWSTransactionDecodedPayload,
} from '@apple/app-store-server-library';
import { object, string } from 'yup';
import {
  InvalidReceiptError,
  StoreUnavailableError,
  type ReceiptVerifier,
  type SubscriptionKey,
} from '../../features/billing/receipt-verifier.ts';
import { AppStoreApiClient, type AppStoreCredentials } from './api-client.ts';
import { parseSubscription } from './parse-subscription.ts';

export const APP_STORE_URLS = {
  productionUrl: 'https://api.storekit.apple.com',
  sandboxUrl: 'https://api.storekit-sandbox.apple.com',
};

export interface AppStoreOptions extends AppStoreCredentials {
  /** The app's numeric Apple ID. */
  appAppleId: number;
  rootCertificate: Buffer;
  /** Whether certificates are checked for revocation with Apple's OCSP service. */
  shouldCheckRevocation: boolean;
  productionUrl: string;
  sandboxUrl: string;
}

const notificationBodySchema = object({ signedPayload: string().required() }).required().strict();

// A sandbox notification has no appAppleId, so the production verifier reports the wrong app, not environment.
const ENVIRONMENT_MISMATCH_STATUSES = [
  VerificationStatus.INVALID_ENVIRONMENT,
  VerificationStatus.INVALID_APP_IDENTIFIER,
];
const UNKNOWN_TRANSACTION_ERRORS: number[] = [
  APIError.INVALID_TRANSACTION_ID,
  APIError.TRANSACTION_ID_NOT_FOUND,
];

function createEnvironment(options: AppStoreOptions, environment: Environment, baseUrl: string) {
  const { rootCertificate, shouldCheckRevocation, bundleId, appAppleId } = options;
  return {
    client: new AppStoreApiClient(options, environment, baseUrl),
    verifier: new SignedDataVerifier(
      [rootCertificate],
      shouldCheckRevocation,
      environment,
      bundleId,
      appAppleId,
    ),
  };
}

function getSubscriptionKey({
  originalTransactionId,
  environment,
}: JWSTransactionDecodedPayload): SubscriptionKey {
  if (originalTransactionId === undefined) {
    throw new InvalidReceiptError('App Store transaction has no originalTransactionId');
  }
  return { externalId: originalTransactionId, isSandbox: environment === Environment.SANDBOX };
}

function throwVerificationError(error: unknown): never {
  if (!(error instanceof VerificationException)) throw error;
  const message = `App Store signature verification failed with ${VerificationStatus[error.status]}`;
  throw error.status === VerificationStatus.RETRYABLE_VERIFICATION_FAILURE
    ? new StoreUnavailableError(message)
    : new InvalidReceiptError(message);
}

function throwApiError(error: unknown): never {
  if (!(error instanceof APIException)) {
    throw new StoreUnavailableError('App Store Server API request failed', { cause: error });
  }
  const message = `App Store Server API answered ${error.httpStatusCode} with errorCode ${String(error.apiError)}`;
  throw error.apiError !== null && UNKNOWN_TRANSACTION_ERRORS.includes(error.apiError)
    ? new InvalidReceiptError(message)
    : new StoreUnavailableError(message);
}

export function createAppStoreVerifier(options: AppStoreOptions): ReceiptVerifier {
  // Only these two: the library skips signature verification for the Xcode and LocalTesting environments.
  const production = createEnvironment(options, Environment.PRODUCTION, options.productionUrl);
  const sandbox = createEnvironment(options, Environment.SANDBOX, options.sandboxUrl);

  /** App Review buys in the sandbox, against the production server. */
  async function verifyInEitherEnvironment<Payload>(
    verify: (verifier: SignedDataVerifier) => Promise<Payload>,
  ) {
    try {
      return await verify(production.verifier);
    } catch (error) {
      const isMismatch =
        error instanceof VerificationException && ENVIRONMENT_MISMATCH_STATUSES.includes(error.status);
      return isMismatch
        ? verify(sandbox.verifier).catch(throwVerificationError)
        : throwVerificationError(error);
    }
  }

  async function verifyReceipt(signedTransaction: string): Promise<SubscriptionKey> {
    return getSubscriptionKey(
      await verifyInEitherEnvironment((verifier) => verifier.verifyAndDecodeTransaction(signedTransaction)),
    );
  }

  return {
    verifyReceipt,

    async verifyNotification({ body }) {
      if (!notificationBodySchema.isValidSync(body)) {
        throw new InvalidReceiptError('App Store notification must have a signedPayload string');
      }
      const { data } = await verifyInEitherEnvironment((verifier) =>
        verifier.verifyAndDecodeNotification(body.signedPayload),
      );
      return data?.signedTransactionInfo === undefined ? null : verifyReceipt(data.signedTransactionInfo);
    },

    async fetchSubscription({ externalId, isSandbox }) {
      const { client, verifier } = isSandbox ? sandbox : production;
      const { data: groups = [] } = await client.getAllSubscriptionStatuses(externalId).catch(throwApiError);
      // The response has all of the customer's subscriptions, which other accounts can own.
      const item = groups
        .flatMap((group) => group.lastTransactions ?? [])
        .find(({ originalTransactionId }) => originalTransactionId === externalId);
      if (item?.signedTransactionInfo === undefined || item.signedRenewalInfo === undefined) return null;

      const [transaction, renewal] = await Promise.all([
        verifier.verifyAndDecodeTransaction(item.signedTransactionInfo),
        verifier.verifyAndDecodeRenewalInfo(item.signedRenewalInfo),
      ]).catch(throwVerificationError);
      return parseSubscription({ status: item.status, transaction, renewal });
    },
  };
}
