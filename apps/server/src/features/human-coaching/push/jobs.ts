import { getThreadPath, MINUTE_MS } from '@food-journal/core';
import type { ServerDependencies } from '../../../dependencies.ts';
import { enqueueJob, type Job } from '../../../worker/job.ts';
import { countUnreadMessages } from '../messages/queries.ts';
import type { PushFailure } from './push-sender.ts';
import { deletePushToken, readPushTokens } from './queries.ts';

const RECEIPT_DELAY_MS = 15 * MINUTE_MS;
// About an hour of backoff; a later notification is of no use.
const MAX_ATTEMPT_COUNT = 9;

interface PushRecipient {
  linkId: string;
  recipientId: string;
}

interface PushRequest extends PushRecipient {
  token: string;
}

/** Enqueues one job per device, so that a retry does not repeat another device's notification. */
export async function enqueuePushNotifications(
  dependencies: ServerDependencies,
  recipient: PushRecipient,
): Promise<void> {
  for (const token of await readPushTokens(dependencies, recipient.recipientId)) {
    await enqueuePush(dependencies, { ...recipient, token });
  }
}

function enqueuePush({ database }: ServerDependencies, request: PushRequest): Promise<void> {
  return enqueueJob(database, sendPushJob, request, { jobKey: `push:${request.linkId}:${request.token}` });
}

export const sendPushJob: Job<PushRequest> = {
  name: 'send_push',
  maxAttemptCount: MAX_ATTEMPT_COUNT,
  async run(dependencies, request) {
    const { database, clock, pushSender } = dependencies;
    const { linkId, recipientId, token } = request;
    // Since the enqueue, the user can have signed out, read the thread or ended the link.
    if (!(await readPushTokens(dependencies, recipientId)).includes(token)) return;
    if ((await countUnreadMessages(dependencies, recipientId, linkId)) === 0) return;

    // A lock screen is public, so the text has no name, message text or health data.
    const ticket = await pushSender.sendNotification({
      token,
      title: 'Food Journal',
      body: 'You have a new message.',
      badgeCount: await countUnreadMessages(dependencies, recipientId),
      path: getThreadPath(linkId),
    });

    if (ticket.status === 'throttled') throw new Error(`Push ticket has errorCode ${ticket.errorCode}`);
    if (ticket.status !== 'accepted') return handlePermanentFailure(dependencies, token, ticket);
    const runAt = new Date(clock.getCurrentTime().getTime() + RECEIPT_DELAY_MS);
    await enqueueJob(database, checkPushReceiptJob, { request, receiptId: ticket.receiptId }, { runAt });
  },
};

export const checkPushReceiptJob: Job<{ request: PushRequest; receiptId: string }> = {
  name: 'check_push_receipt',
  maxAttemptCount: MAX_ATTEMPT_COUNT,
  async run(dependencies, { request, receiptId }) {
    const receipt = await dependencies.pushSender.getReceipt(receiptId);
    if (receipt === null) throw new Error(`Push receipt ${receiptId} is not available`);
    if (receipt.status === 'delivered') return;
    if (receipt.status === 'throttled') return enqueuePush(dependencies, request);
    await handlePermanentFailure(dependencies, request.token, receipt);
  },
};

async function handlePermanentFailure(
  dependencies: ServerDependencies,
  token: string,
  { status, errorCode }: PushFailure,
): Promise<void> {
  if (status === 'unregistered') await deletePushToken(dependencies, token);
  else dependencies.logger.error({ errorCode }, 'Push notification rejected');
}
