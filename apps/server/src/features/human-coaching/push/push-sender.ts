export interface PushNotification {
  token: string;
  title: string;
  body: string;
  badgeCount: number;
  /** The app route that a tap opens. */
  path: string;
}

/**
 * `unregistered`: the token is permanently invalid. `throttled`: a later retry can succeed.
 * `rejected`: the payload or the project's credentials are at fault, so a retry cannot succeed.
 */
export interface PushFailure {
  status: 'unregistered' | 'throttled' | 'rejected';
  errorCode: string;
}

export type PushTicket = { status: 'accepted'; receiptId: string } | PushFailure;
export type PushReceipt = { status: 'delivered' } | PushFailure;

/** Both methods reject on a network error or an HTTP error. */
export interface PushSender {
  sendNotification(notification: PushNotification): Promise<PushTicket>;
  /** Resolves to `null` while the receipt is unavailable. */
  getReceipt(receiptId: string): Promise<PushReceipt | null>;
}
