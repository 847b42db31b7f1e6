import { randomUUID } from 'node:crypto';
import { createLinkedUsers, sendMessage } from '@food-journal/test/support/server/coaching.ts';
import { setUpTestServer } from '@food-journal/test/support/server/test-server.ts';
import { expect, test, vi } from 'vitest';
import { checkPushReceiptJob, sendPushJob } from './jobs.ts';
import { readPushTokens } from './queries.ts';

const server = setUpTestServer();

const UNREGISTERED = { status: 'unregistered', errorCode: 'DeviceNotRegistered' } as const;

/** The coach has sent one message, whose push job has not run. */
async function createQueuedPush() {
  const users = await createLinkedUsers(server);
  const token = `ExponentPushToken[${randomUUID()}]`;
  await users.client.callEndpoint('registerPushToken', { token });
  const message = await sendMessage(users.coach, users.linkId, { body: 'How is your glucose?' });
  const sendNotification = vi.spyOn(server.dependencies.pushSender, 'sendNotification');
  const request = { linkId: users.linkId, recipientId: users.client.id, token };
  return { ...users, token, message, request, sendNotification };
}

test('notifies the recipient without a name or the message text', async () => {
  const { linkId, token, sendNotification } = await createQueuedPush();

  await server.runJobs();

  expect(sendNotification).toHaveBeenCalledExactlyOnceWith({
    token,
    title: 'Food Journal',
    body: 'You have a new message.',
    badgeCount: 1,
    path: `/threads/${linkId}`,
  });
});

test('sends nothing when the recipient has read the message', async () => {
  const { client, linkId, message, sendNotification } = await createQueuedPush();
  await client.callEndpoint('markThreadRead', { linkId, lastMessageId: message.id });

  await server.runJobs();

  expect(sendNotification).not.toHaveBeenCalled();
});

test('sends nothing after the recipient signs out', async () => {
  const { client, sendNotification } = await createQueuedPush();
  await client.callEndpoint('deleteSession');

  await server.runJobs();

  expect(sendNotification).not.toHaveBeenCalled();
});

test('sends nothing after another account registers the device', async () => {
  const { token, sendNotification } = await createQueuedPush();
  const nextUser = await server.createUser();
  await nextUser.callEndpoint('registerPushToken', { token });

  await server.runJobs();

  expect(sendNotification).not.toHaveBeenCalled();
});

test('deletes the token when the ticket reports an unregistered device', async () => {
  const { client, sendNotification } = await createQueuedPush();
  sendNotification.mockResolvedValue(UNREGISTERED);

  await server.runJobs();

  expect(await readPushTokens(server.dependencies, client.id)).toEqual([]);
});

test('deletes the token when the receipt reports an unregistered device', async () => {
  const { client, request } = await createQueuedPush();
  vi.spyOn(server.dependencies.pushSender, 'getReceipt').mockResolvedValue(UNREGISTERED);

  await checkPushReceiptJob.run(server.dependencies, { request, receiptId: 'receipt' });

  expect(await readPushTokens(server.dependencies, client.id)).toEqual([]);
});

test('fails the job, so that it is retried, when the ticket is throttled', async () => {
  const { request, sendNotification } = await createQueuedPush();
  sendNotification.mockResolvedValue({ status: 'throttled', errorCode: 'MessageRateExceeded' });

  await expect(sendPushJob.run(server.dependencies, request)).rejects.toThrow('MessageRateExceeded');
});
