import { generateKeyPairSync, randomUUID } from 'node:crypto';
import type { Clock } from '@food-journal/core';
import { createGooglePlayVerifier } from '@food-journal/server/adapters/google-play/receipt-verifier.ts';
import Fastify from 'fastify';
import jwt from 'jsonwebtoken';
import {
  buildSubscription,
  expireSubscription,
  GRACE_PERIOD_MS,
  type MockSubscription,
  type PurchaseOptions,
  type StoreMock,
} from './store-mock.ts';

const PACKAGE_NAME = 'com.example.foodjournal';
const PURCHASES_PATH = `/androidpublisher/v3/applications/${PACKAGE_NAME}/purchases`;
const SERVICE_ACCOUNT_EMAIL = 'billing@example.com';
const PUSH_EMAIL = 'push@example.com';
const PUSH_AUDIENCE = 'food-journal-test';
const ACCESS_TOKEN = 'test-access-token';
const KEY_ID = 'test-key';
const STATES = {
  trial: 'ACTIVE',
  active: 'ACTIVE',
  grace_period: 'IN_GRACE_PERIOD',
  on_hold: 'ON_HOLD',
  expired: 'EXPIRED',
};

export interface GooglePlayMock extends StoreMock {
  /** The purchase token of each acknowledge request. */
  acknowledgedTokens: string[];
}

function generateRsaKeyPair() {
  return generateKeyPairSync('rsa', {
    modulusLength: 2048,
    publicKeyEncoding: { type: 'spki', format: 'pem' },
    privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
  });
}

function getState({ status, renewalProductId }: MockSubscription): string {
  return STATES[status] === 'ACTIVE' && renewalProductId === null ? 'CANCELED' : STATES[status];
}

function buildLineItems({
  productId,
  renewalProductId,
  status,
  periodEndMs,
  refundedAtMs,
}: MockSubscription) {
  const expiryMs = refundedAtMs ?? periodEndMs + (status === 'grace_period' ? GRACE_PERIOD_MS : 0);
  const item = {
    productId,
    expiryTime: new Date(expiryMs).toISOString(),
    offerPhase: status === 'trial' ? { freeTrial: {} } : { basePrice: {} },
    autoRenewingPlan: renewalProductId === productId ? { autoRenewEnabled: true } : {},
  };
  if (renewalProductId === null || renewalProductId === productId) return [item];
  return [
    { productId: renewalProductId, autoRenewingPlan: { autoRenewEnabled: true } },
    { ...item, deferredItemReplacement: { productId: renewalProductId } },
  ];
}

