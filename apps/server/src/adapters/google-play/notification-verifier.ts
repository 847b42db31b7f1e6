import { auth } from '@googleapis/androidpublisher';
import { object, string } from 'yup';
import { InvalidReceiptError, type ReceiptVerifier } from '../../features/billing/receipt-verifier.ts';

export interface NotificationOptions {
  packageName: string;
  /** The audience and service account that the Pub/Sub push subscription authenticates with. */
  pushAudience: string;
  pushServiceAccountEmail: string;
  certificatesUrl: string;
}

const CERTIFICATE_REQUEST_TIMEOUT_MS = 10_000;

const envelopeSchema = object({ message: object({ data: string().required() }).required() })
  .required()
  .strict();
const purchaseReferenceSchema = object({ purchaseToken: string().required() }).optional().default(undefined);
const notificationSchema = object({
  packageName: string().required(),
  subscriptionNotification: purchaseReferenceSchema,
  voidedPurchaseNotification: purchaseReferenceSchema,
}).json();

function parseNotification(body: unknown) {
  const json = envelopeSchema.isValidSync(body) ? Buffer.from(body.message.data, 'base64').toString() : null;
  if (!notificationSchema.isValidSync(json)) {
    throw new InvalidReceiptError('message.data must be a base64 Google Play developer notification');
  }
  return notificationSchema.cast(json);
}

export function createNotificationVerifier(
  options: NotificationOptions,
): ReceiptVerifier['verifyNotification'] {
  const client = new auth.OAuth2({
    endpoints: { oauth2FederatedSignonPemCertsUrl: options.certificatesUrl },
    transporterOptions: { timeout: CERTIFICATE_REQUEST_TIMEOUT_MS },
  });

  async function requirePushIdentity(authorization = ''): Promise<void> {
    const idToken = authorization.replace(/^Bearer /, '');
    const ticket = await client.verifyIdToken({ idToken, audience: options.pushAudience }).catch(() => {
      // The library's messages contain the token. Pub/Sub redelivers after any rejection, whatever its cause.
      throw new InvalidReceiptError(
        `Bearer token must be a Google ID token for audience ${options.pushAudience}`,
      );
    });
    const identity = ticket.getPayload();
    if (identity?.email !== options.pushServiceAccountEmail || identity.email_verified !== true) {
      throw new InvalidReceiptError('Bearer token must belong to the push service account');
    }
  }

  return async function verifyNotification({ body, authorization }) {
    await requirePushIdentity(authorization);
    const { packageName, subscriptionNotification, voidedPurchaseNotification } = parseNotification(body);
    const purchase = subscriptionNotification ?? voidedPurchaseNotification;
    if (packageName !== options.packageName || purchase === undefined) return null;
    return { externalId: purchase.purchaseToken, isSandbox: false };
  };
}
