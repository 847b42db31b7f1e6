import { COACHING_PUSH_CHANNEL_ID } from '@food-journal/core';
import { Expo, type ExpoClientOptions, type ExpoPushErrorReceipt } from 'expo-server-sdk';
import type { PushFailure, PushSender } from '../features/human-coaching/push/push-sender.ts';

function convertFailure({ details }: ExpoPushErrorReceipt): PushFailure {
  const errorCode = details?.error ?? 'Unknown';
  if (errorCode === 'DeviceNotRegistered') return { status: 'unregistered', errorCode };
  if (errorCode === 'MessageRateExceeded') return { status: 'throttled', errorCode };
  return { status: 'rejected', errorCode };
}

export function createExpoPushSender(options: Partial<ExpoClientOptions>): PushSender {
  const expo = new Expo(options);

  return {
    async sendNotification({ token, title, body, badgeCount, path }) {
      const [ticket] = await expo.sendPushNotificationsAsync([
        {
          to: token,
          title,
          body,
          data: { path },
          badge: badgeCount,
          sound: 'default',
          priority: 'high',
          channelId: COACHING_PUSH_CHANNEL_ID,
        },
      ]);
      if (!ticket) throw new Error('Expo returned no ticket for the notification');
      return ticket.status === 'ok' ? { status: 'accepted', receiptId: ticket.id } : convertFailure(ticket);
    },

    async getReceipt(receiptId) {
      const receipt = (await expo.getPushNotificationReceiptsAsync([receiptId]))[receiptId];
      if (!receipt) return null;
      return receipt.status === 'ok' ? { status: 'delivered' } : convertFailure(receipt);
    },
  };
}
