import { randomInt, randomUUID } from 'node:crypto';
import type { Clock } from '@food-journal/core';
import { createAppStoreVerifier } from '@food-journal/server/adapters/app-store/receipt-verifier.ts';
import Fastify from 'fastify';
import jwt from 'jsonwebtoken';
import { generateCertificateChain, generateEcKeyPair } from './certificate-chain.ts';
import {
  BILLING_PERIOD_MS,
  buildSubscription,
  GRACE_PERIOD_MS,
  type MockSubscription,
  type SignatureOptions,
  type StoreMock,
} from './store-mock.ts';

const BUNDLE_ID = 'com.example.foodjournal';
const APP_APPLE_ID = 1234567890;
const ISSUER_ID = '00000000-0000-4000-8000-000000000000';
const STATUS_CODES = { trial: 1, active: 1, expired: 2, on_hold: 3, grace_period: 4 };
const REVOKED_STATUS_CODE = 5;

export interface AppStoreMockOptions {
  /** The environment and app that the mock signs for. The adapter always expects the default app. */
  environment?: 'Production' | 'Sandbox' | 'Xcode';
  bundleId?: string;
}

function buildTransaction(subscription: MockSubscription) {
  return {
    originalTransactionId: subscription.id,
    transactionId: String(subscription.periodStartMs),
    type: 'Auto-Renewable Subscription',
    productId: subscription.productId,
    appAccountToken: subscription.purchaserId?.toUpperCase(),
    originalPurchaseDate: subscription.startedAtMs,
    purchaseDate: subscription.periodStartMs,
    expiresDate: subscription.periodEndMs,
    revocationDate: subscription.refundedAtMs ?? undefined,
    ...(subscription.status === 'trial' && { offerType: 1, offerDiscountType: 'FREE_TRIAL' }),
  };
}

function buildRenewalInfo({ id, productId, renewalProductId, status, periodEndMs }: MockSubscription) {
  return {
    originalTransactionId: id,
    productId,
    autoRenewProductId: renewalProductId ?? productId,
    autoRenewStatus: renewalProductId === null ? 0 : 1,
    isInBillingRetryPeriod: status === 'grace_period' || status === 'on_hold',
    gracePeriodExpiresDate: status === 'grace_period' ? periodEndMs + GRACE_PERIOD_MS : undefined,
  };
}

/** A loopback App Store Server API that signs with a test certificate chain. */
export async function startAppStoreMock(
  clock: Clock,
  { environment = 'Production', bundleId = BUNDLE_ID }: AppStoreMockOptions = {},
): Promise<StoreMock> {
  const trustedChain = generateCertificateChain();
  const apiKey = generateEcKeyPair();
  const subscriptions = new Map<string, MockSubscription>();
  const app = { environment, bundleId, appAppleId: environment === 'Production' ? APP_APPLE_ID : undefined };
  let failureStatusCode: number | null = null;

  function signPayload(payload: object, { isForged = false }: SignatureOptions = {}): string {
    const chain = isForged ? generateCertificateChain() : trustedChain;
    return chain.signPayload({ ...payload, signedDate: clock.getCurrentTime().getTime() });
  }

  function createReceipt(subscription: MockSubscription, options?: SignatureOptions): string {
    return signPayload({ ...buildTransaction(subscription), environment, bundleId }, options);
  }

  function buildStatus(subscription: MockSubscription) {
    return {
      status: subscription.refundedAtMs === null ? STATUS_CODES[subscription.status] : REVOKED_STATUS_CODE,
      signedTransactionInfo: createReceipt(subscription),
      signedRenewalInfo: signPayload({ ...buildRenewalInfo(subscription), environment }),
    };
  }

  const server = Fastify({ forceCloseConnections: true });
  server.get<{ Params: { id: string } }>(`/${environment}/inApps/v1/subscriptions/:id`, (request, reply) => {
    const token = request.headers.authorization?.replace('Bearer ', '') ?? '';
    jwt.verify(token, apiKey.publicKey, { audience: 'appstoreconnect-v1', issuer: ISSUER_ID });
    if (failureStatusCode !== null) return reply.code(failureStatusCode).send({ errorCode: 5000001 });

    const subscription = subscriptions.get(request.params.id);
    if (subscription === undefined) return reply.code(404).send({ errorCode: 4040010 });
    const lastTransactions = [{ originalTransactionId: subscription.id, ...buildStatus(subscription) }];
    return { ...app, data: [{ subscriptionGroupIdentifier: '1', lastTransactions }] };
  });
  const url = await server.listen({ host: '127.0.0.1', port: 0 });

  return {
    store: 'app_store',
    verifier: createAppStoreVerifier({
      bundleId: BUNDLE_ID,
      appAppleId: APP_APPLE_ID,
      issuerId: ISSUER_ID,
      keyId: 'TESTKEY123',
      privateKey: apiKey.privateKey,
      rootCertificate: trustedChain.rootCertificate,
      shouldCheckRevocation: false,
      productionUrl: `${url}/Production`,
      sandboxUrl: `${url}/Sandbox`,
    }),
    setFailure(statusCode) {
      failureStatusCode = statusCode;
    },
    purchaseSubscription(options) {
      const subscription = buildSubscription(String(randomInt(2 ** 47)), options, clock.getCurrentTime());
      subscriptions.set(subscription.id, subscription);
      return subscription;
    },
    upgradeSubscription(subscription, productId) {
      const periodStartMs = clock.getCurrentTime().getTime();
      const period = { periodStartMs, periodEndMs: periodStartMs + BILLING_PERIOD_MS };
      return Object.assign(subscription, period, { productId, renewalProductId: productId });
    },
    createReceipt,
    createNotification(subscription, options) {
      const notification = {
        notificationType: subscription === null ? 'TEST' : 'DID_RENEW',
        notificationUUID: randomUUID(),
        version: '2.0',
        data: { ...app, ...(subscription && buildStatus(subscription)) },
      };
      return { body: { signedPayload: signPayload(notification, options) }, headers: {} };
    },
    stop: () => server.close(),
  };
}
