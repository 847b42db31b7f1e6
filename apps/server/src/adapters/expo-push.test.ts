import { startExpoPushMock } from '@food-journal/test/mocks/expo-push.ts';
import { Pool } from 'undici';
import { assert, expect, onTestFinished, test } from 'vitest';
import type { PushNotification, PushSender } from '../features/human-coaching/push/push-sender.ts';
import { createExpoPushSender } from './expo-push.ts';

const ACCESS_TOKEN = 'test-access-token';
const NOTIFICATION: PushNotification = {
  token: 'ExponentPushToken[device]',
  title: 'Title',
  body: 'Body',
  badgeCount: 2,
  path: '/threads/1',
};

async function createSenderWithMock(accessToken = ACCESS_TOKEN) {
  const mock = await startExpoPushMock(ACCESS_TOKEN);
  onTestFinished(() => mock.stop());
  // The SDK has no base URL option. A pool connects only to its own origin, whatever the request's URL.
  return { mock, sender: createExpoPushSender({ accessToken, httpAgent: new Pool(mock.url) }) };
}

async function sendAcceptedNotification(sender: PushSender): Promise<string> {
  const ticket = await sender.sendNotification(NOTIFICATION);
  assert(ticket.status === 'accepted');
  return ticket.receiptId;
}

test('sends the notification on the coaching channel with its path and badge', async () => {
  const { mock, sender } = await createSenderWithMock();

  await sender.sendNotification(NOTIFICATION);

  expect(mock.messages).toMatchObject([
    {
      to: 'ExponentPushToken[device]',
      title: 'Title',
      body: 'Body',
      badge: 2,
      data: { path: '/threads/1' },
      channelId: 'coaching',
    },
  ]);
});

test.each([
  ['DeviceNotRegistered', 'unregistered'],
  ['MessageRateExceeded', 'throttled'],
  ['MessageTooBig', 'rejected'],
  ['InvalidCredentials', 'rejected'],
])('converts the ticket error %s to %s', async (errorCode, status) => {
  const { mock, sender } = await createSenderWithMock();
  mock.ticketError = errorCode;

  expect(await sender.sendNotification(NOTIFICATION)).toEqual({ status, errorCode });
});

test('rejects when the service answers 503', async () => {
  const { mock, sender } = await createSenderWithMock();
  mock.isUnavailable = true;

  await expect(sender.sendNotification(NOTIFICATION)).rejects.toMatchObject({ statusCode: 503 });
});

test('rejects when the access token is wrong', async () => {
  const { sender } = await createSenderWithMock('wrong-token');

  await expect(sender.sendNotification(NOTIFICATION)).rejects.toMatchObject({ code: 'UNAUTHORIZED' });
});

test('reports delivery from a receipt', async () => {
  const { sender } = await createSenderWithMock();
  const receiptId = await sendAcceptedNotification(sender);

  expect(await sender.getReceipt(receiptId)).toEqual({ status: 'delivered' });
});

test('reports an unregistered device from a receipt', async () => {
  const { mock, sender } = await createSenderWithMock();
  const receiptId = await sendAcceptedNotification(sender);
  mock.receiptError = 'DeviceNotRegistered';

  expect(await sender.getReceipt(receiptId)).toMatchObject({ status: 'unregistered' });
});

test('returns null for an unavailable receipt', async () => {
  const { sender } = await createSenderWithMock();

  expect(await sender.getReceipt('unknown-receipt')).toBeNull();
});
