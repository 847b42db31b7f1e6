import { randomUUID } from 'node:crypto';
import type {
  PushNotification,
  PushSender,
} from '@food-journal/server/features/human-coaching/push/push-sender.ts';

/** Accepts and delivers every notification, passing it to `onNotification`. */
export function createFakePushSender(onNotification: (notification: PushNotification) => void): PushSender {
  return {
    sendNotification(notification) {
      onNotification(notification);
      return Promise.resolve({ status: 'accepted', receiptId: randomUUID() });
    },
    getReceipt() {
      return Promise.resolve({ status: 'delivered' });
    },
  };
}