/** A loopback Google Play Developer API, with Google's token and certificate endpoints. */
export async function startGooglePlayMock(clock: Clock): Promise<GooglePlayMock> {
  const serviceAccountKey = generateRsaKeyPair();
  const googleKey = generateRsaKeyPair();
  const subscriptions = new Map<string, MockSubscription>();
  const linkedTokens = new Map<string, string>();
  const acknowledgedTokens: string[] = [];
  let failureStatusCode: number | null = null;

  function buildPurchase(subscription: MockSubscription) {
    const { id, purchaserId, startedAtMs } = subscription;
    return {
      subscriptionState: `SUBSCRIPTION_STATE_${getState(subscription)}`,
      acknowledgementState: `ACKNOWLEDGEMENT_STATE_${acknowledgedTokens.includes(id) ? 'ACKNOWLEDGED' : 'PENDING'}`,
      startTime: new Date(startedAtMs).toISOString(),
      externalAccountIdentifiers:
        purchaserId === null ? undefined : { obfuscatedExternalAccountId: purchaserId },
      linkedPurchaseToken: linkedTokens.get(id),
      lineItems: buildLineItems(subscription),
    };
  }

  function purchaseSubscription(options: PurchaseOptions): MockSubscription {
    const subscription = buildSubscription(randomUUID(), options, clock.getCurrentTime());
    subscriptions.set(subscription.id, subscription);
    return subscription;
  }

  const server = Fastify({ forceCloseConnections: true });
  server.addContentTypeParser(
    'application/x-www-form-urlencoded',
    { parseAs: 'string' },
    (_request, body, done) => done(null, body),
  );
  server.addHook('onRequest', async ({ url, headers }, reply) => {
    if (!url.startsWith(PURCHASES_PATH)) return;
    const code = headers.authorization === `Bearer ${ACCESS_TOKEN}` ? failureStatusCode : 401;
    if (code !== null)
      await reply.code(code).send({ error: { code, message: 'The mock rejects the request' } });
  });
  server.get('/certificates', () => ({ [KEY_ID]: googleKey.publicKey }));
  server.post<{ Body: string }>('/token', ({ body }) => {
    const assertion = new URLSearchParams(body).get('assertion') ?? '';
    jwt.verify(assertion, serviceAccountKey.publicKey, { issuer: SERVICE_ACCOUNT_EMAIL });
    return { access_token: ACCESS_TOKEN, expires_in: 3600, token_type: 'Bearer' };
  });
  server.get<{ Params: { token: string } }>(
    `${PURCHASES_PATH}/subscriptionsv2/tokens/:token`,
    ({ params }, reply) => {
      const subscription = subscriptions.get(params.token);
      return subscription ? buildPurchase(subscription) : reply.code(400).send({ error: { code: 400 } });
    },
  );
  server.post<{ Params: { token: string } }>(
    `${PURCHASES_PATH}/subscriptions/:productId/tokens/:token(^[\\w-]+)::acknowledge`,
    ({ params }, reply) => {
      acknowledgedTokens.push(params.token);
      return reply.code(204).send();
    },
  );
  const url = await server.listen({ host: '127.0.0.1', port: 0 });

  return {
    store: 'google_play',
    acknowledgedTokens,
    verifier: createGooglePlayVerifier({
      packageName: PACKAGE_NAME,
      serviceAccountEmail: SERVICE_ACCOUNT_EMAIL,
      privateKey: serviceAccountKey.privateKey,
      pushAudience: PUSH_AUDIENCE,
      pushServiceAccountEmail: PUSH_EMAIL,
      apiUrl: url,
      tokenUrl: `${url}/token`,
      certificatesUrl: `${url}/certificates`,
    }),
    setFailure(statusCode) {
      failureStatusCode = statusCode;
    },
    purchaseSubscription,
    upgradeSubscription(predecessor, productId) {
      const successor = purchaseSubscription({ purchaserId: predecessor.purchaserId, productId });
      linkedTokens.set(successor.id, predecessor.id);
      expireSubscription(predecessor);
      predecessor.periodEndMs = successor.startedAtMs;
      return successor;
    },
    createReceipt: ({ id }, options) => (options?.isForged ? randomUUID() : id),
    createNotification(subscription, options) {
      const notification = {
        version: '1.0',
        packageName: PACKAGE_NAME,
        eventTimeMillis: String(clock.getCurrentTime().getTime()),
        ...(subscription === null
          ? { testNotification: { version: '1.0' } }
          : {
              subscriptionNotification: {
                version: '1.0',
                notificationType: 2,
                purchaseToken: subscription.id,
              },
            }),
      };
      const { privateKey } = options?.isForged ? serviceAccountKey : googleKey;
      const idToken = jwt.sign({ email: PUSH_EMAIL, email_verified: true }, privateKey, {
        algorithm: 'RS256',
        keyid: KEY_ID,
        issuer: 'https://accounts.google.com',
        audience: PUSH_AUDIENCE,
        expiresIn: '1h',
      });
      const data = Buffer.from(JSON.stringify(notification)).toString('base64');
      return {
        body: { message: { data, messageId: randomUUID() } },
        headers: { authorization: `Bearer ${idToken}` },
      };
    },
    stop: () => server.close(),
  };
}
